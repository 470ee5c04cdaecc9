import { type ContactList, contactListSchema } from '@domain/contacts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccountId } from '@/shared/hooks/useAccountId';
import { replaceAnswer, type SavedQuery, useSavedQuery } from '@/shared/hooks/useSavedQuery';
import { POLL_MS } from '@/shared/query';

import { endLink, inviteContact, listContacts } from '../service/contacts';

const NAME = 'contacts';

type ContactChange = UseMutationResult<ContactList, Error, string>;

export function useContacts({ poll = false } = {}): SavedQuery<ContactList> {
  return useSavedQuery({
    name: NAME,
    schema: contactListSchema,
    ask: listContacts,
    refetchInterval: poll && POLL_MS,
  });
}

// These are never queued: someone who revokes a contact must know that access has really ended.
function useContactChange(change: (subject: string) => Promise<ContactList>): ContactChange {
  const accountId = useAccountId();
  return useMutation({ mutationFn: change, onSuccess: (list) => replaceAnswer(NAME, accountId, list) });
}

export function useInvite(): ContactChange {
  return useContactChange(inviteContact);
}

export function useEndLink(): ContactChange {
  return useContactChange(endLink);
}
