import { Asset } from 'expo-asset';

// expo-audio's web player drops the promise of `play()`, which is how a browser says that it blocks sound.
const audio = new Audio(Asset.fromModule(require('@assets/sounds/siren.wav')).uri);
audio.loop = true;

const listeners = new Set<(blocked: boolean) => void>();
let wanted = false;
let blocked = false;

/** Plays if the siren is wanted. If not, pausing at once finds out in silence whether it could. */
async function tryToPlay(): Promise<void> {
  if (audio.error) audio.load();
  const playing = audio.play();
  if (!wanted) audio.pause();
  blocked = await playing.then(
    () => false,
    (cause: DOMException) => cause.name !== 'AbortError',
  );
  for (const listener of listeners) listener(blocked);
}

for (const gesture of ['click', 'keydown']) {
  document.addEventListener(gesture, () => blocked && void tryToPlay(), { capture: true });
}

// A media key, or headphones pulled out, would otherwise silence it with nothing on screen to say so.
audio.addEventListener('pause', () => wanted && void tryToPlay());

export function startSiren(): Promise<void> {
  wanted = true;
  return tryToPlay();
}

export function stopSiren(): void {
  wanted = false;
  audio.pause();
}

/** Tells whether the browser blocks sound, before any is needed, and again once a click has allowed it. */
export function watchSoundBlocked(listener: (blocked: boolean) => void): () => void {
  listeners.add(listener);
  void tryToPlay();
  return () => void listeners.delete(listener);
}
