-- All that the caller's plan shows of their logbook. A line's stamp changes whenever its entry does:
-- xmin is the transaction that last wrote the row.
create view private.logbook_lines (section, part, stamp, entry) as
select 'trips'::text, to_char(t.started_at at time zone 'UTC', 'YYYY-MM'), concat(t.id, t.xmin),
  jsonb_build_object(
    'id', t.id, 'started_at', t.started_at, 'ended_at', t.ended_at, 'distance_m', t.distance_m,
    'aboard', t.aboard, 'fixes', t.last_seq
  )
from public.trips t
where t.user_id = (select auth.uid()) and private.in_history(t, (select private.history_since('trips')))
union all
select 'alerts'::text, to_char(a.raised_at at time zone 'UTC', 'YYYY-MM'),
  concat(a.id, a.xmin, '/', (select count(*) from public.alert_events e where e.alert_id = a.id)),
  private.summary_json(a, 'mariner') - 'mariner' || jsonb_build_object('timeline', private.timeline_json(a))
from public.alerts a
where a.user_id = (select auth.uid()) and private.in_history(a, (select private.history_since('alerts')))
union all
select 'waypoints'::text, private.waypoint_part((newest.waypoint).id), concat((newest.waypoint).id, newest.written),
  private.waypoint_json(newest.waypoint)
from (
  select w as waypoint, w.xmin as written from public.waypoints w
  where w.user_id = (select auth.uid()) and w.name is not null
  order by w.created_at desc, w.id desc
  limit (
    select l.waypoints from public.profiles p join private.plan_limits l on l.plan = private.entitlement(p)
    where p.id = auth.uid()
  )
) newest;

-- A phone names the digest of each part that it holds, and gets the parts that differ, whole. One that has gone
-- comes empty, with no digest. A reply ends with the part that takes it to 1,000 entries.
create function public.read_logbook(section text, held jsonb default '{}') returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.caller();
  return (
    with present as (
      select l.part, count(*) as size, to_hex(bit_xor(hashtextextended(l.stamp, 0))) as digest
      from private.logbook_lines l where l.section = read_logbook.section group by l.part
    ), differing as (
      select part, p.digest, coalesce(sum(p.size) over (order by part desc) - p.size, 0) < 1000 as fits
      from present p full join jsonb_each_text(held) as h (part, digest) using (part)
      where p.digest is distinct from h.digest
    ), filled as (
      select l.part, jsonb_agg(l.entry) as entries from private.logbook_lines l
      where l.section = read_logbook.section and l.part = any (array(select part from differing where fits))
      group by l.part
    )
    select jsonb_build_object(
      'parts', coalesce(jsonb_agg(
        jsonb_build_object('name', part, 'digest', d.digest, 'entries', coalesce(f.entries, '[]'))
      ) filter (where d.fits), '[]'),
      'more', coalesce(not bool_and(d.fits), false)
    )
    from differing d left join filled f using (part)
  );
end $$;

-- An own trip's positions in order, as [lat, lon] to about a metre.
create function public.logbook_track(trip_id uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
begin
  if not exists (
    select from public.trips t
    where t.id = trip_id and t.user_id = me.id and private.in_history(t, private.history_since('trips'))
  ) then
    perform private.refuse(404, 'not_found');
  end if;
  return (
    select coalesce(json_agg(array[round(f.lat::numeric, 5), round(f.lon::numeric, 5)] order by f.seq), '[]')
    from public.fixes f where f.trip_id = logbook_track.trip_id
  );
end $$;

revoke all on function public.read_logbook, public.logbook_track from public, anon, authenticated;
grant execute on function public.read_logbook, public.logbook_track to authenticated;
