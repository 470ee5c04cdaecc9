import { SIGNED_IN } from './cast';

export const rpcs = {
  sea_credits: { allowed: SIGNED_IN },
  // It takes no account but the caller's own. The owner's SOS is open, and the vessel is at sea.
  delete_account: { allowed: SIGNED_IN.filter((who) => who !== 'owner' && who !== 'vessel') },
};
