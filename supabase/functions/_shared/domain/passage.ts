import { distanceMetres, KNOTS_PER_MS, type LatLon, trueBearing } from './geo.ts';

/** A receiver at anchor wanders at less than this. */
const UNDER_WAY_KNOTS = 0.5;
/** An older fix says nothing of the present speed. */
const FRESH_MS = 60_000;

export interface Passage {
  bearing: number;
  metres: number;
  /** The speed over the ground and the time that it would take, or why neither is known. */
  eta: { knots: number; inMs: number } | 'stopped' | 'no_speed' | 'old_fix';
}

/** The great circle from the boat to a place, whatever lies between. */
export function passageTo(
  place: LatLon,
  boat: LatLon & { speedMs: number | null; at: number },
  now: number,
): Passage {
  const leg = { bearing: trueBearing(boat, place), metres: distanceMetres(boat, place) };
  if (now - boat.at > FRESH_MS) return { ...leg, eta: 'old_fix' };
  if (boat.speedMs === null) return { ...leg, eta: 'no_speed' };
  const knots = boat.speedMs * KNOTS_PER_MS;
  if (knots < UNDER_WAY_KNOTS) return { ...leg, eta: 'stopped' };
  return { ...leg, eta: { knots, inMs: (leg.metres / boat.speedMs) * 1000 } };
}
