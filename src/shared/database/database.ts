import { warn } from '@/shared/warn';

import { MIGRATIONS } from './migrations';
import type { Sql } from './sql';

export interface Database extends Sql {
  /** Opens and migrates the file, as any first use does. */
  ready(): Promise<void>;
  /** Like `run`, but ahead of the other calls that wait. The app may be killed before their turn is over. */
  runFirst: Sql['run'];
  /** All or nothing. Inside, use only the `sql` handed in: the database itself waits for the end. */
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Deletes the account's rows from every table that has an `account_id`. */
  eraseAccount(accountId: string): Promise<void>;
}

/** A browser lets only one tab hold the database. */
export class OpenInAnotherTabError extends Error {
  override name = 'OpenInAnotherTabError';
}

async function atomically<T>(sql: Sql, work: (sql: Sql) => Promise<T>): Promise<T> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and says so.
    await sql.exec('ROLLBACK').catch(warn('Could not roll back'));
    throw error;
  }
}

async function migrate(sql: Sql, migrations: string[]): Promise<void> {
  const [{ user_version: applied }] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  for (let index = applied; index < migrations.length; index += 1) {
    await atomically(sql, () => sql.exec(`${migrations[index]}; PRAGMA user_version = ${index + 1}`));
  }
}

function explainOpening(cause: unknown): never {
  const held = /NoModificationAllowedError|Access Handle/i.test(String(cause));
  throw held ? new OpenInAnotherTabError('The database is open in another tab', { cause }) : cause;
}

/** Opens on first use, and again after a failure. Calls run one at a time, in the order made. */
export function createDatabase(open: () => Promise<Sql>, migrations = MIGRATIONS): Database {
  let file: Sql | undefined;
  let migrated = false;
  const waiting: Record<'first' | 'usual', (() => Promise<void>)[]> = { first: [], usual: [] };
  let lastTurn: Promise<unknown> = Promise.resolve();

  function inTurn<T>(work: (sql: Sql) => Promise<T>, queue = waiting.usual): Promise<T> {
    const call = async (): Promise<T> => {
      file ??= await open().catch(explainOpening);
      if (!migrated) await migrate(file, migrations);
      migrated = true;
      return work(file);
    };
    lastTurn = lastTurn.then(() => (waiting.first.shift() ?? waiting.usual.shift())?.());
    return new Promise((resolve, reject) => queue.push(() => call().then(resolve, reject)));
  }

  const transaction: Database['transaction'] = (work) => inTurn((sql) => atomically(sql, work));

  return {
    ready: () => inTurn(() => Promise.resolve()),
    exec: (script) => inTurn((sql) => sql.exec(script)),
    run: (statement, values) => inTurn((sql) => sql.run(statement, values)),
    runFirst: (statement, values) => inTurn((sql) => sql.run(statement, values), waiting.first),
    all: (statement, values) => inTurn((sql) => sql.all(statement, values)),
    transaction,
    async eraseAccount(accountId) {
      await transaction(async (sql) => {
        const tables = await sql.all<{ name: string }>(
          `SELECT t.name FROM sqlite_master t, pragma_table_info(t.name) c
           WHERE t.type = 'table' AND c.name = 'account_id'`,
        );
        for (const { name } of tables)
          await sql.run(`DELETE FROM "${name}" WHERE account_id = ?`, [accountId]);
      });
      // Deleted rows stay readable in the file's free pages until it is rewritten.
      await inTurn((sql) => sql.exec('VACUUM'));
    },
  };
}
