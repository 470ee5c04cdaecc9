import type { DriftData, DriftRefusal, DriftResult } from '../domain/drift.ts';
import { type LatLon, RADIANS_PER_DEGREE, wrapLongitude } from '../domain/geo.ts';
import { type Box, boxAround, holds, METRES_PER_DEGREE, widen } from '../sea/box.ts';
import { COAST_MARGIN_M } from '../sea/coast-cells.ts';
import type { Grid, Sea } from '../sea/grid.ts';
import { clipRings, isOnLand, type Land } from '../sea/land.ts';
import { type FieldWindow, loadField } from '../sea/sampler.ts';
import { HOUR_MS } from '../sea/series.ts';
import type { Leeway } from './leeway.ts';
import { advance, boxOf, type Particle, release } from './particles.ts';
import { convexHull, outlineAround } from './search-area.ts';
import { Shore } from './shore.ts';

/** Data is loaded a leg at a time, around the particles, so memory does not grow with the distance. */
const LEG_MS = 12 * HOUR_MS;
const LEG_MARGIN_M = 20_000;

/** The stored coast cuts corners, so a start this far inside it may really be in the water. */
const COAST_ERROR_M = 250;
const WATER_SEARCH_STEP_M = 50;

const OUTCOMES = { afloat: 'complete', ashore: 'ashore', no_current: 'no_data', no_wind: 'no_data' } as const;

export interface DriftStart extends LatLon {
  time: number;
  hours: number;
  leeway: Leeway;
}

export class StartRefused extends Error {
  constructor(readonly code: Extract<DriftRefusal, 'drift_start_on_land' | `drift_no_${string}`>) {
    super(code);
  }
}

interface Leg {
  box: Box;
  to: number;
  current: FieldWindow;
  wind: FieldWindow;
  land: Land;
  shore: Shore;
}

async function loadLeg(sea: Sea, around: Box, from: number, lastStep: number): Promise<Leg> {
  const query = { box: widen(around, LEG_MARGIN_M), from, to: Math.min(from + LEG_MS, lastStep) };
  const coast = widen(query.box, COAST_MARGIN_M);
  const [current, wind, land] = await Promise.all([
    loadField(sea.grids, 'current', query),
    loadField(sea.grids, 'wind', query),
    sea.land(coast),
  ]);
  return { ...query, current, wind, land, shore: new Shore(land, coast) };
}

function nearestWater(start: LatLon, land: Land): LatLon {
  const near = clipRings(land, boxAround(start, 2 * COAST_ERROR_M));
  const narrowing = Math.cos(start.lat * RADIANS_PER_DEGREE);
  for (let metres = 0; metres <= COAST_ERROR_M; metres += WATER_SEARCH_STEP_M) {
    const degrees = metres / METRES_PER_DEGREE;
    for (let bearing = 0; bearing < 2 * Math.PI; bearing += Math.PI / 8) {
      const lat = start.lat + degrees * Math.cos(bearing);
      const lon = start.lon + (degrees * Math.sin(bearing)) / narrowing;
      if (!isOnLand(near, { lat, lon })) return { lat, lon };
    }
  }
  throw new StartRefused('drift_start_on_land');
}

/** One hour for every particle. Gives the grids that moved them. */
function advanceAll(particles: Particle[], leg: Leg, time: number, feelsWind: boolean): Grid[] {
  const current = leg.current.at(time);
  const wind = feelsWind ? leg.wind.at(time) : null;
  advance(particles, current, wind, leg.shore);
  return [...current.used, ...(wind?.used ?? [])];
}

function rounded({ lat, lon }: LatLon): LatLon {
  return { lat: Math.round(lat * 1e6) / 1e6, lon: Math.round(wrapLongitude(lon) * 1e6) / 1e6 };
}

function describe(grids: Grid[]): DriftData[] {
  const named = [...new Set(grids)].map(({ field, name, importedAt, demo }): DriftData => ({
    field: field === 'wind' ? 'wind' : 'current',
    name,
    imported_at: importedAt,
    demo,
  }));
  return [...new Map(named.map((data) => [JSON.stringify(data), data])).values()];
}

/** The line and the search area. Throws `StartRefused` for a start on land or outside the data. */
export async function computeDrift(sea: Sea, start: DriftStart): Promise<DriftResult> {
  const stamp = (hour: number): string => new Date(start.time + Math.ceil(hour * 3600) * 1000).toISOString();
  const lastStep = start.time + (start.hours - 1) * HOUR_MS;
  let leg = await loadLeg(sea, boxAround(start, COAST_ERROR_M), start.time, lastStep);

  const particles = release(nearestWater(start, leg.land), start.leeway);
  const [line] = particles;
  const path = [{ t: stamp(0), ...rounded(start) }];
  const outlines = [outlineAround([{ ...line, lat: start.lat, lon: start.lon }, line])];
  const used: Grid[] = [];
  let afloat = particles;

  for (let hour = 0; hour < start.hours && afloat.length > 0; hour++) {
    const time = start.time + hour * HOUR_MS;
    const box = boxOf(afloat);
    if (time > leg.to || !holds(leg.box, box)) leg = await loadLeg(sea, box, time, lastStep);

    used.push(...advanceAll(afloat, leg, time, start.leeway.most > 0));
    if (line.state === 'no_current' || line.state === 'no_wind') {
      if (hour === 0) throw new StartRefused(`drift_${line.state}`);
      break;
    }
    if (afloat[0] === line) path.push({ t: stamp(hour + line.made), ...rounded(line) });
    outlines.push(outlineAround(particles));
    afloat = afloat.filter(({ state }) => state === 'afloat');
  }

  return {
    outcome: OUTCOMES[line.state],
    path,
    areas: outlines.map((ring, hour) => ({ t: stamp(hour), ring: ring.map(rounded) })),
    search_area: convexHull(outlines.flat()).map(rounded),
    area_cut_short: particles.some(({ state }) => OUTCOMES[state] === 'no_data'),
    data: describe(used),
    demo: used.some((grid) => grid.demo),
  };
}
