import { randomUUID } from 'node:crypto';

import type { SupabaseClient } from '@supabase/supabase-js';

import { type Finding, ok, problem } from './finding';

/** Signs in as nobody, with the app's own key. A working service turns that down, and mails nothing. */
export async function checkSignIn(app: SupabaseClient): Promise<Finding> {
  const { error } = await app.auth.signInWithPassword({
    email: 'nobody@example.org',
    password: randomUUID(),
  });
  if (error?.code === 'invalid_credentials') return ok("Sign-in by email is on, and takes the app's key.");
  if (error?.code === 'email_provider_disabled')
    return problem('Turn on the Email provider of Supabase Auth.');
  if (error?.status === 401) return problem("EXPO_PUBLIC_SUPABASE_KEY in .env is not this project's key.");
  return problem(`The auth service failed: ${error?.message}`);
}
