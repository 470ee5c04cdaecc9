import { callAsService } from '../http/index.ts';
import { COMPOSERS } from './composers.ts';
import type { Composer, Notice, Outcome } from './notice.ts';
import { openMailer, pushSender } from './senders.ts';
import { withUsableZone } from './time-zone.ts';

type Channel = keyof Composer;

// As many as can time out, five mails at a time, before claim_deliveries hands them out again.
const BATCH = { push: 100, mail: 20 };
/** After this, no further batch is claimed. The next sweep carries on. */
const BUDGET_MS = 8_000;

function composerOf<C extends Channel>({ kind }: Notice, channel: C): NonNullable<Composer[C]> {
  const compose = COMPOSERS[kind]?.[channel];
  if (!compose) throw new Error(`Nothing words a ${kind} notice for ${channel}.`);
  return compose;
}

/** Tries them all at once, and stores outcomes as they come, so that a slow recipient holds up no other. */
async function tryEach(
  channel: Channel,
  notices: Notice[],
  send: (notice: Notice) => Promise<Outcome>,
): Promise<void> {
  const results: { id: string; attempt: number; outcome: Outcome }[] = [];
  let stored = Promise.resolve();

  async function store(): Promise<void> {
    const count = results.length;
    if (count === 0) return;
    await callAsService('record_deliveries', { channel, results: results.slice() });
    results.splice(0, count);
  }

  function defer(error: unknown): Outcome {
    console.error(error);
    return 'deferred';
  }

  await Promise.allSettled(
    notices.map(async (notice) => {
      const outcome = notice.facts === null ? 'withdrawn' : await send(notice).catch(defer);
      results.push({ id: notice.id, attempt: notice.attempt, outcome });
      await (stored = stored.then(store, store));
    }),
  );
  // What is sent but not stored would be sent again, so a failed write gets one more try.
  await store();
}

const SEND: Record<Channel, (notices: Notice[]) => Promise<void>> = {
  push(notices) {
    const sender = pushSender(notices.map(({ recipient }) => recipient));
    return tryEach('push', notices, async (notice) => {
      const { id, kind, audience, recipient } = notice;
      if (!recipient.user_id) return 'no_device';
      const { path, alert, ...shown } = await composerOf(notice, 'push')(notice);
      const data = { notice_id: id, kind, audience, user_id: recipient.user_id, path, alert };
      return sender.send(recipient.user_id, { ...shown, data });
    });
  },

  async mail(notices) {
    const mailer = await openMailer();
    await tryEach('mail', notices, async (notice) =>
      mailer.send(notice.id, notice.recipient.email, await composerOf(notice, 'mail')(notice)),
    ).finally(mailer.close);
  },
};

async function drain(channel: Channel, subject: string | null): Promise<number> {
  const deadline = performance.now() + BUDGET_MS;
  let tried = 0;
  let notices: Notice[];
  do {
    notices = await callAsService<Notice[]>('claim_deliveries', { channel, batch: BATCH[channel], subject });
    if (notices.length > 0) await SEND[channel](notices.map(withUsableZone));
    tried += notices.length;
  } while (notices.length === BATCH[channel] && performance.now() < deadline);
  return tried;
}

/** Sends what is due, of one alert or other subject if given, and counts the tries. Neither channel waits for the other. */
export async function deliverDue(subject: string | null = null): Promise<Record<Channel, number>> {
  const [push, mail] = [drain('push', subject), drain('mail', subject)];
  await Promise.allSettled([push, mail]);
  return { push: await push, mail: await mail };
}
