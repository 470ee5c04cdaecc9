import { openDatabaseAsync } from 'expo-sqlite';

import type { Sql } from '@/shared/database/sql';

export async function openSqlite(): Promise<Sql> {
  const file = await openDatabaseAsync('vigiamar.db');
  return {
    exec: (script) => file.execAsync(script),
    run: async (statement, values = []) => void (await file.runAsync(statement, values)),
    all: (statement, values = []) => file.getAllAsync(statement, values),
  };
}
