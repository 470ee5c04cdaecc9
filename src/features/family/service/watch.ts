import { extendTrack, type Track, trackPageSchema, type WatchList, watchListSchema } from '@domain/watch';

import { server } from '@/shared/supabase/client';
import type { CallOptions } from '@/shared/supabase/server';
import { isRefusal } from '@/shared/supabase/server-error';

export function fetchWatchList(call: CallOptions): Promise<WatchList> {
  return server.rpc('watched_mariners', {}, watchListSchema, call);
}

/** Adds the next page to what is known. Null if the trip is not, or no longer, shared with this account. */
export async function fetchTrack(
  tripId: string,
  known: Track | null | undefined,
  call: CallOptions,
): Promise<Track | null> {
  try {
    const args = { trip_id: tripId, after: known?.cursor ?? 0 };
    return extendTrack(known, await server.rpc('watch_trip', args, trackPageSchema, call));
  } catch (error) {
    if (isRefusal(error)) return null;
    throw error;
  }
}
