// A tile's key is `layer/time/z/x/y`, and is also its file's path: iOS moves an app's folder between releases.
export const seaCache = `
  CREATE TABLE sea_tiles (
    key TEXT PRIMARY KEY,
    layer TEXT NOT NULL,
    time INTEGER NOT NULL,
    z INTEGER NOT NULL,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    edition TEXT NOT NULL,
    coverage TEXT NOT NULL,
    demo INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    fetched_at INTEGER NOT NULL
  );
  CREATE INDEX sea_tiles_by_place ON sea_tiles (layer, z, x, y, time);
  CREATE INDEX sea_tiles_by_age ON sea_tiles (fetched_at, bytes);

  CREATE TABLE sea_points (
    account_id TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    fetched_at INTEGER NOT NULL,
    answer TEXT NOT NULL,
    PRIMARY KEY (account_id, lat, lon)
  );
`;
