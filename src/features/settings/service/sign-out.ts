import { forgetThisPhone } from '@/features/inbox';
import { auth } from '@/shared/supabase/client';

/** Refused while an SOS is open, and then the phone keeps its pushes. */
export async function signOut(): Promise<void> {
  await auth.checkMayLeave();
  await forgetThisPhone();
  await auth.signOut();
}
