import type { PushToken } from '@domain/push';
import { z } from 'zod';

import { notifications } from '@/shared/device/notifications';
import { server } from '@/shared/supabase/client';
import { warn } from '@/shared/warn';

const SIGN_OUT_WAIT_MS = 5000;

let offered: string | null = null;

/** The token moves to the signed-in account, whoever had it before. */
export function registerPushToken(token: PushToken): Promise<object> {
  offered = token.token;
  return server.post('push-token', token, z.object({}));
}

/** Call just before signing out, so that the account's pushes stop coming here. It never rejects. */
export async function forgetThisPhone(): Promise<void> {
  if (offered) {
    await server
      .rpc('forget_push_token', { token: offered }, z.unknown(), { timeoutMs: SIGN_OUT_WAIT_MS })
      .catch(warn('Could not remove the push token from the server'));
  }
  offered = null;
  // Giving the token up covers a server that was out of reach.
  notifications.forget().catch(warn('Could not give up the push token'));
}
