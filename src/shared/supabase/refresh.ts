import { toSignIn, withAuthService } from './auth-service';
import { type Connection, LONGEST_TIMEOUT_MS } from './connection';
import { isRefusal, ServerError } from './server-error';
import type { SignIn } from './stored-sign-in';

/** The auth service's words for a refresh token that will never work again. */
const FINAL_REJECTIONS = [
  'refresh_token_not_found',
  'refresh_token_already_used',
  'session_not_found',
  'session_expired',
  'user_not_found',
  'user_banned',
  'validation_failed',
];

/** The next sign-in, or null if the auth service has ended this one. Rejects when that is not known. */
export function refreshSignIn(
  connection: Connection,
  token: string,
  signal: AbortSignal,
): Promise<SignIn | null> {
  const ask = (): Promise<SignIn> =>
    withAuthService(
      connection,
      async (auth) =>
        toSignIn((await auth.refreshSession({ refresh_token: token })).data.session, connection.clock.now()),
      { timeoutMs: LONGEST_TIMEOUT_MS, signal },
    );

  return ask()
    .catch((error: unknown) => {
      // The loser of two refreshes that arrive together is told this too, of a token that still works.
      if (isRefusal(error) && error.code === 'refresh_token_already_used') return ask();
      throw error;
    })
    .catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      if (!FINAL_REJECTIONS.includes(error.code)) throw new ServerError('unreachable', 'server_trouble');
      return null;
    });
}
