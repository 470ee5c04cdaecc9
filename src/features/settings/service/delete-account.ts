import { z } from 'zod';

import { clearSavedSea } from '@/features/sea';
import { removeBaseTiles } from '@/shared/chart';
import { database } from '@/shared/database';
import { removeSharedFiles } from '@/shared/device/sharing';
import { auth, server } from '@/shared/supabase/client';
import { LONGEST_TIMEOUT_MS } from '@/shared/supabase/connection';
import { isRefusal } from '@/shared/supabase/server-error';

import { signOut } from './sign-out';

export function isAccountGone(error: unknown): boolean {
  return isRefusal(error) && error.code === 'account_gone';
}

async function eraseRowsAndFiles(accountId: string): Promise<void> {
  // Tiles have no account_id, but their coordinates reveal which areas the user viewed.
  await clearSavedSea();
  removeBaseTiles();
  removeSharedFiles();
  await database.eraseAccount(accountId);
}

/** The data goes before the sign-in, so that a failure half-way is taken up again at the next launch. */
export async function eraseFromPhone(accountId: string): Promise<void> {
  await auth.checkMayLeave();
  await eraseRowsAndFiles(accountId);
  await signOut();
  // A fix, a tile or a server reply may have been saved during sign-out.
  await eraseRowsAndFiles(accountId);
}

export async function deleteAccount(accountId: string): Promise<void> {
  // Only the phone knows of an SOS that is still in its queue.
  await auth.checkMayLeave();
  await server
    .rpc('delete_account', {}, z.object({ deleted: z.literal(accountId) }), {
      accountId,
      timeoutMs: LONGEST_TIMEOUT_MS,
    })
    .catch((error: unknown) => {
      // An earlier try went through, and its reply was lost.
      if (!isAccountGone(error)) throw error;
    });
  await eraseFromPhone(accountId);
}
