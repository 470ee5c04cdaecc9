import { type Profile, type ProfileChanges, profileSchema } from '@domain/profile';

import { server } from '@/shared/supabase/client';
import type { CallOptions } from '@/shared/supabase/server';

/** Loading the profile also activates any invitations to its address. */
export function fetchProfile(call?: CallOptions): Promise<Profile> {
  return server.rpc('load_profile', {}, profileSchema, call);
}

export function sendProfileChanges(changes: ProfileChanges, call?: CallOptions): Promise<Profile> {
  return server.rpc('update_profile', { changes }, profileSchema, call);
}

export function sendDisclaimerAcceptance(call?: CallOptions): Promise<Profile> {
  return server.rpc('accept_disclaimer', {}, profileSchema, call);
}
