import type { z } from 'zod';

import type { Database } from '@/shared/database/database';
import type { Sql } from '@/shared/database/sql';
import { parseJson } from '@/shared/parse-json';
import type { CallOptions } from '@/shared/supabase/server';
import { ServerError } from '@/shared/supabase/server-error';

import type { Reason, Tally } from './backlog';
import type { Parcel } from './lane';

/** A kind of thing that a feature sends through the routine lane. Its request must be idempotent. */
export interface ItemKind<Payload> {
  name: string;
  schema: z.ZodType<Payload>;
  /** How many that stand next to each other in the queue may go in one request. */
  batch?: number;
  /** `options` carry the item's account and this try's timeout, and must be passed to the server call. */
  send(payloads: Payload[], options: CallOptions): Promise<unknown>;
}

export interface QueuedItem<Payload> {
  key: string | null;
  payload: Payload;
  refusal: Reason | null;
}

interface Row {
  place: number;
  kind: string;
  key: string | null;
  payload: string;
  refusal: string | null;
}

export function insertItems(
  sql: Sql,
  item: { accountId: string; kind: string; key: string | null; queuedAt: number },
  payloads: unknown[],
): Promise<void> {
  // A replaced item gets a new place, so a reply to the old one cannot remove it.
  return sql.run(
    `INSERT OR REPLACE INTO outbox (account_id, kind, key, queued_at, payload)
     SELECT ?, ?, ?, ?, value FROM json_each(?)`,
    [
      item.accountId,
      item.kind,
      item.key,
      item.queuedAt,
      JSON.stringify(payloads.map((one) => JSON.stringify(one))),
    ],
  );
}

export async function listItems<Payload>(
  sql: Sql,
  accountId: string,
  kind: ItemKind<Payload>,
): Promise<QueuedItem<Payload>[]> {
  const rows = await sql.all<Row>('SELECT * FROM outbox WHERE account_id = ? AND kind = ? ORDER BY place', [
    accountId,
    kind.name,
  ]);
  return rows.flatMap((row) => {
    const payload = parseJson(row.payload, kind.schema);
    return payload === null ? [] : { key: row.key, payload, refusal: JSON.parse(row.refusal ?? 'null') };
  });
}

export function requeueFailed(sql: Sql, accountId: string, kind: string | null): Promise<void> {
  return sql.run(
    'UPDATE outbox SET refusal = NULL WHERE account_id = ? AND kind = coalesce(?, kind) AND refusal IS NOT NULL',
    [accountId, kind],
  );
}

export function deleteFailed(sql: Sql, accountId: string, kind: string, key: string | null): Promise<void> {
  return sql.run(
    'DELETE FROM outbox WHERE account_id = ? AND kind = ? AND key IS coalesce(?, key) AND refusal IS NOT NULL',
    [accountId, kind, key],
  );
}

/** The account's oldest waiting item, with those of its kind that follow it, up to that share of a batch. */
export async function oldestParcel(
  { database, kinds, tally }: { database: Database; kinds: Map<string, ItemKind<unknown>>; tally: Tally },
  accountId: string,
  share: number,
): Promise<Parcel | undefined> {
  const oldest = (count: number): Promise<Row[]> =>
    database.all<Row>(
      `SELECT place, kind, payload FROM outbox INDEXED BY outbox_waiting
       WHERE account_id = ? AND refusal IS NULL AND kind IN (SELECT value FROM json_each(?))
       ORDER BY place LIMIT ?`,
      [accountId, JSON.stringify([...kinds.keys()]), count],
    );

  const [first] = await oldest(1);
  const kind = kinds.get(first?.kind);
  if (!kind) return undefined;
  const batch = Math.ceil((kind.batch ?? 1) * share);
  const following = batch > 1 ? (await oldest(batch)).filter(({ place }) => place > first.place) : [];
  const end = following.findIndex((row) => row.kind !== kind.name);
  const rows = [first, ...(end < 0 ? following : following.slice(0, end))].slice(0, batch);

  // An item that no longer fits its schema goes alone, to be marked failed.
  const payloads = rows.map((row) => parseJson(row.payload, kind.schema));
  const count = payloads.includes(null) ? Math.max(1, payloads.indexOf(null)) : rows.length;
  const places = JSON.stringify(rows.slice(0, count).map(({ place }) => place));
  const THESE = 'place IN (SELECT value FROM json_each(?))';

  return {
    id: String(first.place),
    async send(limits) {
      if (payloads[0] === null) throw new ServerError('refused', 'invalid_request');
      await kind.send(payloads.slice(0, count), { ...limits, accountId });
      const removed = await database.all(`DELETE FROM outbox WHERE ${THESE} RETURNING place`, [places]);
      tally.subtract(accountId, kind.name, removed.length);
    },
    async refuse({ code, limit }) {
      await database.run(`UPDATE outbox SET refusal = ? WHERE ${THESE}`, [
        JSON.stringify({ code, limit }),
        places,
      ]);
      await tally.recount();
    },
  };
}
