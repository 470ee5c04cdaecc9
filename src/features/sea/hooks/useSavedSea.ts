import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';

import { clearSavedSea, savedSeaBytes } from '../service/storage';
import { SAVED_SEA } from './useFrame';

interface SavedSea {
  bytes: number | undefined;
  clearing: UseMutationResult<void, Error, void>;
}

export function useSavedSea(): SavedSea {
  const client = useQueryClient();
  const { data } = useQuery({ queryKey: [SAVED_SEA, 'bytes'], queryFn: savedSeaBytes, gcTime: 0 });
  const clearing = useMutation({
    mutationFn: clearSavedSea,
    onSettled: () => void client.invalidateQueries({ queryKey: [SAVED_SEA] }),
  });
  return { bytes: data, clearing };
}
