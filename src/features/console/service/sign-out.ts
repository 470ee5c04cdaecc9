import { auth } from '@/shared/supabase/client';

export function signOut(): Promise<void> {
  return auth.signOut();
}
