-- A trip is silent after max(3 × interval, 10 minutes) with no fix, counted from its start if it has none. To end a
-- silence, a fix must be no older than half of that, or a late one would be good news that is at once taken back.
create function private.is_silent(trip public.trips, as_of timestamptz) returns boolean
language sql immutable
return trip.state <> 'ended' and as_of - greatest(trip.started_at, trip.last_fix_at)
  > make_interval(secs => greatest(3 * trip.interval_s, 600) / case trip.state when 'silent' then 2 else 1 end);

create function private.is_overdue(trip public.trips, as_of timestamptz) returns boolean
language sql immutable
return trip.state <> 'ended' and (as_of - trip.expected_return_at >= interval '30 minutes') is true;

-- What a chosen contact sees of a mariner and a trip: in the app, by push and by mail. It does not wait for the sweep.
create function private.watch_json(mariner public.profiles, trip public.trips) returns jsonb
language sql stable
return jsonb_build_object(
  'mariner', jsonb_build_object(
    'id', mariner.id, 'name', mariner.display_name, 'phone', mariner.phone, 'vessel_name', mariner.vessel_name
  ),
  'trip', case when trip.id is not null then jsonb_build_object(
    'id', trip.id, 'started_at', trip.started_at, 'ended_at', trip.ended_at, 'interval_s', trip.interval_s,
    'expected_return_at', trip.expected_return_at, 'aboard', trip.aboard, 'battery_pct', trip.last_battery_pct,
    'fix', private.fix_json(trip.last_lat, trip.last_lon, trip.last_fix_at, trip.last_accuracy_m),
    'reported_at', greatest(trip.started_at, trip.last_fix_at),
    'silent', private.is_silent(trip, now()), 'overdue', private.is_overdue(trip, now())
  ) end
);

-- Everyone whose contact the caller is, with the trip shared with the caller that is under way or ended within a day.
create function public.watched_mariners() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
begin
  return jsonb_build_object('server_time', now(), 'mariners', array(
    select private.watch_json(p, (
      select t from public.trips t
      where t.user_id = p.id and l.id = any (t.contact_ids)
        and (t.state <> 'ended' or t.ended_at > now() - interval '24 hours')
      order by t.state = 'ended', t.started_at desc limit 1
    ))
    from public.contact_links l join public.profiles p on p.id = l.mariner_id
    where l.contact_user_id = me.id and l.status = 'active'
    order by p.display_name, p.id
  ));
end $$;

-- A trip, and the next page of its fixes in the order of their arrival, so that a late upload is not missed.
-- Uploads hold the trip's row lock, so its fixes become visible in the order of their ids.
create function public.watch_trip(trip_id uuid, after bigint default 0) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  page_size constant integer := 2000;
  me public.profiles := private.caller();
  watched jsonb;
begin
  select private.watch_json(p, t) into watched
  from public.trips t
  join public.profiles p on p.id = t.user_id
  join public.contact_links l on l.mariner_id = t.user_id and l.id = any (t.contact_ids)
  where t.id = watch_trip.trip_id and l.contact_user_id = me.id and l.status = 'active';
  if not found then
    perform private.refuse(404, 'not_found');
  end if;

  return watched || (
    select jsonb_build_object(
      'server_time', now(), 'cursor', coalesce(max(page.id), after), 'more', count(*) = page_size,
      'fixes', coalesce(jsonb_agg(array[page.seq, round(page.lat::numeric, 5), round(page.lon::numeric, 5)]), '[]')
    )
    from (
      -- As a row comparison, so that the planner cannot choose to walk every other boat's newer fixes by id.
      select f.id, f.seq, f.lat, f.lon from public.fixes f
      where (f.trip_id, f.id) > (watch_trip.trip_id, after) and f.trip_id <= watch_trip.trip_id
      order by f.trip_id, f.id limit page_size
    ) page
  );
end $$;

revoke all on function public.watched_mariners, public.watch_trip from public, anon, authenticated;
grant execute on function public.watched_mariners, public.watch_trip to authenticated;
