import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../../package.json';

const FAKES = join(__dirname, '../../dev/device');

for (const name of Object.keys(dependencies)) {
  const fake = join(FAKES, name.replace('@', '').replace('/', '__'));
  if (existsSync(`${fake}.ts`) || existsSync(`${fake}.tsx`))
    jest.doMock(name, () => jest.requireActual(fake));
}
jest.doMock('react-native/Libraries/AppState/AppState', () => ({
  default: jest.requireActual(join(FAKES, 'app-state')).AppState,
}));
jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Until a test names a server, the phone has no signal.
const NO_SERVER = 'http://server.invalid';
Object.assign(process.env, { EXPO_PUBLIC_SUPABASE_URL: NO_SERVER, EXPO_PUBLIC_SUPABASE_KEY: 'none' });

globalThis.fetch = async (url, request) => {
  const { fakeLink } = jest.requireActual(join(FAKES, 'react-native-community__netinfo'));
  if (!fakeLink.carries || String(url).startsWith(NO_SERVER)) throw new TypeError('Network request failed');
  return globalThis.nodeFetch(String(url), request);
};
