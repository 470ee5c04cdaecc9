// The app's real entry file on fakes of the Expo modules. No screen is mounted, and no timer ever fires.
import { setImmediate as nextTurn } from 'node:timers/promises';

import { phaseOf } from '@/store/own-alert';

import { forgetDevice } from '../../dev/device/lasting';
import { ALERT_REQUESTS, startFaultProxy } from '../../dev/link/fault-proxy';
import { createPerson, localSupabase, sql } from '../../dev/stack';
import { closeDatabase } from '../../dev/stack/database';

jest.mock('expo', () => ({ registerRootComponent: () => {} }));
// Leaves out the screens, which take most of the time to compile.
jest.mock('@/app/App', () => ({}));
jest.mock('@/features/sos', () => jest.requireActual('@/features/sos/service'));
jest.mock('@/features/trips', () => jest.requireActual('@/features/trips/service'));

export const ANCHORAGE = { lat: 42.25, lon: -9.5 };

const fake = (name) => jest.requireActual(`../../dev/device/${name}`);

let link;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
  // The app logs each fault that it carries on through.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  forgetDevice();
  link = await startFaultProxy();
  Object.assign(process.env, {
    EXPO_PUBLIC_SUPABASE_URL: link.url,
    EXPO_PUBLIC_SUPABASE_KEY: localSupabase().publishableKey,
  });
});
afterEach(() => link.close());
afterAll(closeDatabase);

function loadBundle() {
  jest.resetModules();
  jest.requireActual('../../index');
  return {
    ...fake('expo-location'),
    ...fake('expo-task-manager'),
    ...fake('expo-audio'),
    ...fake('expo-battery'),
    ...fake('expo-notifications'),
    ...fake('expo-secure-store'),
    ...fake('react-native-community__netinfo'),
    ...fake('app-state'),
    ...jest.requireActual('@/features/sos/service'),
    ...jest.requireActual('@/features/trips/service'),
    ...jest.requireActual('@/shared/database'),
    ...jest.requireActual('@/shared/device/siren'),
    ...jest.requireActual('@/shared/supabase/client'),
    ...jest.requireActual('@/shared/i18n/shown-language'),
    ...jest.requireActual('@/store/useSosStore'),
  };
}

/** A signed-in phone with the app in front. It holds the running app's modules and the fakes' controls. */
export async function handset() {
  const mariner = await createPerson();
  const start = Date.now();
  const phone = {
    ...loadBundle(),
    link,

    /** The system kills the app, and loads its bundle anew. */
    restart: () => void Object.assign(phone, loadBundle()),
    async pressSos() {
      phone.sos.press();
      await nextTurn();
    },
    async setLocked(locked) {
      phone.fakeKeychain.screenLocked = locked;
      phone.setAppState(locked ? 'background' : 'active');
      await nextTurn();
    },
    /** Time passes with no word from the receiver. */
    sleep: (seconds) => jest.setSystemTime(Date.now() + seconds * 1000),
    /** One fix. Resolves when the task does, which is when the system may freeze the app again. */
    fix: ({ lat, lon } = ANCHORAGE, details = {}) => phone.receive(phone.reading(lat, lon, details)),
    /** Time passes with a fix every 5 s. */
    async float(seconds, position = ANCHORAGE) {
      for (let passed = 0; passed < seconds; passed += 5) {
        phone.sleep(5);
        await phone.fix(position);
      }
    },

    phase() {
      const { countdown, emergency } = phone.useSosStore.getState();
      return countdown ? 'countdown' : emergency && phaseOf(emergency);
    },
    /** When each try was made, in seconds from the start. */
    tries: () =>
      link.exchanges.filter(({ line }) => ALERT_REQUESTS.test(line)).map(({ at }) => (at - start) / 1000),
    reminders: () => [...phone.fakeNotifications.scheduled.values()],
    records: () => sql('select * from alerts where user_id = $1', [mariner.id]),

    beginTrip: (plan = {}) =>
      phone.trips.begin({ contactIds: [], intervalS: 60, returnAt: null, aboard: null, ...plan }),
    /** The fixes that the server has. */
    track: () =>
      sql('select f.* from fixes f join trips t on t.id = f.trip_id where t.user_id = $1 order by f.id', [
        mariner.id,
      ]),
    /** When each fix in SQLite was taken, in seconds from the start. */
    recorded: async () =>
      (await phone.database.all('SELECT recorded_at FROM trip_fixes ORDER BY seq')).map(
        ({ recorded_at }) => (recorded_at - start) / 1000,
      ),
  };
  await phone.auth.signInWithPassword(mariner.email, mariner.password);
  return phone;
}

/** SOS pressed under open sky, and the phone locked at once. */
export async function pressAndPocket(phone) {
  await phone.fix();
  await phone.pressSos();
  await phone.setLocked(true);
}
