import { SIGNED_IN } from './cast';

const ownProfile = { allowed: ['owner'], shows: ({ owner }) => owner.email };

export const tables = {
  profiles: { row: ({ owner }) => ({ id: owner.id }), readBy: ['owner'] },
  push_tokens: { row: ({ owner }) => ({ user_id: owner.id }), readBy: [] },
};

export const rpcs = {
  load_profile: ownProfile,
  accept_disclaimer: ownProfile,
  update_profile: { ...ownProfile, args: () => ({ changes: { language: 'pt' } }) },
  register_push_token: {
    args: ({ owner }) => ({ user_id: owner.id, token: 'another-phone', platform: 'ios' }),
    allowed: [],
  },
  forget_push_token: { args: () => ({ token: 'own-phone' }), allowed: SIGNED_IN },
};

export const functions = {
  'POST push-token': { body: () => ({ token: 'own-phone', platform: 'ios' }), allowed: SIGNED_IN },
};
