import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { i18n } from '@/shared/i18n';

import { clock } from './clock';

let player: AudioPlayer | null = null;
let shouldPlay = false;

function createPlayer(): AudioPlayer {
  const created = createAudioPlayer(require('@assets/sounds/siren.wav'));
  // It reports twice a second, also with timers frozen. That ends a countdown when no fix comes to do so.
  created.addListener('playbackStatusUpdate', clock.catchUp);
  return created;
}

export async function startSiren(): Promise<void> {
  shouldPlay = true;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // A poll can find an alert in the background, where iOS activates only a mixable audio session.
    interruptionMode: Platform.OS === 'ios' ? 'mixWithOthers' : 'doNotMix',
  });
  if (!shouldPlay) return;
  player ??= createPlayer();
  player.loop = true;
  player.play();
  // Without lock screen controls, which require `doNotMix`, Android stops background sound after three minutes.
  if (Platform.OS === 'android') {
    player.setActiveForLockScreen(true, { title: i18n.t('alarm.siren'), artist: i18n.t('common.appName') });
  }
}

export function stopSiren(): void {
  shouldPlay = false;
  if (!player) return;
  player.pause();
  player.clearLockScreenControls();
  // expo-audio resumes an interrupted player when a call or notification sound ends, even after `pause()`.
  player.remove();
  player.release();
  player = null;
}

/** Only a browser blocks sound, so on a phone the listener is never called. */
export function watchSoundBlocked(_listener: (blocked: boolean) => void): () => void {
  return () => undefined;
}
