-- To an operator, a test does not exist.
create function private.incident(alert_id uuid) returns public.alerts
language plpgsql stable set search_path = '' as $$
declare
  alert public.alerts;
begin
  perform private.operator();
  select * into alert from public.alerts a where a.id = alert_id and a.kind <> 'test';
  if not found then
    perform private.refuse(404, 'not_found');
  end if;
  return alert;
end $$;

create function private.incident_json(alert public.alerts) returns jsonb
language sql stable
return private.summary_json(alert, 'operator') || jsonb_build_object(
  'waiting_since', alert.waiting_since, 'heard_at', alert.heard_at, 'ack_by', alert.ack_by,
  'dismissed_at', alert.dismissed_at, 'follows', alert.follows, 'limited', alert.limited
);

create function public.console_queue() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  incidents jsonb[];
begin
  perform private.operator();
  incidents := array(
    select private.incident_json(a) from public.alerts a
    where a.kind <> 'test' and a.dismissed_at is null
    -- A cancelled alert needs an operator's action, so it sorts before the acknowledged ones.
    order by array_position('{sent,cancelled,acknowledged}', a.state), a.kind <> 'sos', a.waiting_since, a.id
  );
  update private.health h set seen_at = now() where h.part = 'console';
  return jsonb_build_object('server_time', now(), 'incidents', incidents, 'health', private.health_json());
end $$;

create function private.without_case_or_accents(typed text) returns text
language sql immutable
return lower(regexp_replace(normalize(typed, nfd), '[\u0300-\u036f]', '', 'g'));

-- A search keeps those whose sender, vessel or notes have each of `words`, or whose phone has `digits`.
create function public.console_history(after uuid default null, words text[] default null, digits text default null)
returns jsonb language plpgsql stable security definer set search_path = '' as $$
declare
  page_size constant integer := 50;
  edge timestamptz := coalesce((select a.dismissed_at from public.alerts a where a.id = after), 'infinity');
  page jsonb[];
begin
  perform private.operator();
  page := array(
    select private.incident_json(a) from public.alerts a
    where a.dismissed_at is not null and (a.dismissed_at, a.id) < (edge, after) and a.kind <> 'test'
      and (words is null or exists (
        select from public.profiles p,
          private.without_case_or_accents(concat_ws(' ', p.display_name, p.vessel_name, a.note, a.close_note)) known
        where p.id = a.user_id
          and (strpos(p.phone, digits) > 0 or not exists (select from unnest(words) word where strpos(known, word) = 0))
      ))
    order by a.dismissed_at desc, a.id desc
    limit page_size + 1
  );
  return jsonb_build_object(
    'incidents', page[:page_size],
    'next', case when cardinality(page) > page_size then page[page_size] -> 'id' end
  );
end $$;

create function public.incident_detail(alert_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  alert public.alerts := private.incident(alert_id);
  mariner public.profiles;
begin
  select * into mariner from public.profiles p where p.id = alert.user_id;
  return private.incident_json(alert) || jsonb_build_object(
    'server_time', now(),
    'raised_fix', alert.raised_fix,
    'mariner_email', mariner.email,
    'mariner_language', mariner.language,
    'contacts', private.told_contacts_json(alert, true),
    'vessels', array(
      select jsonb_build_object(
        'user_id', p.id, 'name', p.display_name, 'vessel_name', p.vessel_name, 'phone', p.phone,
        'delivery', private.delivery_json(n.id),
        'fix', (
          select private.fix_json(t.last_lat, t.last_lon, t.last_fix_at, t.last_accuracy_m) from public.trips t
          where t.user_id = p.id and t.state <> 'ended' and private.is_open(alert.state)
          order by t.started_at desc limit 1
        )
      )
      from private.latest_notices n join public.profiles p on p.id = n.user_id
      where n.alert_id = alert.id and n.audience = 'vessel'
      order by p.display_name, p.id
    ),
    'timeline', private.timeline_json(alert)
  );
end $$;

revoke all on function public.console_queue, public.console_history, public.incident_detail from public, anon, authenticated;
grant execute on function public.console_queue, public.console_history, public.incident_detail to authenticated;
