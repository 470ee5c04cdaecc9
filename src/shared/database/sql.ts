export type SqlValue = string | number | null;

/** All that the app asks of SQLite. */
export interface Sql {
  /** Several statements, with no values. */
  exec(script: string): Promise<void>;
  run(statement: string, values?: SqlValue[]): Promise<void>;
  all<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
}
