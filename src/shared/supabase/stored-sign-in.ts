import { z } from 'zod';

import type { Keychain } from '@/shared/device/keychain';
import { parseJson } from '@/shared/parse-json';

export const accountSchema = z.object({ id: z.string(), email: z.string() });
export type Account = z.infer<typeof accountSchema>;

export interface SignIn {
  account: Account;
  /** Null once the auth service has rejected it. */
  refreshToken: string | null;
  access: { token: string; expiresAt: number } | null;
}

// Two entries, because some iOS releases refuse a value of over 2,048 bytes.
const SIGN_IN_KEY = 'vigiamar.sign-in';
const ACCESS_KEY = 'vigiamar.access';

const signInEntry = z.object({ account: accountSchema, refreshToken: z.string().nullable() });
const accessEntry = z.object({ accountId: z.string(), token: z.string(), expiresAt: z.number() });

export async function readSignIn(keychain: Keychain): Promise<SignIn | null> {
  const signIn = parseJson(await keychain.read(SIGN_IN_KEY), signInEntry);
  if (!signIn) return null;
  const access = parseJson(await keychain.read(ACCESS_KEY), accessEntry);
  // The app may have died between the two writes.
  return {
    ...signIn,
    access: signIn.refreshToken && access?.accountId === signIn.account.id ? access : null,
  };
}

export async function writeSignIn(keychain: Keychain, signIn: SignIn | null): Promise<void> {
  if (signIn) await keychain.write(SIGN_IN_KEY, JSON.stringify(signInEntry.parse(signIn)));
  else await keychain.remove(SIGN_IN_KEY);

  if (signIn?.access) {
    await keychain.write(ACCESS_KEY, JSON.stringify({ ...signIn.access, accountId: signIn.account.id }));
  } else await keychain.remove(ACCESS_KEY);
}
