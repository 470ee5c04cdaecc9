import type { LatLon } from '@domain/geo';
import type { Language } from '@domain/language';
import { type Browser, type BrowserContext, expect, type Page } from '@playwright/test';

import { OFF_VIGO } from '../../dev/demo/waters';
import type { Login } from '../../dev/stack';
import { wordsIn } from './words';

export const PHONE_SCREEN = { width: 390, height: 844 };
export const DESK_SCREEN = { width: 1280, height: 800 };

const LOCALES = { en: 'en-GB', es: 'es-ES', pt: 'pt-PT' };

export interface DeviceOptions {
  path?: string;
  language?: Language;
  timeZone?: string;
  /** Null leaves the position not permitted. */
  position?: LatLon | null;
  /** Null is a device that does not tell its charge. */
  batteryPct?: number | null;
  viewport?: { width: number; height: number };
  /** Runs before the app loads, as `page.clock.install` and `page.route` must. */
  prepare?: (page: Page) => Promise<unknown>;
}

export interface Device {
  page: Page;
  context: BrowserContext;
  moveTo(position: LatLon): Promise<void>;
  setBattery(pct: number | null): void;
}

const geolocation = ({ lat, lon }: LatLon) => ({ latitude: lat, longitude: lon, accuracy: 8 });

/** A browser context of its own, standing for one person's phone or desk. Nothing is loaded yet. */
export async function newDevice(browser: Browser, options: DeviceOptions): Promise<Device> {
  const {
    language = 'en',
    timeZone = 'Europe/Madrid',
    position = OFF_VIGO,
    viewport = PHONE_SCREEN,
  } = options;
  let { batteryPct = 64 } = options;
  const context = await browser.newContext({
    viewport,
    locale: LOCALES[language],
    timezoneId: timeZone,
    ...(position && { geolocation: geolocation(position), permissions: ['geolocation'] }),
  });
  await context.exposeFunction('deviceBattery', () => ({
    level: batteryPct === null ? -1 : batteryPct / 100,
    charging: false,
  }));
  await context.addInitScript(
    'navigator.getBattery = async () => Object.assign(new EventTarget(), await deviceBattery());',
  );
  return {
    context,
    page: await context.newPage(),
    moveTo: (to) => context.setGeolocation(geolocation(to)),
    setBattery: (pct) => void (batteryPct = pct),
  };
}

/** Fills in the sign-in screen, and waits for the screen that it leads to. */
export async function signInOnScreen(
  page: Page,
  { email, password }: Omit<Login, 'id'>,
  language: Language = 'en',
) {
  const t = wordsIn(language);
  const passwordField = page.getByLabel(t('auth.password'), { exact: true });
  await page.getByLabel(t('common.email'), { exact: true }).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: t('auth.signIn'), exact: true }).click();
  await expect(passwordField).toBeHidden();
  await expect(page.getByTestId('launching')).toHaveCount(0);
}
