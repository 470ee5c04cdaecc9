import type { Keychain } from './keychain';

// The app and the console share an origin. An operator signing in must not displace a mariner.
const SPACE = window.location.pathname.startsWith('/console') ? 'console' : 'app';

export const keychain: Keychain = {
  read: async (key) => localStorage.getItem(`${SPACE}.${key}`),
  write: async (key, value) => localStorage.setItem(`${SPACE}.${key}`, value),
  remove: async (key) => localStorage.removeItem(`${SPACE}.${key}`),
};
