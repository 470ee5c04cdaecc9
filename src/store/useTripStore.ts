import { tripIntervalSchema } from '@domain/profile';
import { z } from 'zod';
import { create } from 'zustand';

import { deviceFixSchema } from '@/shared/device/fix';

export const tripFixSchema = deviceFixSchema.extend({ seq: z.int(), batteryPct: z.number().nullable() });
export type TripFix = z.infer<typeof tripFixSchema>;

/** A trip that this phone records. Its times are by the phone's clock. */
export const ownTripSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  contactIds: z.array(z.string()),
  intervalS: tripIntervalSchema,
  aboard: z.number().nullable(),
  startedAt: z.number(),
  returnAt: z.number().nullable(),
  endedAt: z.number().nullable().default(null),
  revision: z.int().default(1),
  lastFix: tripFixSchema.nullable().default(null),
  distanceM: z.number().default(0),
  /** The fix up to which the distance is counted. */
  countedTo: deviceFixSchema.nullable().default(null),
  /** What the server last confirmed. Null until it has the start. */
  receipt: z
    .object({ revision: z.int(), contacts: z.int(), fixSentAt: z.number().nullable() })
    .nullable()
    .default(null),
});
export type OwnTrip = z.infer<typeof ownTripSchema>;

/** Whether the server has the trip's start, its present return time and its end, if it has one. */
export function isConfirmed({ receipt, revision }: OwnTrip): boolean {
  return receipt?.revision === revision;
}

/** The signed-in account's latest trip on this phone. Only the trip service writes here. */
export interface TripState {
  /** False until the phone's storage has been read. */
  loaded: boolean;
  /** While it is under way. */
  trip: OwnTrip | null;
  /** Once it is over. */
  ended: OwnTrip | null;
  /** The system would not start the location updates. */
  locationRefused: boolean;
  /** The last fix could not be stored. */
  diskRefused: boolean;
}

export const NO_TRIP: TripState = {
  loaded: false,
  trip: null,
  ended: null,
  locationRefused: false,
  diskRefused: false,
};

export const useTripStore = create<TripState>(() => NO_TRIP);
