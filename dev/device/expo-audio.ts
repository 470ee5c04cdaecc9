import type { AudioMode } from 'expo-audio';

const listeners = new Set<() => void>();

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
  reset(): void {
    Object.assign(fakeAudio, { mode: {}, loop: false, playing: false, onLockScreen: false });
  },
};

export async function setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
  fakeAudio.mode = mode;
}

export function createAudioPlayer(): object {
  return {
    set loop(loop: boolean) {
      fakeAudio.loop = loop;
    },
    addListener: (event: string, listener: () => void) =>
      event === 'playbackStatusUpdate' && listeners.add(listener),
    play: () => (fakeAudio.playing = true),
    pause: () => (fakeAudio.playing = false),
    setActiveForLockScreen: (active: boolean) => (fakeAudio.onLockScreen = active),
    clearLockScreenControls: () => (fakeAudio.onLockScreen = false),
  };
}
