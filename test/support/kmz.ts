import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A KMZ's placemarks as GDAL reads them, in GeoJSON, by type of geometry. */
export function readKmz(bytes) {
  const folder = mkdtempSync(join(tmpdir(), 'kmz-'));
  try {
    const file = join(folder, 'drift.kmz');
    writeFileSync(file, bytes);
    const { name, features } = JSON.parse(execFileSync('ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/', file]));
    const ofType = (type) => features.filter(({ geometry }) => geometry.type.endsWith(type));
    return { name, lines: ofType('LineString'), areas: ofType('Polygon'), marks: ofType('Point') };
  } finally {
    rmSync(folder, { recursive: true });
  }
}
