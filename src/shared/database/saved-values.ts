import type { z } from 'zod';

import { parseJson } from '@/shared/parse-json';

import type { Sql } from './sql';

/** An account's small JSON values, such as the server's last answers, for use without signal. */
export interface SavedValues {
  read<T>(accountId: string, key: string, schema: z.ZodType<T>): Promise<T | null>;
  write(accountId: string, key: string, value: unknown): Promise<void>;
  remove(accountId: string, key: string): Promise<void>;
}

export function savedValuesIn(sql: Sql): SavedValues {
  return {
    async read(accountId, key, schema) {
      const rows = await sql.all<{ value: string }>(
        'SELECT value FROM saved_values WHERE account_id = ? AND key = ?',
        [accountId, key],
      );
      return parseJson(rows[0]?.value, schema);
    },
    write: (accountId, key, value) =>
      sql.run('INSERT OR REPLACE INTO saved_values (account_id, key, value) VALUES (?, ?, ?)', [
        accountId,
        key,
        JSON.stringify(value),
      ]),
    remove: (accountId, key) =>
      sql.run('DELETE FROM saved_values WHERE account_id = ? AND key = ?', [accountId, key]),
  };
}
