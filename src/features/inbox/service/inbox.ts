import { type Inbox, inboxSchema, type ReceivedAlert, receivedAlertSchema } from '@domain/inbox';
import { z } from 'zod';

import { server } from '@/shared/supabase/client';
import type { CallOptions } from '@/shared/supabase/server';
import { warn } from '@/shared/warn';

export function fetchInbox(call: CallOptions): Promise<Inbox> {
  return server.rpc('inbox', {}, inboxSchema, call);
}

/** With `seen`, the sender is shown that it was opened, and its pushes stop repeating. */
export function fetchAlert(id: string, seen: boolean, signal?: AbortSignal): Promise<ReceivedAlert> {
  return server.rpc(seen ? 'open_alert' : 'received_alert', { alert_id: id }, receivedAlertSchema, {
    signal,
  });
}

export async function markNoticeOpened(id: string): Promise<void> {
  await server
    .rpc('open_notice', { notice_id: id }, z.unknown())
    .catch(warn('Could not mark a notice opened'));
}
