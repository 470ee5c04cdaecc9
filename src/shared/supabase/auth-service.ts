import {
  type AuthError,
  createClient,
  isAuthError,
  isAuthSessionMissingError,
  type Session,
  type SupabaseClient,
} from '@supabase/supabase-js';

import { type Connection, type Limits, withinLimits } from './connection';
import { ServerError, unreachable } from './server-error';
import type { SignIn } from './stored-sign-in';

export type AuthClient = SupabaseClient['auth'];

let clientsMade = 0;

/**
 * Runs `work` on a client that is then thrown away. A long-lived one caches a failed refresh for a
 * minute and drops its tokens on a 429, and either would hold up an SOS.
 */
export function withAuthService<T>(
  connection: Connection,
  work: (auth: AuthClient) => Promise<T>,
  limits: Limits = {},
): Promise<T> {
  return withinLimits(connection.clock, limits, async (signal) => {
    let status = 0;
    // The SDK would repeat a refresh for 30 s after a network failure, a 5xx or a login page, but not after a 408.
    const once: typeof fetch = async (url, request) => {
      const response = await connection.fetch(url, { ...request, signal }).catch(() => null);
      status = response?.status ?? 0;
      if (response?.status === 204) return response;
      const body: unknown = status < 500 && (await response?.json().catch(() => null));
      return new Response(JSON.stringify(body || {}), {
        status: body ? status : 408,
        headers: response?.headers,
      });
    };
    clientsMade += 1;
    const { auth } = createClient(connection.url, connection.key, {
      global: { fetch: once },
      auth: {
        storageKey: `vigiamar-${clientsMade}`,
        persistSession: false,
        autoRefreshToken: false,
        detectSessionInUrl: false,
        throwOnError: true,
      },
    });
    try {
      return await work(auth);
    } catch (error) {
      throw isAuthError(error) ? explain(error, status) : error;
    } finally {
      await auth.dispose();
    }
  });
}

/** Only the auth service names a cause. The SDK also says "session missing" of a stranger's 200. */
function explain(error: AuthError, status: number): ServerError {
  const code = isAuthSessionMissingError(error) ? 'session_not_found' : error.code;
  return code && status >= 400 ? new ServerError('refused', code) : unreachable(status);
}

export function toSignIn(session: Session | null, now: number): SignIn {
  if (!session?.user.email) throw unreachable();
  return {
    account: { id: session.user.id, email: session.user.email },
    refreshToken: session.refresh_token,
    // Counted from now, since the token's own date is on a clock that the phone may not agree with.
    access: { token: session.access_token, expiresAt: now + session.expires_in * 1000 },
  };
}
