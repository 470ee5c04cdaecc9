// Who may use each table, RPC and function. Every *.rows.ts beside this file exports any of:
//
//   prepare(cast)  makes what its rows need; what it returns joins the cast (see cast.ts)
//   cleanUp()      removes whatever of that would reach other tests
//   tables         { name: { row(cast) → columns that find the owner's row, readBy, writtenBy? } }
//   rpcs           { name: { args?(cast, caller), allowed, shows?(cast) } }
//   functions      { 'POST name': { body?(cast, caller), path?(cast), allowed, shows?(cast) } }
//
// A name may have a list of rows. A caller gets through if the call succeeds and its reply holds the text
// that `shows` gives. Everyone else must be refused as a caller, not for a bad request.
import { readdirSync } from 'node:fs';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { anonymousClient, callFunction, sql } from '../../../dev/stack';
import { clearTheSea } from '../../support/alerts';
import { assemble, EVERYONE } from './cast';

const subjects = import.meta.glob('./*.rows.ts', { eager: true });
const TURNED_AWAY = [401, 403, 404, 409];
const NO_PRIVILEGE = '42501';
const NO_SUCH_RPC = 'PGRST202';

const rowsOf = (section = {}) =>
  Object.entries(section).flatMap(([name, rows]) => [rows].flat().map((row) => [name, row]));
const names = async (query) => (await sql(query)).map(({ name }) => name).sort();
const listed = (section) => {
  const keys = Object.values(subjects).flatMap((subject) => Object.keys(subject[section] ?? {}));
  return [...new Set(keys.map((key) => key.split(' ').at(-1)))].sort();
};

describe('the matrix has a row for', () => {
  test('every table and view', async () => {
    expect(listed('tables')).toEqual(
      await names(
        `select relname as name from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm')`,
      ),
    );
  });

  test('every RPC', async () => {
    // The Docker-free Supabase CLI adds `_local_admin` to its own database.
    expect(listed('rpcs')).toEqual(
      await names(
        `select distinct proname as name from pg_proc where pronamespace = 'public'::regnamespace and proname <> '_local_admin'`,
      ),
    );
  });

  test('every function', () => {
    const folders = readdirSync(new URL('../../../supabase/functions', import.meta.url), {
      withFileTypes: true,
    });
    const served = folders.filter((entry) => entry.isDirectory() && /^[a-z-]+$/.test(entry.name));
    expect(listed('functions')).toEqual(served.map(({ name }) => name).sort());
  });
});

test('every table has row-level rules, and every definer a fixed search path', async () => {
  expect(
    await names(`select relname as name from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r' and not relrowsecurity
                 union all
                 select proname from pg_proc where pronamespace in ('public'::regnamespace, 'private'::regnamespace)
                   and prosecdef and coalesce(proconfig::text, '') not like '%search_path=%'`),
  ).toEqual([]);
});

test('no client can enter the private schema', async () => {
  expect(
    await names(
      `select name from unnest('{anon,authenticated}'::text[]) name where has_schema_privilege(name, 'private', 'usage')`,
    ),
  ).toEqual([]);
});

describe.each(Object.entries(subjects))('%s', (_file, subject) => {
  let cast;
  beforeAll(async () => {
    await clearTheSea();
    cast = { ...(await assemble(subject.prepare)), anonymous: { client: anonymousClient() } };
  });
  afterAll(() => subject.cleanUp?.());

  /** Those who should fail go first, while there is still something to get at. */
  async function expectOnly(allowed, getsThrough) {
    const attempt = async (who) => ((await getsThrough(cast[who], who)) ? [who] : []);
    const through = (await Promise.all(EVERYONE.filter((who) => !allowed.includes(who)).map(attempt))).flat();
    for (const who of allowed) through.push(...(await attempt(who)));
    expect(through).toEqual(allowed);
  }

  function judge(who, status, reply, shows) {
    if (status < 300) return !shows || reply.includes(shows(cast));
    expect(TURNED_AWAY, `${who} got ${reply}`).toContain(status);
    expect(reply).not.toContain(NO_SUCH_RPC);
    return false;
  }

  async function touchesRows(query) {
    const { data, error } = await query;
    if (error) expect(error.code, error.message).toBe(NO_PRIVILEGE);
    return data?.length > 0;
  }

  test.each(rowsOf(subject.tables))('table %s', async (name, { row, readBy, writtenBy = [] }) => {
    const key = await row(cast);
    expect(await sql(`select 1 from ${name} t where to_jsonb(t) @> $1 limit 1`, [key])).toHaveLength(1);

    await expectOnly(readBy, ({ client }) => touchesRows(client.from(name).select().match(key)));
    await expectOnly(writtenBy, ({ client }) =>
      touchesRows(client.from(name).update(key).match(key).select()),
    );
    const [{ writable }] = await sql(
      `select bool_or(has_any_column_privilege(r, $1::text, 'insert, update') or has_table_privilege(r, $1::text, 'delete, truncate')) as writable
       from unnest('{anon,authenticated}'::name[]) r`,
      [name],
    );
    expect(writable).toBe(writtenBy.length > 0);
  });

  test.each(rowsOf(subject.rpcs))('RPC %s', (name, { args, allowed, shows }) =>
    expectOnly(allowed, async (caller, who) => {
      const { status, data, error } = await caller.client.rpc(name, await args?.(cast, caller));
      return judge(who, status, JSON.stringify(error ?? data), shows);
    }),
  );

  test.each(rowsOf(subject.functions))('function %s', (line, { body, path, allowed, shows }) =>
    expectOnly(allowed, async (caller, who) => {
      const [method, name] = line.split(' ');
      const response = await callFunction(path?.(cast) ?? name, {
        method,
        token: caller.token,
        body: await body?.(cast, caller),
      });
      return judge(who, response.status, await response.text(), shows);
    }),
  );
});
