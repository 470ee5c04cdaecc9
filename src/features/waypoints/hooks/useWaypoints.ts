import { useEntitlement } from '@/features/account';
import { useLogbookReading } from '@/shared/logbook';

import { waypointBook } from '../service';
import type { KeptWaypoint } from '../service/waypoint-book';

interface Waypoints {
  /** Undefined until SQLite has answered. */
  waypoints: KeptWaypoint[] | undefined;
  error: Error | null;
  /** Whether the plan has no room for another. Undefined until that is known. */
  full: boolean | undefined;
}

/** The newest waypoints that the plan shows. Only an unlimited plan has enough to need a `count`. */
export function useWaypoints(count = Infinity): Waypoints {
  const { limits, known } = useEntitlement();
  const limit = known ? limits.waypoints : null;
  const wanted = limit ?? count;
  const { data, error, isPlaceholderData } = useLogbookReading(
    'waypoints',
    wanted,
    (accountId) => waypointBook.newest(accountId, wanted),
    // Every change to them is announced.
    { staleTime: Infinity },
  );
  const counted = known && !isPlaceholderData ? data?.filter(({ unsent }) => !unsent?.refusal) : undefined;
  return { waypoints: data, error, full: counted && counted.length >= (limit ?? Infinity) };
}
