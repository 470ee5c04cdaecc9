create type private.sent_trip as (
  id uuid, revision integer, started_at timestamptz, expected_return_at timestamptz, ended_at timestamptz,
  interval_s integer, aboard integer, contact_ids uuid[], distance_m float8, last_fix jsonb
);
create type private.sent_fix as (
  seq integer, lat float8, lon float8, accuracy_m real, speed_ms real, battery_pct integer, at timestamptz
);

create function private.open_trip(mariner uuid, sent private.sent_trip, clock timestamptz) returns void
language plpgsql set search_path = '' as $$
declare
  began constant timestamptz := private.server_time(sent.started_at, clock);
begin
  -- A trip whose contacts have all left since it began is still stored: the reply tells the mariner.
  insert into public.trips (id, user_id, started_at, interval_s, aboard, contact_ids)
  values (sent.id, mariner, began, sent.interval_s, sent.aboard, array(
    select l.id from public.contact_links l where l.mariner_id = mariner and l.id = any (sent.contact_ids)
  ))
  on conflict (id) do nothing;

  -- A lost or wiped phone cannot end its trip. One that is still recording reopens it with its next fix.
  if found then
    update public.trips t set state = 'ended', ended_at = greatest(t.started_at, t.last_fix_at)
    where t.user_id = mariner and t.id <> sent.id and t.state <> 'ended'
      and greatest(t.started_at, t.last_fix_at) <= began;
  end if;
end $$;

-- The trip with whatever the request has that is newer.
create function private.trip_with(stored public.trips, sent private.sent_trip, clock timestamptz) returns public.trips
language plpgsql stable set search_path = '' as $$
declare
  fix constant private.sent_fix := jsonb_populate_record(null::private.sent_fix, sent.last_fix);
  trip public.trips := stored;
begin
  if fix.seq > stored.last_seq then
    -- Correcting a wrong clock errs by the time in transit, which could make a later fix seem the older.
    trip.last_fix_at := greatest(stored.last_fix_at, private.server_time(fix.at, clock));
    select fix.seq, fix.lat, fix.lon, fix.accuracy_m, fix.battery_pct, sent.distance_m
    into trip.last_seq, trip.last_lat, trip.last_lon, trip.last_accuracy_m, trip.last_battery_pct, trip.distance_m;
    if num_nulls(fix.at, fix.lat, fix.lon) > 0 then
      perform private.refuse(400, 'invalid_request');
    end if;
  end if;

  if sent.revision > stored.revision then
    trip.revision := sent.revision;
    trip.expected_return_at := sent.expected_return_at + (private.server_time(clock, clock) - clock);
  end if;

  if sent.revision > stored.revision or sent.revision = stored.revision and fix.seq > stored.last_seq then
    trip.ended_at := case when sent.ended_at is not null then greatest(trip.started_at, private.server_time(sent.ended_at, clock)) end;
    trip.state := case when sent.ended_at is not null then 'ended' when stored.state = 'ended' then 'active' else stored.state end;
  end if;
  return trip;
end $$;

-- One idempotent request starts a trip, adds fixes, moves the return time and ends it. See domain/trip.ts.
create function public.report_trip(trip jsonb, fixes jsonb, clock timestamptz) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  me constant public.profiles := private.caller();
  sent private.sent_trip;
  stored public.trips;
  latest public.trips;
begin
  if jsonb_array_length(fixes) > 500 then
    perform private.refuse(422, 'too_many_fixes', 500);
  end if;
  sent := jsonb_populate_record(null::private.sent_trip, trip);
  if (isfinite(clock) and sent.revision > 0) is not true
    or sent.expected_return_at - clock not between interval '-100 years' and interval '100 years' then
    perform private.refuse(400, 'invalid_request');
  end if;

  perform private.open_trip(me.id, sent, clock);
  -- The lock also makes a trip's fixes visible in the order of their ids, which a poll relies on.
  select * into stored from public.trips t where t.id = sent.id and t.user_id = me.id for no key update;
  if not found then
    perform private.refuse(409, 'id_taken');
  end if;

  insert into public.fixes (trip_id, seq, lat, lon, accuracy_m, speed_ms, battery_pct, recorded_at)
  select stored.id, f.seq, f.lat, f.lon, f.accuracy_m, f.speed_ms, f.battery_pct, private.server_time(f.at, clock)
  from jsonb_populate_recordset(null::private.sent_fix, report_trip.fixes) f
  order by f.seq
  on conflict (trip_id, seq) do nothing;

  latest := private.trip_with(stored, sent, clock);
  if latest is distinct from stored then
    update public.trips t
    set (state, revision, expected_return_at, ended_at, distance_m) =
          (latest.state, latest.revision, latest.expected_return_at, latest.ended_at, latest.distance_m),
        (last_seq, last_fix_at, last_lat, last_lon, last_accuracy_m, last_battery_pct) =
          (latest.last_seq, latest.last_fix_at, latest.last_lat, latest.last_lon, latest.last_accuracy_m, latest.last_battery_pct)
    where t.id = stored.id;
  end if;

  return jsonb_build_object('id', stored.id, 'contacts', (
    select count(*) from public.contact_links l where l.id = any (stored.contact_ids) and l.status <> 'revoked'
  ));
exception when data_exception or check_violation or not_null_violation then
  perform private.refuse(400, 'invalid_request');
end $$;

revoke all on function public.report_trip from public, anon, authenticated;
grant execute on function public.report_trip to authenticated;
