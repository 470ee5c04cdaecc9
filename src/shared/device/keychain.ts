import * as SecureStore from 'expo-secure-store';

export interface Keychain {
  /** Null when nothing is stored. Rejects while the keychain cannot be read. */
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

// With the default, a locked iPhone could not read its own sign-in.
const WHILE_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const keychain: Keychain = {
  read: (key) => SecureStore.getItemAsync(key, WHILE_LOCKED),
  write: (key, value) => SecureStore.setItemAsync(key, value, WHILE_LOCKED),
  remove: (key) => SecureStore.deleteItemAsync(key, WHILE_LOCKED),
};
