import { type Profile, type ProfileChanges, profileSchema } from '@domain/profile';
import { z } from 'zod';

import { outbox } from '@/shared/outbox';
import type { CallOptions } from '@/shared/supabase/server';

import { fetchProfile, sendDisclaimerAcceptance, sendProfileChanges } from './profile';

const changeQueue = outbox.register({
  name: 'profile',
  schema: profileSchema.partial(),
  send: ([changes], call) => sendProfileChanges(changes, call),
});

const acceptanceQueue = outbox.register({
  name: 'disclaimer',
  schema: z.object({}),
  send: (_, call) => sendDisclaimerAcceptance(call),
});

export async function queueProfileChanges(accountId: string, changes: ProfileChanges): Promise<void> {
  await changeQueue.add(accountId, [changes]);
}

export async function queueDisclaimerAcceptance(accountId: string): Promise<void> {
  await acceptanceQueue.add(accountId, [{}]);
}

/** The server's profile, with the changes that are still on their way laid over it. */
export async function loadProfile(call: CallOptions & { accountId: string }): Promise<Profile> {
  // The queue is read first: a change that leaves it meanwhile is then in one or the other.
  const waiting = (await changeQueue.list(call.accountId)).filter(({ refusal }) => !refusal);
  return Object.assign(await fetchProfile(call), ...waiting.map(({ payload }) => payload));
}
