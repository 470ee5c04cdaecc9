import type { Language } from '@domain/language';
import { test as base, expect } from '@playwright/test';

import {
  type Account,
  createOperator,
  createPerson,
  healSenders,
  type NewPerson,
  sql,
} from '../../dev/stack';
import { startSweepTimer } from '../../dev/stack/timers';
import { DESK_SCREEN, type Device, type DeviceOptions, newDevice, signInOnScreen } from './device';
import { type Translate, wordsIn } from './words';

/** Tags a test that needs the server to itself, as for an empty console queue or a sender that is down. */
export const ALONE = '@alone';

/** `as` signs in an account that exists. Without it there is a new one, with `profile`. */
type Open = (
  options?: DeviceOptions & { as?: Account; profile?: NewPerson },
) => Promise<Device & { account: Account }>;

export interface Options {
  language: Language;
  /** Whether the sweep runs every 10 s during the test, as it does on a real server. */
  sweeping: boolean;
}

interface Fixtures {
  t: Translate;
  server: void;
  openSignedOut: (options?: DeviceOptions) => Promise<Device>;
  openApp: Open;
  openConsole: Open;
}

export const test = base.extend<Options & Fixtures>({
  language: ['en', { option: true }],
  sweeping: [true, { option: true }],

  t: ({ language }, provide) => provide(wordsIn(language)),

  server: [
    async ({ sweeping }, provide, { tags }) => {
      const stopSweeping = sweeping ? await startSweepTimer() : undefined;
      await provide();
      if (tags.includes(ALONE)) await healSenders();
      await stopSweeping?.();
    },
    { auto: true },
  ],

  async openSignedOut({ browser, language }, provide) {
    const devices: Device[] = [];
    const uncaught: string[] = [];
    await provide(async (options = {}) => {
      const device = await newDevice(browser, { language, ...options });
      devices.push(device);
      device.context.on('weberror', (event) => uncaught.push(event.error().stack || event.error().message));
      await options.prepare?.(device.page);
      await device.page.goto(options.path ?? '/');
      return device;
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(uncaught, 'errors that the app did not catch').toEqual([]);
  },

  openApp: ({ openSignedOut, language: usual }, provide) =>
    provide(async ({ as, profile, language = usual, ...options } = {}) => {
      const account = as ?? (await createPerson({ language, time_zone: options.timeZone, ...profile }));
      const device = await openSignedOut({ language, ...options });
      await signInOnScreen(device.page, account, language);
      return { ...device, account };
    }),

  async openConsole({ openApp, language: usual }, provide) {
    const operatorIds: string[] = [];
    await provide(async ({ as, profile, language = usual, ...options } = {}) => {
      const operator = as ?? (await createOperator({ language, ...profile }));
      operatorIds.push(operator.id);
      return openApp({
        as: operator,
        language,
        path: '/console',
        viewport: DESK_SCREEN,
        position: null,
        ...options,
      });
    });
    // Every alert and reminder is mailed to every operator, so leftover operators slow down all later tests.
    await sql(`update profiles set role = 'mariner' where id = any($1)`, [operatorIds]);
  },
});
