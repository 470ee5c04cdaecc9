import { type DeviceFix, toFix } from './fix';
import type { DeviceLocation, LocationAccess } from './location-types';

const FRESH = { enableHighAccuracy: true, maximumAge: 0, timeout: 30_000 };

// A browser knows one grant, which lasts while the page is open.
const LEVELS = { prompt: 'unasked', denied: 'denied', granted: 'always' } as const;

let task: ((fixes: DeviceFix[]) => Promise<void>) | undefined;
let poll: ReturnType<typeof setInterval> | undefined;

async function access(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return { level: LEVELS[state], canAskAgain: state === 'prompt', precise: true, servicesEnabled: true };
}

function locate(options: PositionOptions): Promise<DeviceFix | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      (reading) => resolve(toFix(reading)),
      () => resolve(null),
      options,
    );
  });
}

/** Reading a position would open the browser's prompt, which only `ask` may do. */
async function locateIfPermitted(options: PositionOptions): Promise<DeviceFix | null> {
  return (await access()).level === 'always' ? locate(options) : null;
}

export const location: DeviceLocation = {
  access,

  async ask() {
    await locate({ maximumAge: Infinity, timeout: 1000 });
    return access();
  },

  lastKnown: () => locateIfPermitted({ maximumAge: Infinity, timeout: 1000 }),

  current: () => locateIfPermitted(FRESH),

  // A browser's own watch says nothing while the position stays the same, so a fix would look ever older.
  watch(onFix) {
    const read = (): void => void location.current().then((fix) => fix && onFix(fix));
    const timer = setInterval(read, 5000);
    read();
    return () => clearInterval(timer);
  },

  defineTask(onFixes) {
    task = onFixes;
  },

  async startUpdates({ intervalMs }) {
    if ((await access()).level !== 'always') throw new Error('This page may not read the position');
    const read = (): void => void locate(FRESH).then((fix) => task?.(fix ? [fix] : []));
    clearInterval(poll);
    poll = setInterval(read, intervalMs);
    read();
  },

  async stopUpdates() {
    clearInterval(poll);
  },
};
