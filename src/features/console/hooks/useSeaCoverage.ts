import type { SeaCoverage } from '@domain/sea-coverage';
import { useQuery } from '@tanstack/react-query';

import { fetchSeaCoverage } from '../service/drifts';

/** Undefined until the server has said, and null where it has no data for drifts. */
export function useSeaCoverage(): SeaCoverage | undefined {
  return useQuery({
    queryKey: ['console', 'sea'],
    queryFn: ({ signal }) => fetchSeaCoverage(signal),
    refetchInterval: 60_000,
  }).data;
}
