import { Database } from 'node-sqlite3-wasm';

import { lasting } from './lasting';

type Values = (string | number | null)[];

interface SQLiteDatabase {
  execAsync(script: string): Promise<void>;
  runAsync(statement: string, values: Values): Promise<unknown>;
  getAllAsync(statement: string, values: Values): Promise<unknown[]>;
}

const files = lasting('sqlite', new Map<string, Database>());

/** Real SQLite. `PRAGMA query_only = ON` makes it refuse writes. */
export async function openDatabaseAsync(name: string): Promise<SQLiteDatabase> {
  const file = files.get(name) ?? new Database();
  files.set(name, file);
  // What a killed app left half done.
  if (file.inTransaction) file.exec('ROLLBACK');
  return {
    execAsync: async (script) => file.exec(script),
    runAsync: async (statement, values) => file.run(statement, values),
    getAllAsync: async (statement, values) => file.all(statement, values),
  };
}
