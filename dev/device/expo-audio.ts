import type { AudioMode } from 'expo-audio';
import { Platform } from 'react-native';

import { AppState } from './app-state';

const listeners = new Set<() => void>();
let resumesAfterInterruption = false;

export const fakeAudio = {
  mode: {} as Partial<AudioMode>,
  loop: false,
  playing: false,
  onLockScreen: false,
  /** What a player does twice a second. One that may not play in the background is paused there. */
  reportStatus(): void {
    if (fakeAudio.playing && fakeAudio.mode.shouldPlayInBackground)
      listeners.forEach((listener) => listener());
  },
  /** A phone call or a notification sound takes the audio focus. */
  beginInterruption(): void {
    resumesAfterInterruption = fakeAudio.playing;
    fakeAudio.playing = false;
  },
  /** Both native modules resume an interrupted player unless it was removed. `pause()` does not prevent it. */
  endInterruption(): void {
    if (resumesAfterInterruption) fakeAudio.playing = true;
    resumesAfterInterruption = false;
  },
  reset(): void {
    Object.assign(fakeAudio, { mode: {}, loop: false, playing: false, onLockScreen: false });
  },
};

export async function setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
  fakeAudio.mode = mode;
}

function startPlayback(): void {
  const isExclusive = fakeAudio.mode.interruptionMode === 'doNotMix';
  if (Platform.OS === 'ios' && isExclusive && AppState.currentState === 'background') {
    throw new Error('AVAudioSession cannotInterruptOthers: non-mixable session activated in the background');
  }
  fakeAudio.playing = true;
}

export function createAudioPlayer(): object {
  return {
    set loop(loop: boolean) {
      fakeAudio.loop = loop;
    },
    addListener: (event: string, listener: () => void) =>
      event === 'playbackStatusUpdate' && listeners.add(listener),
    play: startPlayback,
    pause: () => (fakeAudio.playing = false),
    remove: () => (resumesAfterInterruption = false),
    release: () => listeners.clear(),
    setActiveForLockScreen: (active: boolean) => (fakeAudio.onLockScreen = active),
    clearLockScreenControls: () => (fakeAudio.onLockScreen = false),
  };
}
