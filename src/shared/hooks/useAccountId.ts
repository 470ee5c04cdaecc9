import { useStore } from 'zustand';

import { session } from '@/shared/supabase/client';

/** Whose data the screens show. Empty while nobody is signed in. */
export function useAccountId(): string {
  return useStore(session.state, ({ account }) => account?.id ?? '');
}
