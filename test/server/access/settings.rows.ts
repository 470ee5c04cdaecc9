import { SIGNED_IN } from './cast';

export const rpcs = {
  sea_credits: { allowed: SIGNED_IN },
  // It takes no account but the caller's own, and the owner's SOS is open.
  delete_account: { allowed: SIGNED_IN.filter((who) => who !== 'owner') },
};
