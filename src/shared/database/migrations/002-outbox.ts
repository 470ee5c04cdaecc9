export const outbox = `
  CREATE TABLE outbox (
    place INTEGER PRIMARY KEY AUTOINCREMENT,
    account_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    key TEXT,
    payload TEXT NOT NULL,
    queued_at INTEGER NOT NULL,
    refusal TEXT,
    UNIQUE (account_id, kind, key)
  );
  CREATE INDEX outbox_waiting ON outbox (account_id, place) WHERE refusal IS NULL;
`;
