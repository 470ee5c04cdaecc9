import { savedValuesIn } from '@/shared/database/saved-values';
import { betterFix, type DeviceFix, deviceFixSchema } from '@/shared/device/fix';
import { warn } from '@/shared/warn';
import { isWaiting, type OwnAlert } from '@/store/own-alert';

import type { AlertBook } from './alert-book';
import { isLiveSos, withFix } from './alert-rules';
import type { SosSetup } from './setup';

/** Keeps the position and battery of the alerts that are under way up to date. */
export interface Instruments {
  latestFix(): DeviceFix | null;
  takeFix(fix: DeviceFix | null): void;
  /** Takes what is at hand. If that is no good fix, it asks the receiver for one, and does not wait for it. */
  read(): Promise<void>;
}

const LAST_FIX_KEY = 'last-fix';
const NOTE_EVERY_MS = 60_000;

export const GOOD_FIX = 2;

/** 0 for none, 1 for an old or rough fix, and 2 for one to search by. */
export function gradeOf(fix: DeviceFix | null, now: number): number {
  if (!fix) return 0;
  return now - fix.at <= 30_000 && (fix.accuracyM ?? 0) <= 100 ? GOOD_FIX : 1;
}

export function createInstruments(setup: SosSetup, book: AlertBook): Instruments {
  const { clock, location, session } = setup;
  const saved = savedValuesIn(setup.database);
  let latest: DeviceFix | null = null;
  let notedAt = -Infinity;
  let locating = false;

  const underWay = (): OwnAlert[] =>
    book.own().filter((alert) => alert.countdown || isWaiting(alert) || isLiveSos(alert));

  function apply(fix: DeviceFix | null): void {
    if (!fix) return;
    latest = betterFix(latest, fix, clock.now());
    for (const alert of underWay()) {
      const next = withFix(alert, fix, clock.now());
      if (next.raisedFix?.at !== alert.raisedFix?.at) book.save(next);
      else if (next.fix !== alert.fix) book.touch(next);
    }
  }

  // Android forgets its last known position in a reboot, and when location is switched off.
  function takeFix(fix: DeviceFix | null): void {
    apply(fix);
    const { account } = session.state.getState();
    if (!account || !latest || Math.abs(latest.at - notedAt) < NOTE_EVERY_MS) return;
    notedAt = latest.at;
    saved.write(account.id, LAST_FIX_KEY, latest).catch(warn('Could not note the last fix'));
  }

  async function recallFix(): Promise<DeviceFix | null> {
    const { account } = session.state.getState();
    return latest ?? (account && saved.read(account.id, LAST_FIX_KEY, deviceFixSchema));
  }

  function takeBattery(batteryPct: number | null): void {
    for (const alert of underWay()) if (alert.batteryPct !== batteryPct) book.touch({ ...alert, batteryPct });
  }

  return {
    takeFix,
    latestFix: () => latest,

    async read() {
      apply(latest);
      if (!locating && gradeOf(latest, clock.now()) < GOOD_FIX) {
        locating = true;
        void location
          .current()
          .then(takeFix)
          .finally(() => (locating = false));
      }
      await Promise.all(
        [
          recallFix().then(apply),
          location.lastKnown().then(takeFix),
          setup.readBatteryPct().then(takeBattery),
        ].map((reading) => reading.catch(warn('Could not read an instrument'))),
      );
    },
  };
}
