import { openSqlite } from '@/shared/device/sqlite';

import { createDatabase } from './database';
import { savedValuesIn } from './saved-values';

export { type Database, OpenInAnotherTabError } from './database';
export type { Sql, SqlValue } from './sql';

export const database = createDatabase(openSqlite);
export const savedValues = savedValuesIn(database);
