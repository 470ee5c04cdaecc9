import type { LatLon } from '@domain/geo';

import { BACKDATED_INTERVAL_S } from '../phone/backdated-trip';
import type { Stop } from '../stack/timers';
import { startSimulatedBoat } from './boat';
import type { Cast } from './cast';
import { OFF_VIGO } from './waters';

const LAP_DURATION_MS = 4 * 3_600_000;
const INITIAL_TRACK_DURATION_MS = 2 * 3_600_000;

/** The position at `time` on a figure-of-eight course, sailed at about 5 knots. */
function getPositionAt(time: number): LatLon {
  const angle = (2 * Math.PI * time) / LAP_DURATION_MS;
  return { lat: OFF_VIGO.lat + 0.06 * Math.sin(angle), lon: OFF_VIGO.lon + 0.035 * Math.sin(2 * angle) };
}

/** Starts the trip that the demo's Family tab shows. */
export function startDaySailor({ sailor }: Cast): Promise<Stop> {
  const now = Date.now();
  const initialTrack: LatLon[] = [];
  for (let time = now - INITIAL_TRACK_DURATION_MS; time <= now; time += BACKDATED_INTERVAL_S * 1000) {
    initialTrack.push(getPositionAt(time));
  }
  return startSimulatedBoat(sailor, {
    aboard: 2,
    initialTrack,
    getPosition: () => getPositionAt(Date.now()),
  });
}
