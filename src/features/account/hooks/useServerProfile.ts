import type { Profile } from '@domain/profile';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchProfile } from '../service/profile';

/** The profile with no copy in SQLite, which only one browser tab can open. */
export function useServerProfile(): UseQueryResult<Profile> {
  return useQuery({ queryKey: ['server-profile'], queryFn: ({ signal }) => fetchProfile({ signal }) });
}
