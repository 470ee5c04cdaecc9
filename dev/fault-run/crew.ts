import type { LatLon } from '@domain/geo';

import { type Account, createAccount, createLogin, sql, uniqueEmail } from '../stack';
import type { ChannelName } from '../stack/senders/channel';

export const INBOXES = [
  'mariner push',
  'contact push',
  'contact mail',
  'pending mail',
  'vessel push',
  'operator mail',
] as const;
export type Inbox = (typeof INBOXES)[number];

export const channelOf = (inbox: Inbox): ChannelName => (inbox.endsWith('push') ? 'push' : 'mail');

/** Everyone in one seed's run. */
export interface Crew {
  mariner: Account;
  operator: Account;
  position: LatLon;
  /** Push tokens and mail addresses. */
  addresses: Record<Inbox, string>;
}

/** A mariner with an active contact, a pending one and a vessel nearby. Berths are 60 NM apart. */
export async function musterCrew(operator: Account, berth: number): Promise<Crew> {
  const position = { lat: berth, lon: -30 };
  const pending = uniqueEmail('pending');
  const [mariner, contact, vessel] = await Promise.all([
    createAccount({ email: uniqueEmail('mariner') }),
    createLogin({ email: uniqueEmail('contact') }),
    createLogin({ email: uniqueEmail('vessel') }),
  ]);
  await sql(
    `with phones as (
       insert into public.push_tokens (token, user_id, platform)
       select id::text, id, 'android' from unnest(array[$1, $2, $3]::uuid[]) id),
     links as (
       insert into public.contact_links (mariner_id, contact_user_id, invite_email, status)
       values ($1, $2, $4, 'active'), ($1, null, $5, 'pending'))
     insert into public.trips (user_id, last_lat, last_lon, last_fix_at) values ($3, $6, $7, now())`,
    [mariner.id, contact.id, vessel.id, contact.email, pending, position.lat + 0.1, position.lon],
  );
  return {
    mariner,
    operator,
    position,
    addresses: {
      'mariner push': mariner.id,
      'contact push': contact.id,
      'contact mail': contact.email,
      'pending mail': pending,
      'vessel push': vessel.id,
      'operator mail': operator.email,
    },
  };
}
