import type { Language } from '@domain/language';
import type { SignUpMetadata } from '@domain/profile';
import type { z } from 'zod';

import { deviceTimeZone } from '@/shared/device/locale';
import { auth } from '@/shared/supabase/client';
import { isRefusal } from '@/shared/supabase/server-error';

import type { signInForm, signUpForm } from './forms';

const CODE_SENDERS = {
  sign_up: auth.resendSignUpCode,
  sign_in: auth.sendSignInCode,
  reset: auth.sendResetCode,
};
export type CodePurpose = keyof typeof CODE_SENDERS;

export const { verifyCode, resetPassword } = auth;

export function sendCode(email: string, purpose: CodePurpose): Promise<void> {
  return CODE_SENDERS[purpose](email);
}

export function signUp(
  { name, email, password }: z.infer<typeof signUpForm>,
  language: Language,
): Promise<void> {
  const metadata: SignUpMetadata = { display_name: name, language, time_zone: deviceTimeZone() };
  return auth.signUp(email, password, metadata);
}

/** Someone who left before confirming their address is mailed a new code in place of a refusal. */
export async function signIn({
  email,
  password,
}: z.infer<typeof signInForm>): Promise<'signed_in' | 'code_sent'> {
  try {
    await auth.signInWithPassword(email, password);
    return 'signed_in';
  } catch (error) {
    if (!isRefusal(error) || error.code !== 'email_not_confirmed') throw error;
    await sendCode(email, 'sign_up');
    return 'code_sent';
  }
}
