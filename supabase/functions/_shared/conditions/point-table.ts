import { KNOTS_PER_MS, RADIANS_PER_DEGREE, wrapBearing } from '../domain/geo.ts';
import type { PointRequest, PointTable, SeaConditions } from '../domain/sea-conditions.ts';
import type { Sea } from '../sea/grid.ts';
import { type PointValues, readPoint } from '../sea/point.ts';

type Reading = number | null;

const rounded = (value: Reading): Reading => (value === null ? null : Math.round(value * 1000) / 1000);

function knots(east: Reading, north: Reading): Reading {
  return east === null || north === null ? null : rounded(Math.hypot(east, north) * KNOTS_PER_MS);
}

/** A dead calm has no direction. */
function bearing(east: Reading, north: Reading, turn = 0): Reading {
  if (east === null || north === null || (east === 0 && north === 0)) return null;
  return rounded(wrapBearing(Math.atan2(east, north) / RADIANS_PER_DEGREE + turn));
}

function conditionsAt(at: string, values: PointValues): SeaConditions {
  return {
    at,
    wind: knots(values.wind_u, values.wind_v),
    wind_from: bearing(values.wind_u, values.wind_v, 180),
    current: knots(values.current_u, values.current_v),
    current_to: bearing(values.current_u, values.current_v),
    wave_height: rounded(values.wave_height),
    wave_period: rounded(values.wave_period),
    wave_energy: rounded(values.wave_energy),
    wave_from: rounded(values.wave_direction),
    tide: rounded(values.tide),
    temperature: rounded(values.temperature),
    salinity: rounded(values.salinity),
    oxygen: rounded(values.oxygen),
    chlorophyll: rounded(values.chlorophyll),
  };
}

export async function pointTable(sea: Sea, { times, ...position }: PointRequest): Promise<PointTable> {
  const { values, grids, onLand } = await readPoint(sea, position, times.map(Date.parse));
  if (onLand) return { on_land: true, depth: null, rows: [], sources: [] };
  const [{ depth }] = values;
  const sources = new Map(
    grids.map(({ name, importedAt, demo }) => [name + importedAt, { name, imported_at: importedAt, demo }]),
  );
  return {
    on_land: false,
    // Close inshore, a coarse grid can put the seabed above the water.
    depth: depth !== null && depth > 0 ? rounded(depth) : null,
    rows: times.map((at, index) => conditionsAt(at, values[index])),
    sources: [...sources.values()],
  };
}
