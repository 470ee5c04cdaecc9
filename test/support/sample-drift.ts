import type { DriftDetail } from '@domain/drift-share';
import { wrapLongitude } from '@domain/geo';

const HOUR_MS = 3_600_000;

export const SAMPLE_START_AT = '2027-01-07T04:42:00.000Z';

/** A drift towards the south-west, in a search area that widens by the hour. */
export function sampleDrift(changes: Partial<DriftDetail> = {}): DriftDetail {
  const { start_lat = 42.18, start_lon = -8.98, start_at = SAMPLE_START_AT, hours = 24 } = changes;
  const at = (hour: number, north = 0, east = 0) => ({
    lat: start_lat - 0.007 * hour + north,
    lon: wrapLongitude(start_lon - 0.005 * hour + 0.004 * Math.sin(hour / 2) + east),
  });
  const ring = (hour: number) =>
    Array.from({ length: 24 }, (_, corner) => {
      const angle = ((corner + 4) * Math.PI) / 12;
      const reach = 0.002 + 0.003 * hour;
      return at(hour, reach * Math.sin(angle), 1.3 * reach * Math.cos(angle));
    });
  const times = Array.from({ length: hours + 1 }, (_, hour) =>
    new Date(Date.parse(start_at) + hour * HOUR_MS).toISOString(),
  );
  return {
    id: '3f2a5c1e-0000-4000-8000-000000000001',
    owner_id: '3f2a5c1e-0000-4000-8000-000000000002',
    alert_id: null,
    source: 'user',
    created_at: start_at,
    start_lat,
    start_lon,
    start_at,
    hours,
    object_type: 'person',
    outcome: 'complete',
    path: times.map((t, hour) => ({ t, ...at(hour) })),
    areas: times.map((t, hour) => ({ t, ring: ring(hour) })),
    search_area: [ring(0)[0], ...ring(hours).slice(5, -4)],
    area_cut_short: false,
    data: [
      { field: 'current', name: 'Sample currents', imported_at: start_at, demo: false },
      { field: 'wind', name: 'Sample wind', imported_at: start_at, demo: false },
    ],
    demo: false,
    notes: [],
    ...changes,
  };
}

/** The same, with a line that reaches land after ten and a half hours. */
export function strandedDrift(changes: Partial<DriftDetail> = {}): DriftDetail {
  const drift = sampleDrift(changes);
  const landfall = {
    ...drift.path[11],
    t: new Date(Date.parse(drift.start_at) + 10.5 * HOUR_MS).toISOString(),
  };
  return { ...drift, outcome: 'ashore', path: [...drift.path.slice(0, 11), landfall] };
}
