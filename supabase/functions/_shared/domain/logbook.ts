import { z } from 'zod';

import { alertSummarySchema, isOpen } from './alert.ts';
import type { PlanLimits } from './entitlement.ts';
import { timelineSchema } from './timeline.ts';
import { type Waypoint, waypointSchema } from './waypoint.ts';
import { idSchema, instantSchema } from './wire.ts';

export const loggedTripSchema = z.object({
  id: idSchema,
  started_at: instantSchema,
  ended_at: instantSchema.nullable(),
  distance_m: z.number(),
  aboard: z.number().nullable(),
  /** How many were recorded. Some may not have reached the server yet. */
  fixes: z.number(),
});
export type LoggedTrip = z.infer<typeof loggedTripSchema>;

export const loggedAlertSchema = alertSummarySchema
  .pick({
    id: true,
    kind: true,
    state: true,
    target_type: true,
    raised_at: true,
    fix: true,
    battery_pct: true,
    note: true,
    ending: true,
  })
  .extend({ timeline: timelineSchema });
export type LoggedAlert = z.infer<typeof loggedAlertSchema>;

/** The reply of `logbook_track`: latitudes and longitudes. */
export const loggedTrackSchema = z.array(z.tuple([z.number(), z.number()]));

export interface Entries {
  trips: LoggedTrip;
  alerts: LoggedAlert;
  waypoints: Waypoint;
}
export type Section = keyof Entries;

/** Where an entry stands in its list: what is still going on comes first, and then the newest. */
export interface Place {
  id: string;
  at: number;
  ongoing: boolean;
}

export const SECTIONS: {
  [Name in Section]: { schema: z.ZodType<Entries[Name]>; placeOf(entry: Entries[Name]): Place };
} = {
  trips: {
    schema: loggedTripSchema,
    placeOf: ({ id, started_at, ended_at }) => ({ id, at: Date.parse(started_at), ongoing: !ended_at }),
  },
  alerts: {
    schema: loggedAlertSchema,
    placeOf: ({ id, raised_at, kind, state }) => ({
      id,
      at: Date.parse(raised_at),
      ongoing: kind !== 'test' && isOpen(state),
    }),
  },
  waypoints: {
    schema: waypointSchema,
    placeOf: ({ id, created_at }) => ({ id, at: Date.parse(created_at), ongoing: false }),
  },
};

/** Each id once, as the last list has it, in the logbook's order. */
export function mergeEntries<Entry>(placeOf: (entry: Entry) => Place, ...lists: Entry[][]): Entry[] {
  const placed = lists.flat().map((entry) => ({ entry, ...placeOf(entry) }));
  return [...new Map(placed.map((one) => [one.id, one])).values()]
    .sort((a, b) => Number(b.ongoing) - Number(a.ongoing) || b.at - a.at || (a.id < b.id ? 1 : -1))
    .map(({ entry }) => entry);
}

/** How far back a plan shows trips, by their end, and alerts. No plan hides what is still going on. */
export function historySince(section: 'trips' | 'alerts', limits: PlanLimits, now: number): number {
  if (section === 'alerts' && !limits.alert_history) return Infinity;
  return now - (limits.history_days ?? Infinity) * 86_400_000;
}

/** The reply of `read_logbook`. */
export interface LogbookReply<Entry> {
  parts: { name: string; digest: string | null; entries: Entry[] }[];
  more: boolean;
}

export function logbookReplySchema<Entry>(entry: z.ZodType<Entry>): z.ZodType<LogbookReply<Entry>> {
  return z.object({
    parts: z.array(z.object({ name: z.string(), digest: z.string().nullable(), entries: z.array(entry) })),
    more: z.boolean(),
  });
}
