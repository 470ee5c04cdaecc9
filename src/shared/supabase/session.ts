import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Keychain } from '@/shared/device/keychain';
import { warn } from '@/shared/warn';

import type { Connection } from './connection';
import { refreshSignIn } from './refresh';
import { ServerError, unreachable } from './server-error';
import { type Account, readSignIn, type SignIn, writeSignIn } from './stored-sign-in';

/** `lapsed`: the auth service ended the sign-in. The account, its queue and its SOS button stay. */
export type SessionState =
  | { status: 'restoring' | 'signed_out'; account: null }
  | { status: 'signed_in' | 'lapsed'; account: Account };

export interface Session {
  state: StoreApi<SessionState>;
  /** Reads the keychain, and keeps trying if it cannot. Never rejects and never uses the network. */
  restore(): Promise<void>;
  /** Says who was last signed in, for a keychain that cannot be read or has lost the sign-in. */
  presume(account: Account | null): void;
  /** A live token, of `accountId` if one is given. `rejected` is one that the server just turned down. */
  accessToken(wanted?: { accountId?: string; rejected?: string }): Promise<string>;
  /** Lets a new refresh start beside one that may hang. That one runs on, since the link may only be slow. */
  overtakeRefresh(): void;
  /** Replaces the sign-in, and returns the one before. */
  replace(next: SignIn | null): Promise<SignIn | null>;
}

const EXPIRY_MARGIN_MS = 30_000;
const KEYCHAIN_RETRY_MS = 2000;

function lapsed(account: Account): SignIn {
  return { account, refreshToken: null, access: null };
}

export function createSession(connection: Connection, keychain: Keychain): Session {
  const { clock } = connection;
  const state = createStore<SessionState>(() => ({ status: 'restoring', account: null }));
  /** Undefined until the keychain has been read. */
  let signIn: SignIn | null | undefined;
  let stored: typeof signIn;
  let reading: Promise<void> | undefined;
  let writing = Promise.resolve();
  let callOffRetry: (() => void) | undefined;
  let refresh: Promise<void> | undefined;
  /** Ends the refreshes of the sign-in that is held. */
  let refreshes = new AbortController();

  function hold(next: SignIn | null): void {
    signIn = next;
    refresh = undefined;
    refreshes.abort();
    refreshes = new AbortController();
    const shown: SessionState = next
      ? { status: next.refreshToken ? 'signed_in' : 'lapsed', account: next.account }
      : { status: 'signed_out', account: null };
    if (JSON.stringify(shown) !== JSON.stringify(state.getState())) state.setState(shown, true);
  }

  function retryLater(action: () => Promise<void>): (cause: unknown) => void {
    return (cause) => {
      warn('The keychain is unavailable')(cause);
      callOffRetry?.();
      callOffRetry = clock.after(KEYCHAIN_RETRY_MS, () => void action());
    };
  }

  async function restore(): Promise<void> {
    if (signIn !== undefined) return;
    reading ??= readSignIn(keychain)
      .then((found) => {
        if (signIn === undefined) hold((stored = found));
      }, retryLater(restore))
      .finally(() => (reading = undefined));
    await reading;
  }

  function save(): Promise<void> {
    writing = writing
      .then(async () => {
        const latest = signIn ?? null;
        await writeSignIn(keychain, latest);
        stored = latest;
      })
      .catch(retryLater(save));
    return writing;
  }

  async function replace(next: SignIn | null): Promise<SignIn | null> {
    const before = signIn ?? null;
    hold(next);
    await save();
    return before;
  }

  async function renew(old: SignIn, ownToken: string, signal: AbortSignal): Promise<void> {
    // Another tab of the console may have moved on, and a token two generations old ends the sign-in.
    const shared =
      stored === old ? await readSignIn(keychain).catch(warn('The keychain is unavailable')) : null;
    const token = (shared?.account.id === old.account.id && shared.refreshToken) || ownToken;
    const next = await refreshSignIn(connection, token, signal).catch((error: unknown) => {
      if (signIn === old) throw error;
    });
    if (signIn === old) await replace(next ?? lapsed(old.account));
  }

  function liveSignIn(accountId: string | undefined): { held: SignIn; refreshToken: string } {
    if (signIn === undefined) throw unreachable();
    if (!signIn?.refreshToken || (accountId && accountId !== signIn.account.id)) {
      throw new ServerError('signed_out');
    }
    return { held: signIn, refreshToken: signIn.refreshToken };
  }

  return {
    state,
    restore,
    replace,
    overtakeRefresh: () => void (refresh = undefined),

    presume(account) {
      if (signIn === null && account) hold(lapsed(account));
      if (signIn !== undefined) return;
      state.setState(account ? { status: 'signed_in', account } : { status: 'signed_out', account }, true);
    },

    async accessToken({ accountId, rejected } = {}) {
      await restore();
      const { held, refreshToken } = liveSignIn(accountId);
      const { access } = held;
      if (access && access.token !== rejected && access.expiresAt - EXPIRY_MARGIN_MS > clock.now()) {
        return access.token;
      }
      if (!refresh) {
        const own = renew(held, refreshToken, refreshes.signal).finally(() => {
          if (refresh === own) refresh = undefined;
        });
        refresh = own;
      }
      await refresh;
      const renewed = liveSignIn(held.account.id).held.access;
      if (!renewed) throw unreachable();
      return renewed.token;
    },
  };
}
