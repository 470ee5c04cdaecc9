import type { Sql } from '@/shared/database/sql';
import { warn } from '@/shared/warn';

export interface Reason {
  code: string;
  limit: number | null;
}

export interface Backlog {
  waiting: Record<string, number | undefined>;
  /** Refused items, grouped by kind and reason. */
  failed: (Reason & { kind: string; count: number; queuedAt: number })[];
}

/** Keeps the count of the signed-in account's routine items. */
export interface Tally {
  recount(): Promise<void>;
  /** Recounts only if this account has not been counted yet, or the last count failed. */
  ensure(): Promise<void>;
  /** A recount after each request would make a long queue take the square of its length to send. */
  subtract(accountId: string, kind: string, count: number): void;
}

export const NO_BACKLOG: Backlog = { waiting: {}, failed: [] };

async function readBacklog(sql: Sql, accountId: string): Promise<Backlog> {
  const groups = await sql.all<{ kind: string; refusal: string | null; count: number; queuedAt: number }>(
    `SELECT kind, refusal, count(*) AS count, min(queued_at) AS queuedAt
     FROM outbox WHERE account_id = ? GROUP BY kind, refusal`,
    [accountId],
  );
  return {
    waiting: Object.fromEntries(
      groups.filter(({ refusal }) => !refusal).map(({ kind, count }) => [kind, count]),
    ),
    failed: groups.flatMap(({ refusal, ...group }) => (refusal ? { ...group, ...JSON.parse(refusal) } : [])),
  };
}

export function createTally(sql: Sql, signedIn: () => string, show: (backlog: Backlog) => void): Tally {
  let counted: { accountId: string; backlog: Backlog } | undefined;

  function keep(accountId: string, backlog: Backlog | null): void {
    counted = backlog && accountId === signedIn() ? { accountId, backlog } : undefined;
    if (counted) show(counted.backlog);
  }

  async function recount(): Promise<void> {
    const accountId = signedIn();
    keep(accountId, await readBacklog(sql, accountId).catch(warn('Could not count what waits')));
  }

  return {
    recount,
    async ensure() {
      if (counted?.accountId !== signedIn()) await recount();
    },
    subtract(accountId, kind, count) {
      if (counted?.accountId !== accountId) return;
      const { [kind]: before = 0, ...waiting } = counted.backlog.waiting;
      if (before > count) waiting[kind] = before - count;
      keep(accountId, { ...counted.backlog, waiting });
    },
  };
}
