import { useEntitlement } from '@/features/account';
import { useLogbookReading } from '@/shared/logbook';

import { waypointBook } from '../service';
import type { KeptWaypoint } from '../service/waypoint-book';

interface Waypoints {
  /** Undefined until SQLite has answered. */
  waypoints: KeptWaypoint[] | undefined;
  error: Error | null;
  /** Whether the plan has no room for another. */
  full: boolean;
}

/** The newest waypoints that the plan shows. Only an unlimited plan has enough to need a `count`. */
export function useWaypoints(count = Infinity): Waypoints {
  const { limits, known } = useEntitlement();
  const limit = known ? limits.waypoints : null;
  const wanted = limit ?? count;
  const { data, error, isPlaceholderData } = useLogbookReading('waypoints', wanted, (accountId) =>
    waypointBook.newest(accountId, wanted),
  );
  const taken = isPlaceholderData ? 0 : (data?.filter(({ unsent }) => !unsent?.refusal).length ?? 0);
  return { waypoints: data, error, full: limit !== null && taken >= limit };
}
