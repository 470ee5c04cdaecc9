import { z } from 'zod';

import { latLonSchema } from '@domain/geo';

export const deviceFixSchema = latLonSchema.extend({
  accuracyM: z.number().nullable(),
  speedMs: z.number().nullable(),
  courseDeg: z.number().nullable(),
  /** When it was measured, on the phone's clock. A `Date` holds nothing later than the maximum. */
  at: z.number().min(0).max(8.64e15),
});
export type DeviceFix = z.infer<typeof deviceFixSchema>;

/** What expo-location and the browser both report. */
interface Reading {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    speed: number | null;
    heading: number | null;
  };
}

/** About 20 knots: how fast a held fix is taken to go out of date. */
const AGEING_METRES_PER_SECOND = 10;

/** iOS gives −1 for a figure that it does not have, and browsers NaN. */
function known(figure: number | null): number | null {
  return figure !== null && Number.isFinite(figure) && figure >= 0 ? figure : null;
}

/** Null for a reading that is no position, as is the 0° 0° of a receiver without a fix. */
export function toFix({ coords, timestamp }: Reading): DeviceFix | null {
  if (coords.latitude === 0 && coords.longitude === 0) return null;
  const { data } = deviceFixSchema.safeParse({
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: known(coords.accuracy),
    speedMs: known(coords.speed),
    courseDeg: known(coords.heading),
    at: Math.round(timestamp),
  });
  return data ?? null;
}

/** The newer fix, unless it is so rough (a cell tower's guess) that the older one is still the closer. */
export function betterFix(held: DeviceFix | null, offered: DeviceFix | null, now: number): DeviceFix | null {
  if (!held || !offered) return held ?? offered;
  const [older, newer] = held.at <= offered.at ? [held, offered] : [offered, held];
  // A fix dated well ahead was taken before the clock was set back, so it is really the older.
  if (newer.at > now + 60_000 && older.at <= now + 60_000) return older;
  const moved = ((newer.at - older.at) / 1000) * AGEING_METRES_PER_SECOND;
  return (newer.accuracyM ?? 0) <= (older.accuracyM ?? Infinity) + moved ? newer : older;
}
