import { type Entries, logbookReplySchema, type Section, SECTIONS } from '@domain/logbook';
import { z } from 'zod';

import type { Database } from '@/shared/database/database';
import { savedValuesIn } from '@/shared/database/saved-values';
import type { Sql, SqlValue } from '@/shared/database/sql';
import { parseJson } from '@/shared/parse-json';
import type { Server } from '@/shared/supabase/server';

/** The phone's copy of what the server shows of an account's logbook. What is still unsent is not in it. */
export interface LogbookCopy {
  /** Fetches the parts that differ from the server's. If it is cut off, what has arrived is kept. */
  refresh(accountId: string, section: Section, signal?: AbortSignal): Promise<void>;
  /** The head of a list. */
  first<Name extends Section>(accountId: string, section: Name, count: number): Promise<Entries[Name][]>;
  find<Name extends Section>(accountId: string, section: Name, id: string): Promise<Entries[Name] | null>;
  /** Takes in the server's reply to a change. A null entry has been deleted. */
  amend<Name extends Section>(
    accountId: string,
    section: Name,
    change: { id: string; part: string; entry: Entries[Name] | null },
  ): Promise<void>;
}

interface Setup {
  database: Database;
  server: Server;
  onChange(section: Section): void;
}

/** A full reply takes a while on a poor link. */
export const LONG_REPLY_MS = 60_000;

/** SQLite writes "no limit" as −1. */
export function sqlLimit(count: number): number {
  return count === Infinity ? -1 : count;
}

async function readDigests(sql: Sql, accountId: string, section: Section): Promise<Record<string, string>> {
  const schema = z.record(z.string(), z.string());
  return (await savedValuesIn(sql).read(accountId, `logbook/${section}`, schema)) ?? {};
}

async function store<Name extends Section>(
  sql: Sql,
  accountId: string,
  section: Name,
  parts: { name: string; digest: string | null; entries: Entries[Name][] }[],
): Promise<void> {
  const rows = parts.flatMap(({ name, entries }) =>
    entries.map((entry) => ({ part: name, ...SECTIONS[section].placeOf(entry), entry })),
  );
  await sql.run(
    `INSERT OR REPLACE INTO logbook_entries (account_id, section, id, part, ongoing, at, entry)
     SELECT ?, ?, value ->> 'id', value ->> 'part', value ->> 'ongoing', value ->> 'at', value -> 'entry'
     FROM json_each(?)`,
    [accountId, section, JSON.stringify(rows)],
  );
  await savedValuesIn(sql).write(accountId, `logbook/${section}`, {
    ...(await readDigests(sql, accountId, section)),
    ...Object.fromEntries(parts.map(({ name, digest }) => [name, digest ?? undefined])),
  });
}

export function createLogbookCopy({ database, server, onChange }: Setup): LogbookCopy {
  const ENTRIES = 'logbook_entries WHERE account_id = ? AND section = ?';
  const amendments: Record<Section, number> = { trips: 0, alerts: 0, waypoints: 0 };

  async function select<Name extends Section>(
    accountId: string,
    section: Name,
    clause: string,
    value: SqlValue,
  ): Promise<Entries[Name][]> {
    const rows = await database.all<{ entry: string }>(`SELECT entry FROM ${ENTRIES} ${clause}`, [
      accountId,
      section,
      value,
    ]);
    return rows.flatMap(({ entry }) => parseJson(entry, SECTIONS[section].schema) ?? []);
  }

  /** Gives whether there is more to ask for. */
  async function fetchParts<Name extends Section>(
    accountId: string,
    section: Name,
    signal?: AbortSignal,
  ): Promise<boolean> {
    const amended = amendments[section];
    const { parts, more } = await server.rpc(
      'read_logbook',
      { section, held: await readDigests(database, accountId, section) },
      logbookReplySchema(SECTIONS[section].schema),
      { accountId, signal, timeoutMs: LONG_REPLY_MS },
    );
    // The reply may be older than an amendment made meanwhile, and would undo it.
    if (amended !== amendments[section]) return true;
    if (parts.length === 0) return false;
    await database.transaction(async (sql) => {
      await sql.run(`DELETE FROM ${ENTRIES} AND part IN (SELECT value FROM json_each(?))`, [
        accountId,
        section,
        JSON.stringify(parts.map(({ name }) => name)),
      ]);
      await store(sql, accountId, section, parts);
    });
    onChange(section);
    return more;
  }

  return {
    async refresh(accountId, section, signal) {
      while (await fetchParts(accountId, section, signal));
    },

    first: (accountId, section, count) =>
      select(accountId, section, 'ORDER BY ongoing DESC, at DESC, id DESC LIMIT ?', sqlLimit(count)),

    find: async (accountId, section, id) => (await select(accountId, section, 'AND id = ?', id))[0] ?? null,

    async amend(accountId, section, { id, part, entry }) {
      amendments[section] += 1;
      await database.transaction(async (sql) => {
        await sql.run(`DELETE FROM ${ENTRIES} AND id = ?`, [accountId, section, id]);
        // No digest is empty, so the next refresh fetches this part.
        await store(sql, accountId, section, [{ name: part, digest: '', entries: entry ? [entry] : [] }]);
      });
      onChange(section);
    },
  };
}
