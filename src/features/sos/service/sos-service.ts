import { type AlertKind, isOpen } from '@domain/alert';
import { type AlertReply, alertReplySchema } from '@domain/alert-request';
import { type LatLon, wrapLongitude } from '@domain/geo';

import type { DeviceFix } from '@/shared/device/fix';
import { warn } from '@/shared/warn';
import { type OwnAlert, ownAlertSchema } from '@/store/own-alert';

import { createAlertBook } from './alert-book';
import { counting, isLiveSos, isUnsentTest, raised, revised, withProgress } from './alert-rules';
import { createInstruments } from './instruments';
import type { SosSetup } from './setup';
import { keepWatch } from './watchkeeper';

export interface DangerReport {
  position: LatLon;
  /** The fix that `position` was copied from, if any. The report keeps its timestamp and accuracy. */
  sourceFix?: DeviceFix | null;
  targetType: 'person' | 'vessel';
  note: string;
}

/** What the user can do. Each action changes the store at once, and waits for no disk, fix or network. */
export interface SosService {
  /** Defines the background task and takes up what an earlier run left. Idempotent. */
  start(): Promise<void>;
  /** Starts the countdown, unless a real SOS is already counting or live. A test not yet sent gives way. */
  press(): void;
  /** False while a real SOS is counting or live. */
  pressTest(): boolean;
  cancelCountdown(): void;
  sendNow(): void;
  imSafe(): void;
  /** Raises a new SOS with no countdown, after one has ended. */
  stillNeedHelp(): void;
  /** Gives the report's id. */
  report(danger: DangerReport): string;
  /** Sends a refused test or report again. */
  retry(id: string): void;
  /** Puts away anything but a live SOS. A test that has not gone is dropped. */
  dismiss(id: string): void;
  /** Takes what a poll of the server said. */
  learn(status: AlertReply): void;
  takeFix(fix: DeviceFix | null): void;
  /** How many people the trip has aboard. */
  setAboard(people: number | null): void;
  history(): Promise<OwnAlert[]>;
}

export function createSosService(setup: SosSetup): SosService {
  const { clock, outbox, session, store } = setup;
  const book = createAlertBook(setup);
  const instruments = createInstruments(setup, book);
  let started: Promise<void> | undefined;
  let aboard: number | null = null;

  const start = (): Promise<void> => (started ??= keepWatch(setup, book, instruments));
  const pressed = (): OwnAlert | undefined => book.own().find((alert) => alert.countdown);
  const sosUnderWay = (): boolean => pressed()?.kind === 'sos' || book.own().some(isLiveSos);

  function draft(kind: AlertKind): OwnAlert {
    void start();
    const accountId = session.state.getState().account?.id;
    return ownAlertSchema.parse({ id: setup.newId(), accountId, kind, raisedAt: clock.now(), aboard });
  }

  function dispatch(alert: OwnAlert): void {
    book.save(alert);
    outbox.hurryAlerts();
  }

  function discardCountdown(): void {
    const alert = pressed();
    if (alert) book.discard(alert.id);
  }

  function dismiss(id: string): void {
    const alert = book.get(id);
    if (!alert || alert.countdown || alert.dismissed || isLiveSos(alert)) return;
    if (isUnsentTest(alert)) book.discard(id);
    else book.save({ ...alert, dismissed: true });
  }

  function clearTheWay(kind: AlertKind): void {
    discardCountdown();
    // A TEST that arrived beside a real SOS would tell the family that all is well.
    for (const earlier of book.own()) if (earlier.kind === kind || isUnsentTest(earlier)) dismiss(earlier.id);
  }

  function countDown(kind: AlertKind): void {
    clearTheWay(kind);
    book.save(counting(draft(kind), clock.now()));
    void instruments.read();
  }

  async function takeBackUp(progress: AlertReply): Promise<void> {
    const stored = (await book.history()).find(({ id }) => id === progress.id);
    if (stored) book.save(withProgress(stored, progress, clock.now()));
  }

  return {
    start,
    dismiss,
    takeFix: (fix) => void (started && instruments.takeFix(fix)),
    history: book.history,
    setAboard: (people) => void (aboard = people),

    press() {
      if (!sosUnderWay()) countDown('sos');
    },

    pressTest() {
      if (sosUnderWay()) return false;
      if (!pressed()) countDown('test');
      return true;
    },

    cancelCountdown() {
      discardCountdown();
      // Sends an "I'm safe" that was withheld during the countdown.
      void outbox.step();
    },

    sendNow() {
      const alert = pressed();
      if (alert) dispatch(raised(alert, clock.now()));
    },

    imSafe() {
      const now = clock.now();
      for (const alert of book.own().filter(isLiveSos)) dispatch(revised({ ...alert, safeAt: now }, now));
    },

    stillNeedHelp() {
      if (book.own().some(isLiveSos)) return;
      const follows = store.getState().emergency?.id ?? null;
      dispatch(raised({ ...draft('sos'), follows }, clock.now()));
      clearTheWay('sos');
    },

    report({ position, sourceFix, targetType, note }) {
      const now = clock.now();
      const fix: DeviceFix = {
        lat: position.lat,
        lon: wrapLongitude(position.lon),
        accuracyM: sourceFix?.accuracyM ?? null,
        speedMs: null,
        courseDeg: null,
        at: sourceFix?.at ?? now,
      };
      const alert = raised({ ...draft('report'), fix, report: { targetType, note } }, now);
      dispatch(alert);
      return alert.id;
    },

    retry(id) {
      const alert = book.get(id);
      if (alert?.refusal) dispatch({ ...alert, refusal: null });
    },

    learn(status) {
      const progress = alertReplySchema.parse(status);
      const alert = book.get(progress.id);
      if (alert) book.save(withProgress(alert, progress, clock.now()));
      else if (isOpen(progress.state)) takeBackUp(progress).catch(warn('Could not take the alert back up'));
    },
  };
}
