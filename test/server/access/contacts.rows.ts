import { rpc, uniqueEmail } from '../../../dev/stack';
import { SIGNED_IN } from './cast';

export const tables = {
  contact_links: [
    { row: ({ links }) => ({ id: links.active }), readBy: ['owner', 'active'] },
    { row: ({ links }) => ({ id: links.pending }), readBy: ['owner'] },
    { row: ({ links }) => ({ id: links.revoked }), readBy: [] },
  ],
};

export const rpcs = {
  list_contacts: [
    { allowed: ['active'], shows: ({ owner }) => owner.email },
    { allowed: ['owner'], shows: ({ pending }) => pending.email },
  ],
  invite_contact: { args: () => ({ email: uniqueEmail() }), allowed: SIGNED_IN },
  end_contact_link: {
    async args({ owner, active }) {
      const { contacts } = await rpc(owner, 'invite_contact', { email: active.email });
      return { link_id: contacts.find(({ email }) => email === active.email).link_id };
    },
    allowed: ['owner', 'active'],
  },
};
