import { warn } from '@/shared/warn';
import { isWaiting, type OwnAlert, phaseOf } from '@/store/own-alert';

import type { AlertBook } from './alert-book';
import { isCountingSos, isLiveSos } from './alert-rules';
import type { Instruments } from './instruments';
import type { SosSetup } from './setup';

/** What keeps an alert going in a pocket: location updates to wake the app, and a reminder if all fails. */
export interface Lifeline {
  /** Brings both in line with the alerts. */
  review(): void;
  /** Registers the updates again. Android allows that only with the app in front. */
  renew(): void;
  /** The app is leaving the foreground. False if nothing can be relied on to wake it. */
  leave(): boolean;
}

/** With timers frozen, this is how late a deadline can be noticed. */
const WAKE_EVERY_MS = 5000;
const REMIND_AFTER_MS = 30_000;
const RECEIVER_SILENT_MS = 60_000;
/** A test left waiting out of coverage must not run the battery down. */
const TEST_WAKES_FOR_MS = 10 * 60_000;

export function createLifeline(
  setup: SosSetup,
  book: AlertBook,
  instruments: Instruments,
  onWake: () => void,
): Lifeline {
  const { backgroundLocation, clock, outbox, reminder } = setup;
  let wanted: boolean | undefined;
  let running = false;
  /** When the SOS that the reminder is for was raised. Undefined while an earlier run may have left one. */
  let remindingOf: number | null | undefined;
  let reminding: Promise<unknown> = Promise.resolve();

  const isWorthWaking = (alert: OwnAlert): boolean =>
    alert.kind !== 'test' || clock.now() - alert.raisedAt < TEST_WAKES_FOR_MS;

  // An SOS counts whoever is signed in, since a locked keychain may leave that unknown.
  const isNeeded = (): boolean =>
    book.all().some((alert) => isCountingSos(alert) || isLiveSos(alert)) ||
    book.own().some((alert) => alert.countdown || (isWaiting(alert) && isWorthWaking(alert)));

  function renew(): void {
    wanted = isNeeded();
    void backgroundLocation.review().then((runs) => (running = runs));
  }

  function remind(): void {
    const unsent = book
      .all()
      .find((alert) => alert.kind === 'sos' && ['countdown', 'queued'].includes(phaseOf(alert)));
    if (!unsent && remindingOf === undefined && !book.isLoaded()) return;
    if (remindingOf === (unsent?.raisedAt ?? null)) return;
    remindingOf = unsent?.raisedAt ?? null;
    const at = unsent && Math.max(unsent.raisedAt, clock.now()) + REMIND_AFTER_MS;
    reminding = reminding
      .then(() => (at ? reminder.schedule(at) : reminder.cancel()))
      .catch(warn('Could not set the reminder'));
  }

  backgroundLocation.join({
    async need() {
      if (!isNeeded()) {
        const [loaded] = await Promise.all([book.load(), outbox.start()]);
        if (!loaded) throw new Error('The alerts cannot be read');
      }
      return isNeeded() ? { intervalMs: WAKE_EVERY_MS, notice: setup.locationNotice() } : null;
    },
    async onFixes(fixes) {
      await book.load();
      for (const fix of fixes) instruments.takeFix(fix);
      onWake();
    },
  });

  return {
    renew,
    review() {
      if (isNeeded() !== wanted) renew();
      remind();
    },
    leave() {
      if (remindingOf) remindingOf = undefined;
      remind();
      // Android wakes the app only with a fix, and below deck none may come.
      return running && clock.now() - (instruments.latestFix()?.at ?? -Infinity) < RECEIVER_SILENT_MS;
    },
  };
}
