import { auth } from '@/shared/supabase/client';

export async function signOut(): Promise<void> {
  await auth.signOut();
}
