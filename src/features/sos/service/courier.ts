import { alertReplySchema, encodeAlertRequest } from '@domain/alert-request';

import { waitAtMost } from '@/shared/device/clock';
import type { Parcel } from '@/shared/outbox/lane';
import type { Limits } from '@/shared/supabase/connection';
import { isRefusal, ServerError } from '@/shared/supabase/server-error';
import { isWaiting, type OwnAlert } from '@/store/own-alert';

import type { AlertBook } from './alert-book';
import { isLiveSos, revised, selectSendable, toRequest, withProgress } from './alert-rules';
import { GOOD_FIX, gradeOf, type Instruments } from './instruments';
import type { SosSetup } from './setup';

/** How long a try waits for the disk, the battery level and the last known position. */
const PREPARATION_MS = 300;

/** Hands the outbox the alerts that the server has yet to hear, and notes its replies. */
export function startCourier(setup: SosSetup, book: AlertBook, instruments: Instruments): void {
  const { clock, server, outbox } = setup;
  const confirmedGrades = new Map<string, number>();

  function amend(id: string, change: (alert: OwnAlert) => OwnAlert): void {
    const alert = book.get(id);
    if (alert) book.save(change(alert));
  }

  async function send(queued: OwnAlert, limits: Limits): Promise<void> {
    const { id, accountId } = queued;
    await waitAtMost(clock, PREPARATION_MS, Promise.all([book.written(), instruments.read()]));

    let sent = queued;
    let sentAt = clock.now();
    function compose(): string {
      const alert = book.get(id);
      if (!alert) throw new ServerError('refused', 'withdrawn');
      sentAt = clock.now();
      sent = revised(alert, sentAt);
      book.save(sent);
      return encodeAlertRequest(toRequest(sent, sentAt));
    }

    const namesThisAlert = alertReplySchema.refine((reply) => reply.id === id);
    const reply = await server.post('alerts', compose, namesThisAlert, {
      ...limits,
      accountId,
      urgent: true,
    });
    confirmedGrades.set(id, gradeOf(sent.fix, sentAt));
    amend(id, (alert) => {
      const confirmed = sent.seq > alert.confirmedSeq && { confirmedSeq: sent.seq, confirmedAt: sentAt };
      return withProgress({ ...alert, ...confirmed }, reply, clock.now());
    });
  }

  /** Under an id that another account holds, an SOS would be refused for ever. */
  function renameIfTaken(id: string, error: unknown): never {
    const alert = book.get(id);
    if (alert && isRefusal(error) && error.code === 'id_taken') {
      book.save({ ...alert, id: setup.newId() });
      book.discard(id);
    }
    throw error;
  }

  function toParcel(alert: OwnAlert): Parcel {
    const { id } = alert;
    if (alert.kind === 'sos') {
      return {
        id,
        send: (limits) => send(alert, limits).catch((error: unknown) => renameIfTaken(id, error)),
      };
    }
    return {
      id,
      send: (limits) => send(alert, limits),
      refuse: async ({ code, limit }: ServerError) =>
        amend(id, (held) => ({ ...held, refusal: { code, limit } })),
    };
  }

  outbox.carryAlerts(() => selectSendable(book.own()).map(toParcel));

  // An SOS that went with no position, or a poor one, does not wait for its minute to correct that.
  book.subscribe(() => {
    const now = clock.now();
    const improved = book
      .own()
      .filter((alert) => isLiveSos(alert) && !isWaiting(alert))
      .find(({ id, fix }) => gradeOf(fix, now) > (confirmedGrades.get(id) ?? GOOD_FIX));
    if (!improved) return;
    book.save(revised(improved, now));
    void outbox.step();
  });
}
