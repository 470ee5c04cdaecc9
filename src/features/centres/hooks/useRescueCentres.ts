import { useQuery } from '@tanstack/react-query';

import { centresInForce } from '@domain/centres/bundled';
import { EMPTY_DIRECTORY, type RescueCentre } from '@domain/rescue-centre';

import { keptDirectory, refreshDirectory } from '../service/directory';

const REFRESH_MS = 15 * 60_000;

/** The directory as last heard from the server, or else the bundled one. Kept fresh while mounted. */
export function useRescueCentres(): RescueCentre[] {
  const { data } = useQuery({
    queryKey: ['rescue-centres'],
    queryFn: ({ client, queryKey }) => refreshDirectory(client.getQueryData(queryKey) ?? EMPTY_DIRECTORY),
    initialData: keptDirectory,
    initialDataUpdatedAt: 0,
    staleTime: REFRESH_MS,
    refetchInterval: REFRESH_MS,
  });
  return centresInForce(data);
}
