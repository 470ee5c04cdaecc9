import { useRescueCentres } from '@/features/centres';
import { type SavedQuery, useSavedQuery } from '@/shared/hooks/useSavedQuery';

import { directoryCredits, fetchSeaCredits, type SeaCredits, seaCreditsSchema } from '../service/credits';

/** The credits that depend on what the operator has imported. */
export function useCredits(): { sea: SavedQuery<SeaCredits>; directory: string[] } {
  return {
    sea: useSavedQuery({ name: 'sea-credits', schema: seaCreditsSchema, ask: fetchSeaCredits }),
    directory: directoryCredits(useRescueCentres()),
  };
}
