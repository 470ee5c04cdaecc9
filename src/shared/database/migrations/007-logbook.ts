export const logbook = `
  CREATE TABLE logbook_entries (
    account_id TEXT NOT NULL,
    section TEXT NOT NULL,
    id TEXT NOT NULL,
    part TEXT NOT NULL,
    ongoing INTEGER NOT NULL,
    at INTEGER NOT NULL,
    entry TEXT NOT NULL,
    PRIMARY KEY (account_id, section, id)
  );
  CREATE INDEX logbook_in_order ON logbook_entries (account_id, section, ongoing, at, id);
  CREATE INDEX logbook_by_part ON logbook_entries (account_id, section, part);
`;
