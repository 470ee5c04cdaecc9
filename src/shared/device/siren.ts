import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { i18n } from '@/shared/i18n';

import { clock } from './clock';

let player: AudioPlayer | null = null;
let wanted = false;

function createPlayer(): AudioPlayer {
  const created = createAudioPlayer(require('@assets/sounds/siren.wav'));
  // It reports twice a second, also with timers frozen. That ends a countdown when no fix comes to do so.
  created.addListener('playbackStatusUpdate', clock.catchUp);
  return created;
}

export async function startSiren(): Promise<void> {
  wanted = true;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  if (!wanted) return;
  player ??= createPlayer();
  player.loop = true;
  player.play();
  // Without lock screen controls, Android stops background sound after three minutes.
  player.setActiveForLockScreen(true, { title: i18n.t('alarm.siren'), artist: i18n.t('common.appName') });
}

export function stopSiren(): void {
  wanted = false;
  player?.pause();
  player?.clearLockScreenControls();
}

/** Only a browser blocks sound, so on a phone the listener is never called. */
export function watchSoundBlocked(_listener: (blocked: boolean) => void): () => void {
  return () => undefined;
}
