import { createOperator, createPerson, linkContact, rpc } from '../../../dev/stack';
import { northOf, personWithPhone, raise, SPOT, vesselAt } from '../../support/alerts';

export const SIGNED_IN = ['stranger', 'pending', 'active', 'revoked', 'vessel', 'owner', 'operator'];
export const EVERYONE = ['anonymous', ...SIGNED_IN];

/**
 * An owner with an open SOS, and one account in each relation to them. `pending` has a login but has not
 * opened the app. `revoked` is still a contact while `prepare` runs, and loses that afterwards.
 */
export async function assemble(prepare) {
  const [owner, stranger, pending, active, revoked, vessel, operator] = await Promise.all([
    personWithPhone(),
    createPerson(),
    createPerson(),
    createPerson(),
    createPerson(),
    vesselAt(northOf(SPOT, 3)),
    createOperator(),
  ]);
  await Promise.all([linkContact(owner, active), linkContact(owner, revoked)]);
  const { contacts } = await rpc(owner, 'invite_contact', { email: pending.email });
  const linkTo = ({ email }) => contacts.find((contact) => contact.email === email).link_id;
  const links = { pending: linkTo(pending), active: linkTo(active), revoked: linkTo(revoked) };

  const cast = {
    owner,
    stranger,
    pending,
    active,
    revoked,
    vessel,
    operator,
    links,
    sos: await raise(owner),
  };
  const prepared = await prepare?.(cast);
  await rpc(owner, 'end_contact_link', { link_id: links.revoked });
  return { ...cast, ...prepared };
}
