import type { UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';

import { savedValues } from '@/shared/database';
import { useLogbookReading } from '@/shared/logbook';

import { useWaypointChange } from './useWaypointChange';

const KEY = 'destination';

/** The waypoint being navigated to. It outlasts a restart. */
export function useDestinationId(): string | null | undefined {
  return useLogbookReading('waypoints', KEY, (accountId) => savedValues.read(accountId, KEY, z.string()))
    .data;
}

export function useDestinationChange(): UseMutationResult<void, Error, string | null> {
  return useWaypointChange((accountId, id: string | null) => savedValues.write(accountId, KEY, id));
}
