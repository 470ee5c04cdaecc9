import { driftSummariesSchema, type DriftSummary } from '@domain/drift-share';
import { idSchema } from '@domain/wire';
import { z } from 'zod';

import { outbox } from '@/shared/outbox';
import { server } from '@/shared/supabase/client';
import type { CallOptions } from '@/shared/supabase/server';
import { isRefusal } from '@/shared/supabase/server-error';

const openings = outbox.register({
  name: 'drift_opened',
  schema: z.object({ notice_id: idSchema }),
  send: ([opening], call) =>
    server.rpc('open_notice', opening, z.unknown(), call).catch((error: unknown) => {
      // The share has been withdrawn, which leaves nothing for the user to mend.
      if (!isRefusal(error)) throw error;
    }),
});

/** Tells the rescue team that these shares were opened, as soon as there is signal. */
export async function queueOpenings(accountId: string, noticeIds: string[]): Promise<void> {
  await openings.add(
    accountId,
    noticeIds.map((notice_id) => ({ notice_id })),
  );
}

export function withOpened(drifts: DriftSummary[], noticeIds: string[]): DriftSummary[] {
  return drifts.map((drift) => ({
    ...drift,
    notes: drift.notes.map((note) => (noticeIds.includes(note.notice_id) ? { ...note, opened: true } : note)),
  }));
}

/** One page of the account's drifts, with the openings that are still on their way laid over it. */
export async function fetchDriftPage(
  call: CallOptions & { accountId: string },
  before?: string,
): Promise<DriftSummary[]> {
  const waiting = await openings.list(call.accountId);
  return withOpened(
    await server.rpc('list_drifts', { before }, driftSummariesSchema, call),
    waiting.map(({ payload }) => payload.notice_id),
  );
}
