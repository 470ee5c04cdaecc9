create type private.fix as (lat float8, lon float8, at timestamptz, accuracy_m real);

-- One of a request's fixes by the server's clock, or nulls if it has none.
create function private.requested_fix(request jsonb, field text) returns private.fix
language plpgsql stable set search_path = '' as $$
declare
  fix private.fix := jsonb_populate_record(null::private.fix, nullif(request -> field, 'null'));
begin
  fix.at := private.server_time(fix.at, (request ->> 'clock')::timestamptz);
  if abs(fix.lat) <= 90 and abs(fix.lon) <= 180 and fix.at is not null and coalesce(fix.accuracy_m, 0) between 0 and 1e7 then
    return fix;
  end if;
  return null;
end $$;

create function private.raise_alert(me public.profiles, request jsonb) returns public.alerts
language plpgsql set search_path = '' as $$
declare
  wanted constant text := request ->> 'kind';
  cancelled constant boolean := request ->> 'state' is not distinct from 'cancelled';
  origin constant private.fix := private.requested_fix(request, 'raised_fix');
  fix constant private.fix := coalesce(private.requested_fix(request, 'fix'), origin);
  this_hour integer;
  alert public.alerts;
begin
  -- An SOS that arrived cancelled told nobody, so it does not count against the next one.
  select count(*) into this_hour from public.alerts a
  where a.user_id = me.id and a.kind = wanted and a.received_at > now() - interval '1 hour'
    and (wanted <> 'sos' or a.ended_at is distinct from a.received_at);
  if wanted = 'test' and this_hour >= 10 then
    perform private.refuse(422, 'too_many_tests', 10);
  elsif wanted = 'report' and this_hour >= 20 then
    perform private.refuse(422, 'too_many_reports', 20);
  end if;

  insert into public.alerts (
    id, user_id, kind, state, ended_at, limited, target_type, note, aboard, follows,
    raised_at, raised_fix, seq, lat, lon, fix_at, accuracy_m, battery_pct
  ) values (
    (request ->> 'id')::uuid, me.id, wanted,
    case when cancelled then 'cancelled' else 'sent' end,
    case when cancelled then now() end,
    wanted = 'sos' and this_hour >= 10,
    case wanted when 'report' then request ->> 'target_type' else 'self' end,
    case wanted when 'report' then private.clean_text(request ->> 'note', 280) end,
    coalesce((request ->> 'aboard')::integer, (
      select t.aboard from public.trips t where t.user_id = me.id and t.state <> 'ended' order by t.started_at desc limit 1
    )),
    (select a.id from public.alerts a where a.id = (request ->> 'follows')::uuid and a.user_id = me.id and a.kind = 'sos' and wanted = 'sos'),
    coalesce(private.server_time((request ->> 'raised_at')::timestamptz, (request ->> 'clock')::timestamptz), now()),
    private.fix_json(origin.lat, origin.lon, origin.at, origin.accuracy_m),
    (request ->> 'seq')::integer, fix.lat, fix.lon, fix.at, fix.accuracy_m, (request ->> 'battery_pct')::numeric
  )
  on conflict (id) do nothing
  returning * into alert;
  if not found then
    perform private.refuse(409, 'id_taken');
  end if;

  insert into public.alert_events (alert_id, kind, at)
  values (alert.id, 'raised', alert.raised_at), (alert.id, 'received', alert.received_at);
  if alert.follows is not null then
    perform private.log_event(alert.id, 'still_needs_help', details => jsonb_build_object('alert_id', alert.follows));
    perform private.log_event(alert.follows, 'still_needs_help', details => jsonb_build_object('alert_id', alert.id));
  end if;

  if cancelled then
    perform private.log_event(alert.id, 'cancelled');
  else
    perform private.tell_newcomers(alert);
    perform private.tell(alert, 'alert_raised',
      private.the_mariner(alert) || case when wanted <> 'test' then private.the_operators() end);
  end if;
  return alert;
end $$;

create function private.update_alert(stored public.alerts, request jsonb) returns public.alerts
language plpgsql set search_path = '' as $$
declare
  fix constant private.fix := private.requested_fix(request, 'fix');
  -- Null where a request has no number, which leaves the fix's time to decide.
  in_order constant boolean := (request ->> 'seq')::integer > stored.seq;
  -- Correcting a wrong clock errs by the time in transit, so the next fix can seem a little older than the last.
  slack constant interval := case when in_order then interval '90 seconds' else interval '0' end;
  moved constant boolean := in_order is not false and fix.at is not null and fix.at + slack > coalesce(stored.fix_at, '-infinity');
  stale_before constant timestamptz := stored.received_at - interval '10 minutes';
  alert public.alerts := stored;
begin
  if moved then
    select fix.lat, fix.lon, fix.at, fix.accuracy_m into alert.lat, alert.lon, alert.fix_at, alert.accuracy_m;
  end if;
  if moved or in_order then
    alert.battery_pct := coalesce((request ->> 'battery_pct')::numeric, alert.battery_pct);
  end if;
  if request ->> 'state' = 'cancelled' then
    alert.state := 'cancelled';
    alert.ended_at := now();
  end if;

  update public.alerts a
  set (lat, lon, fix_at, accuracy_m, battery_pct, state, ended_at) =
        (alert.lat, alert.lon, alert.fix_at, alert.accuracy_m, alert.battery_pct, alert.state, alert.ended_at),
      seq = greatest(a.seq, (request ->> 'seq')::integer),
      heard_at = now()
  where a.id = alert.id;

  if alert.state = 'cancelled' then
    perform private.log_event(alert.id, 'cancelled');
    if alert.kind <> 'test' then
      perform private.tell_again(alert, 'alert_cancelled');
    end if;
  elsif moved and alert.kind = 'sos' then
    -- The SOS went out with no position or a stale one, and a contact who has only mail sees no update.
    if stored.fix_at is null or stored.fix_at < stale_before and fix.at >= stored.received_at - interval '5 minutes' then
      perform private.tell(alert, 'alert_located', private.those_told(alert, 'contact'));
    end if;
    perform private.tell_newcomers(alert);
  end if;
  return alert;
end $$;

-- The alerts function's one transaction, run under the caller's token. The function drops bad optional fields;
-- the table's checks hold against whoever calls this directly.
create function public.accept_alert(request jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  me public.profiles := private.locked_caller();
  alert public.alerts;
  is_new boolean;
begin
  select * into alert from public.alerts a where a.id = (request ->> 'id')::uuid and a.user_id = me.id for no key update;
  is_new := not found;
  if is_new then
    alert := private.raise_alert(me, request);
  elsif private.is_open(alert.state) then
    alert := private.update_alert(alert, request);
  end if;

  return jsonb_build_object(
    'reply', private.progress_json(alert, 'mariner') || jsonb_build_object('server_time', clock_timestamp()),
    'deliveries_due', is_new or exists (
      select from public.notices n join public.deliveries d on d.notice_id = n.id
      where n.alert_id = alert.id and d.state = 'queued' and d.due_at <= now()
    )
  );
end $$;

revoke all on function public.accept_alert from public, anon, authenticated;
grant execute on function public.accept_alert to authenticated;
