import type { AudioMode } from 'expo-audio';

export const fakeAudio = {
  mode: {} as Partial<AudioMode>,
  loop: false,
  playing: false,
  onLockScreen: false,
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
    play: () => (fakeAudio.playing = true),
    pause: () => (fakeAudio.playing = false),
    setActiveForLockScreen: (active: boolean) => (fakeAudio.onLockScreen = active),
    clearLockScreenControls: () => (fakeAudio.onLockScreen = false),
  };
}
