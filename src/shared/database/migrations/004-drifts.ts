export const drifts = `
  CREATE TABLE drifts (
    account_id TEXT NOT NULL,
    id TEXT NOT NULL,
    detail TEXT NOT NULL,
    PRIMARY KEY (account_id, id)
  );
`;
