import { Platform } from 'react-native';

import { lasting } from './lasting';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const WHEN_UNLOCKED = 5;

export const fakeKeychain = lasting('keychain', {
  entries: new Map<string, { value: string; accessible: number }>(),
  screenLocked: false,
  broken: false,
});

function reach(key: string, accessible: number | undefined): void {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  const sealed = Platform.OS === 'ios' && fakeKeychain.screenLocked && accessible === WHEN_UNLOCKED;
  if (fakeKeychain.broken || sealed) throw new Error('User interaction is not allowed.');
}

export async function getItemAsync(key: string): Promise<string | null> {
  const entry = fakeKeychain.entries.get(key);
  reach(key, entry?.accessible);
  return entry?.value ?? null;
}

export async function setItemAsync(
  key: string,
  value: string,
  { keychainAccessible = WHEN_UNLOCKED } = {},
): Promise<void> {
  // Overwriting an iOS entry leaves it as accessible as it was first made.
  const accessible = fakeKeychain.entries.get(key)?.accessible ?? keychainAccessible;
  reach(key, accessible);
  if (Platform.OS === 'ios' && Buffer.byteLength(value) > 2048) throw new Error('The value is too large.');
  fakeKeychain.entries.set(key, { value, accessible });
}

export async function deleteItemAsync(key: string): Promise<void> {
  reach(key, undefined);
  fakeKeychain.entries.delete(key);
}
