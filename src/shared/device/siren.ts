import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { i18n } from '@/shared/i18n';

let player: AudioPlayer | null = null;
let wanted = false;

export async function startSiren(): Promise<void> {
  wanted = true;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  if (!wanted) return;
  player ??= createAudioPlayer(require('@assets/sounds/siren.wav'));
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
