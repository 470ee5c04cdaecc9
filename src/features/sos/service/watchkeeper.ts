import { ServerError } from '@/shared/supabase/server-error';
import { isWaiting } from '@/store/own-alert';

import type { AlertBook } from './alert-book';
import { advanced, dueAt, isCountingSos, isLiveSos, raised, toView } from './alert-rules';
import { startCourier } from './courier';
import type { Instruments } from './instruments';
import { createLifeline } from './lifeline';
import type { SosSetup } from './setup';

/** Runs all that happens to an alert with no finger on the screen. Resolves when storage has been read. */
export async function keepWatch(setup: SosSetup, book: AlertBook, instruments: Instruments): Promise<void> {
  const { clock, outbox, session, store } = setup;
  const lifeline = createLifeline(setup, book, instruments, advance);
  let alarm: { at: number; callOff(): void } | undefined;

  function setAlarm(): void {
    const at = Math.min(...book.own().map((alert) => dueAt(alert) ?? Infinity));
    if (at === alarm?.at) return;
    alarm?.callOff();
    alarm = at === Infinity ? undefined : { at, callOff: clock.after(Math.max(0, at - clock.now()), ring) };
  }

  function ring(): void {
    alarm = undefined;
    wake();
  }

  function follow(): void {
    store.setState(toView(book.own()));
    lifeline.review();
    setAlarm();
  }

  function advance(): void {
    // A press can come before storage has shown that an SOS is already under way.
    const first = book.own().find(isLiveSos) ?? book.own().find(isCountingSos);
    for (const { id } of book.own()) {
      const alert = book.get(id);
      const next = alert && advanced(alert, clock.now(), setup.isInForeground());
      if (first && alert?.countdown && id !== first.id) book.discard(id);
      else if (next && next !== alert) book.save(next);
      if (alert?.countdown && !next?.countdown) outbox.hurryAlerts();
    }
    follow();
  }

  function wake(): void {
    advance();
    void outbox.step();
  }

  function onForegroundChange(inForeground: boolean): void {
    if (inForeground) {
      lifeline.renew();
      wake();
      return;
    }
    const pressed = book.own().find((alert) => alert.countdown);
    if (lifeline.leave() || !pressed) return;
    book.save(raised(pressed, clock.now()));
    outbox.hurryAlerts();
  }

  async function checkNoOpenSos(): Promise<void> {
    await book.load();
    // An "I'm safe" that can never be sent, as from a deleted account, must not lock the phone to that account.
    const hopeless =
      session.state.getState().status === 'lapsed' || outbox.state.getState().sos.problem?.kind === 'refused';
    const open = book
      .own()
      .some(
        (alert) =>
          alert.kind === 'sos' && (alert.countdown || isLiveSos(alert) || (isWaiting(alert) && !hopeless)),
      );
    if (open) throw new ServerError('refused', 'sos_open');
  }

  setup.location.defineTask(async (fixes) => {
    // First, so that a disk that hangs cannot stop what is in memory.
    clock.catchUp();
    await outbox.start();
    await setup.backgroundLocation.deliver(fixes);
    await outbox.step();
  });
  setup.onForegroundChange(onForegroundChange);
  setup.auth.addLeaveCheck(checkNoOpenSos);
  book.subscribe(follow);
  startCourier(setup, book, instruments);

  await Promise.all([outbox.start(), book.load()]);
  session.state.subscribe(wake);
  book.onLoad(wake);
  wake();
  store.setState({ loaded: true });
}
