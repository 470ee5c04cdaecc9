export const alerts = `
  CREATE TABLE own_alerts (
    id TEXT PRIMARY KEY,
    account_id TEXT NOT NULL,
    raised_at INTEGER NOT NULL,
    finished INTEGER NOT NULL,
    alert TEXT NOT NULL
  );
  CREATE INDEX own_alerts_by_account ON own_alerts (account_id, raised_at);
`;
