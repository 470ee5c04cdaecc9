import { type ContactList, contactListSchema } from '@domain/contacts';

import { server } from '@/shared/supabase/client';
import type { CallOptions } from '@/shared/supabase/server';

export function listContacts(call: CallOptions): Promise<ContactList> {
  return server.rpc('list_contacts', {}, contactListSchema, call);
}

export function inviteContact(email: string): Promise<ContactList> {
  return server.rpc('invite_contact', { email }, contactListSchema);
}

/** Revokes a contact, or leaves a mariner. */
export function endLink(linkId: string): Promise<ContactList> {
  return server.rpc('end_contact_link', { link_id: linkId }, contactListSchema);
}
