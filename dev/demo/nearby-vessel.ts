import type { LatLon } from '@domain/geo';

import { sql } from '../stack';
import { repeat, type Stop } from '../stack/timers';
import type { Cast } from './cast';
import { OFF_VIGO } from './waters';

const REPORT_EVERY_S = 15;
const THREE_MILES_IN_DEGREES = 3 / 60;

/** The browser reports wherever the developer is, so the vessel keeps 3 NM from the latest alert. */
async function station(vesselId: string): Promise<LatLon> {
  const [{ lat, lon } = OFF_VIGO] = await sql<LatLon>(
    `select lat, lon from public.alerts where lat is not null and user_id <> $1 order by received_at desc limit 1`,
    [vesselId],
  );
  return { lat: lat + (lat > 0 ? -1 : 1) * THREE_MILES_IN_DEGREES, lon };
}

/** Keeps the demo vessel under way with a fresh fix, so that an SOS finds it. */
export function sailNearbyVessel({ vessel }: Cast): Promise<Stop> {
  return repeat(REPORT_EVERY_S * 1000, async () => {
    const { lat, lon } = await station(vessel.id);
    await sql(
      `insert into public.trips (user_id, interval_s, aboard) select $1, $2, 4
       where not exists (select from public.trips where user_id = $1 and state <> 'ended')`,
      [vessel.id, REPORT_EVERY_S],
    );
    await sql(
      `update public.trips set state = 'active', last_fix_at = now(), last_lat = $2, last_lon = $3
       where user_id = $1 and state <> 'ended'`,
      [vessel.id, lat, lon],
    );
  });
}
