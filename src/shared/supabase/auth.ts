import type { Session as AuthSession } from '@supabase/supabase-js';

import { warn } from '@/shared/warn';

import { type AuthClient, toSignIn, withAuthService } from './auth-service';
import type { Connection } from './connection';
import { ServerError } from './server-error';
import type { Session } from './session';

/** Each call takes at most 15 s and rejects with a ServerError, whose code is the auth service's. */
export interface Auth {
  /** Mails a code for `verifyCode`. */
  signUp(email: string, password: string, metadata: Record<string, string>): Promise<void>;
  resendSignUpCode(email: string): Promise<void>;
  /** Mails a code for `verifyCode`, to an account that exists. */
  sendSignInCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  signInWithPassword(email: string, password: string): Promise<void>;
  sendResetCode(email: string): Promise<void>;
  /** Sets the password and signs in. If the password is refused, the same code can be used again. */
  resetPassword(email: string, code: string, password: string): Promise<void>;
  /** Signs this device out, also with no signal. Other devices stay signed in. */
  signOut(): Promise<void>;
  /** Rejects while the account may not leave this phone, by sign-out, deletion or another's sign-in. */
  checkMayLeave(): Promise<void>;
  addLeaveCheck(check: () => Promise<void>): void;
}

export function createAuth(connection: Connection, session: Session): Auth {
  const leaveChecks: (() => Promise<void>)[] = [];
  /** A reset code works once, so what it opened is kept until a password is accepted. */
  let recovery: { proof: string; opened: AuthSession } | undefined;

  async function checkMayLeave(): Promise<void> {
    for (const check of leaveChecks) await check();
  }

  async function ask(request: (auth: AuthClient) => Promise<unknown>): Promise<void> {
    await withAuthService(connection, request);
  }

  async function adopt(opened: AuthSession | null): Promise<void> {
    const signIn = toSignIn(opened, connection.clock.now());
    const { account } = session.state.getState();
    if (account && account.id !== signIn.account.id) await checkMayLeave();
    await session.replace(signIn);
  }

  async function enter(
    request: (auth: AuthClient) => Promise<{ data: { session: AuthSession | null } }>,
  ): Promise<void> {
    await adopt((await withAuthService(connection, request)).data.session);
  }

  return {
    checkMayLeave,
    addLeaveCheck: (check) => void leaveChecks.push(check),

    async signUp(email, password, metadata) {
      const { data } = await withAuthService(connection, (auth) =>
        auth.signUp({ email, password, options: { data: metadata } }),
      );
      // For an address that is taken, the service answers with a blank user and mails nothing.
      if (data.user?.identities?.length === 0) throw new ServerError('refused', 'user_already_exists');
      if (data.session) await adopt(data.session);
    },
    resendSignUpCode: (email) => ask((auth) => auth.resend({ type: 'signup', email })),
    sendSignInCode: (email) =>
      ask((auth) => auth.signInWithOtp({ email, options: { shouldCreateUser: false } })),
    verifyCode: (email, code) => enter((auth) => auth.verifyOtp({ type: 'email', email, token: code })),
    signInWithPassword: (email, password) => enter((auth) => auth.signInWithPassword({ email, password })),
    sendResetCode: (email) => ask((auth) => auth.resetPasswordForEmail(email)),

    resetPassword: (email, code, password) =>
      enter(async (auth) => {
        const proof = `${email} ${code}`;
        auth.onAuthStateChange((_event, opened) => {
          if (opened) recovery = { proof, opened };
        });
        if (recovery?.proof === proof) await auth.setSession(recovery.opened);
        else await auth.verifyOtp({ type: 'recovery', email, token: code });
        await auth.updateUser({ password });
        const answer = await auth.getSession();
        recovery = undefined;
        return answer;
      }),

    async signOut() {
      await checkMayLeave();
      const old = await session.replace(null);
      const refreshToken = old?.refreshToken;
      if (!refreshToken) return;
      void ask(async (auth) => {
        await auth.refreshSession({ refresh_token: refreshToken });
        // The default scope would let a tablet ashore sign out the phone at sea.
        await auth.signOut({ scope: 'local' });
      }).catch(warn('The auth service was not told of the sign-out'));
    },
  };
}
