import { z } from 'zod';

import { alertFixSchema } from './alert.ts';
import type { LatLon } from './geo.ts';
import { idSchema, instantSchema } from './wire.ts';

export const TRIP_NOTICE_KINDS = [
  'trip_silent',
  'trip_recovered',
  'trip_overdue',
  /** An overdue trip was given a later return time. */
  'trip_extended',
  /** A silent or overdue trip was ended. */
  'trip_ended',
] as const;
export type TripNoticeKind = (typeof TRIP_NOTICE_KINDS)[number];

/** A trip as its chosen contacts see it. Its times, `silent` and `overdue` are by the server's clock. */
const watchedTripSchema = z.object({
  id: idSchema,
  started_at: instantSchema,
  ended_at: instantSchema.nullable(),
  expected_return_at: instantSchema.nullable(),
  interval_s: z.number(),
  aboard: z.number().nullable(),
  fix: alertFixSchema.nullable(),
  battery_pct: z.number().nullable(),
  /** The last fix or the start, whichever is later. A silence counts from here. */
  reported_at: instantSchema,
  silent: z.boolean(),
  overdue: z.boolean(),
});
export type WatchedTrip = z.infer<typeof watchedTripSchema>;

export const voyageSchema = z.object({
  mariner: z.object({
    id: idSchema,
    name: z.string(),
    phone: z.string().nullable(),
    vessel_name: z.string().nullable(),
  }),
  trip: watchedTripSchema,
});
export type Voyage = z.infer<typeof voyageSchema>;

export const watchListSchema = z.object({
  server_time: instantSchema,
  /** `trip` is null both for someone ashore and for a trip that the reader was not chosen for. */
  mariners: z.array(voyageSchema.extend({ trip: watchedTripSchema.nullable() })),
});
export type WatchList = z.infer<typeof watchListSchema>;
export type Watched = WatchList['mariners'][number];

export const trackPageSchema = voyageSchema.extend({
  server_time: instantSchema,
  /** The place in the track, latitude and longitude of each fix that arrived after the cursor asked for. */
  fixes: z.array(z.tuple([z.number(), z.number(), z.number()])),
  cursor: z.number(),
  more: z.boolean(),
});
export type TrackPage = z.infer<typeof trackPageSchema>;

export interface Track extends Omit<TrackPage, 'fixes'> {
  /** In the order sailed. */
  points: readonly (LatLon & { seq: number })[];
}

/** Late uploads fall into place. With no new fix the points stay the same array, so that nothing is redrawn. */
export function extendTrack(known: Track | null | undefined, { fixes, ...latest }: TrackPage): Track {
  const points = known?.points ?? [];
  if (fixes.length === 0) return { ...latest, points };
  const arrived = fixes.map(([seq, lat, lon]) => ({ seq, lat, lon }));
  return { ...latest, points: points.concat(arrived).sort((a, b) => a.seq - b.seq) };
}

export function isWorrying({ silent, overdue }: WatchedTrip): boolean {
  return silent || overdue;
}
