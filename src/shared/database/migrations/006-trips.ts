// `recording` is the recorder's own state, as JSON. It is null for a trip that another phone recorded.
export const trips = `
  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    account_id TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    interval_s INTEGER NOT NULL,
    aboard INTEGER,
    distance_m REAL NOT NULL,
    recording TEXT
  );
  CREATE INDEX trips_by_start ON trips (account_id, started_at);
  CREATE INDEX trips_recorded_here ON trips (account_id) WHERE recording IS NOT NULL;

  CREATE TABLE trip_fixes (
    account_id TEXT NOT NULL,
    trip_id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL,
    speed_ms REAL,
    battery_pct INTEGER,
    recorded_at INTEGER NOT NULL,
    PRIMARY KEY (trip_id, seq)
  ) WITHOUT ROWID;
`;
