import * as SecureStore from 'expo-secure-store';

export interface Keychain {
  /** Null when nothing is stored. Rejects while the keychain cannot be read. */
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

// With the default, a locked iPhone could not read its own sign-in. The entries must not migrate through a
// backup either: a second device that reuses the refresh token revokes the session of both.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  read: (key) => SecureStore.getItemAsync(key, STORE_OPTIONS),
  write: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
};
