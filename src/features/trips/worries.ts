import type { LocationAccess } from '@/shared/device/location-types';
import { isConfirmed, type OwnTrip, type TripState } from '@/store/useTripStore';

import { getLocationProblem } from './location-problem';

/** The gravest first. */
const WORRIES = ['disk', 'location', 'due', 'noFix', 'unwatched', 'returnUnsent'] as const;
export type Worry = (typeof WORRIES)[number];

const RECEIVER_GRACE_MS = 90_000;

type Phone = Pick<TripState, 'diskRefused' | 'locationRefused'> & { access: LocationAccess | null };

/** What the mariner should put right, or know, about a trip under way. */
export function worriesAbout(trip: OwnTrip, phone: Phone, now: number): Worry[] {
  const holds: Record<Worry, boolean> = {
    disk: phone.diskRefused,
    location: phone.locationRefused || (phone.access !== null && getLocationProblem(phone.access) !== null),
    due: trip.returnAt !== null && now >= trip.returnAt,
    noFix: now - (trip.lastFix?.at ?? trip.startedAt) > trip.intervalS * 1500 + RECEIVER_GRACE_MS,
    unwatched: trip.receipt?.contacts === 0,
    returnUnsent: trip.receipt !== null && !isConfirmed(trip),
  };
  return WORRIES.filter((worry) => holds[worry]);
}
