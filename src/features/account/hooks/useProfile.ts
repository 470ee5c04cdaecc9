import { type Profile, profileSchema } from '@domain/profile';

import { type SavedQuery, useSavedQuery } from '@/shared/hooks/useSavedQuery';

import { loadProfile } from '../service/profile-queue';

export const PROFILE_QUERY = 'profile';

/** The phone's view of the profile, which opens offline. The console uses `useServerProfile`. */
export function useProfile(): SavedQuery<Profile> {
  return useSavedQuery({ name: PROFILE_QUERY, schema: profileSchema, ask: loadProfile, staleTime: 30_000 });
}
