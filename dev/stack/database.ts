import { Pool, type PoolClient, type QueryResultRow } from 'pg';

import { localSupabase } from './state';

let pool: Pool | undefined;

function database(): Pool {
  pool ??= new Pool({ connectionString: localSupabase().databaseUrl, max: 8, allowExitOnIdle: true }).on(
    'error',
    (error) => console.error(`An idle database connection ended: ${error.message}`),
  );
  return pool;
}

/** Runs SQL as the database's owner, past every row-level rule. */
export async function sql<Row extends QueryResultRow = QueryResultRow>(
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  return (await database().query<Row>(text, values)).rows;
}

/** Lends one connection, for a transaction or a lock. It is discarded afterwards, with whatever was set on it. */
export async function withConnection<Result>(work: (client: PoolClient) => Promise<Result>): Promise<Result> {
  const client = await database().connect();
  try {
    return await work(client);
  } finally {
    client.release(true);
  }
}

export async function closeDatabase(): Promise<void> {
  await pool?.end();
  pool = undefined;
}
