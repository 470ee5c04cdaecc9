import sqlite from 'node-sqlite3-wasm';

import type { Sql } from '@/shared/database/sql';

/** Real SQLite for Node, in memory. It lasts as long as whoever holds it, like a phone's disk. */
export function openNodeSqlite(): Sql & { rollBackUnfinished(): void; close(): void } {
  const file = new sqlite.Database();
  return {
    exec: async (script) => file.exec(script),
    run: async (statement, values) => void file.run(statement, values),
    all: async (statement, values) => file.all(statement, values) as never[],
    rollBackUnfinished: () => void (file.inTransaction && file.exec('ROLLBACK')),
    close: () => file.close(),
  };
}
