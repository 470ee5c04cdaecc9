import { sql } from '../../dev/stack';

/**
 * That many open incidents off Iberia, each from an account of its own, as after a night of bad weather.
 * One in five is a report. With an owner, that operator has acknowledged them all.
 */
export async function storm(count: number, owner?: { id: string }) {
  const senders = await sql(
    `insert into auth.users (id, email, raw_user_meta_data)
     select id, id || '@example.org', jsonb_build_object('display_name', 'Skipper ' || n)
     from (select n, gen_random_uuid() as id from generate_series(1, $1) n) numbered
     returning id`,
    [count],
  );
  return sql<{ id: string }>(
    `with sender as (
       update profiles p set vessel_name = 'Vessel ' || n, phone = '+346' || lpad(n::text, 8, '0'), confirmed_at = now()
       from unnest($1::uuid[]) with ordinality as numbered (id, n) where p.id = numbered.id
       returning p.id, n, n % 5 = 0 as reports, now() - n * interval '1 second' as at
     )
     insert into alerts (id, user_id, kind, target_type, lat, lon, fix_at, accuracy_m, battery_pct, aboard,
                         raised_at, received_at, waiting_since, state, ack_by, ack_at)
     select gen_random_uuid(), id, case when reports then 'report' else 'sos' end,
            case when reports then 'person' else 'self' end,
            37 + 7 * (n * 0.754878 % 1), -12.5 + 3 * (n * 0.569840 % 1), at, 8, n % 100, 1 + n % 6, at, at, at,
            case when $2::uuid is null then 'sent' else 'acknowledged' end, $2, case when $2 is not null then now() end
     from sender
     returning id`,
    [senders.map(({ id }) => id), owner?.id],
  );
}
