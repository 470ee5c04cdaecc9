import type { LatLon } from '@domain/geo';

import { sql } from '../stack';
import type { Stop } from '../stack/timers';
import { startSimulatedBoat } from './boat';
import type { Cast } from './cast';
import { OFF_VIGO } from './waters';

const THREE_MILES_IN_DEGREES = 3 / 60;

/** The browser reports wherever the developer is, so the vessel keeps 3 NM from the latest alert. */
async function getPositionNearLatestAlert(vesselId: string): Promise<LatLon> {
  const [{ lat, lon } = OFF_VIGO] = await sql<LatLon>(
    `select lat, lon from public.alerts where lat is not null and user_id <> $1 order by received_at desc limit 1`,
    [vesselId],
  );
  return { lat: lat + (lat > 0 ? -1 : 1) * THREE_MILES_IN_DEGREES, lon };
}

/** Keeps the demo vessel under way with a fresh fix, so that an SOS finds it. */
export async function startNearbyVessel({ vessel }: Cast): Promise<Stop> {
  const getPosition = (): Promise<LatLon> => getPositionNearLatestAlert(vessel.id);
  return startSimulatedBoat(vessel, { aboard: 4, initialTrack: [await getPosition()], getPosition });
}
