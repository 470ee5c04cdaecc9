import { mailTo, pushesTo, sql, sweep, until } from '../stack';
import type { ChannelName } from '../stack/senders/channel';

export interface Received {
  alert_id: string;
  kind: string;
}

/** Brings each retry forward and has two sweeps race for it, until nothing is queued. */
export async function finishDeliveries(): Promise<void> {
  await until(
    'the deliveries to finish',
    async () => {
      await sql(`update public.deliveries set due_at = now() where state = 'queued' and problem is not null`);
      await Promise.all([sweep(), sweep()]);
      return (await sql(`select from public.deliveries where state = 'queued'`)).length === 0;
    },
    60_000,
  );
}

/** One entry for each message that the push gateway or the SMTP server took for this address. */
export async function receivedBy(channel: ChannelName, address: string): Promise<Received[]> {
  const messageIds =
    channel === 'push'
      ? (await pushesTo(address)).map(({ notif_id }) => notif_id)
      : (await mailTo(address)).map(({ messageId }) => messageId);
  return sql(
    `select n.alert_id, n.kind from unnest($1::text[]) message
     join public.notices n on n.id = substring(message from '[0-9a-f-]{36}')::uuid`,
    [messageIds],
  );
}
