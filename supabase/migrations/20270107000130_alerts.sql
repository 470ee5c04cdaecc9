-- An alert outlives its account, so it copies no name, address or number: those are joined when it is read.
-- All its times are by the server's clock.
create table public.alerts (
  id uuid primary key,
  user_id uuid references public.profiles on delete set null,
  kind text not null check (kind in ('sos', 'report', 'test')),
  state text not null default 'sent' check (state in ('sent', 'acknowledged', 'closed', 'cancelled')),
  target_type text not null default 'self' check (target_type in ('self', 'person', 'vessel')),
  note text check (char_length(note) <= 280),
  aboard integer check (aboard between 1 and 999),
  follows uuid references public.alerts on delete set null,
  -- Raised past the hourly limit: vessels and pending contacts are not told.
  limited boolean not null default false,

  raised_at timestamptz not null default now(),
  raised_fix jsonb,
  received_at timestamptz not null default now(),

  -- The phone's latest word, and its number among that alert's updates.
  seq integer,
  heard_at timestamptz not null default now(),
  lat float8 check (lat between -90 and 90),
  lon float8 check (lon between -180 and 180),
  fix_at timestamptz,
  accuracy_m real check (accuracy_m between 0 and 1e7),
  battery_pct integer check (battery_pct between 0 and 100),

  waiting_since timestamptz not null default now(),
  -- When the operators were last reminded during this wait.
  escalated_at timestamptz,
  ack_by uuid references public.profiles on delete set null,
  ack_at timestamptz,
  ack_message text,
  ended_at timestamptz,
  closed_by uuid references public.profiles on delete set null,
  close_reason text check (close_reason in ('rescued', 'false_alarm', 'handed_over', 'duplicate', 'search_ended', 'other')),
  close_note text,
  -- When it left the console's queue: on closing, or when an operator dismissed it once cancelled.
  dismissed_at timestamptz,

  check (num_nulls(lat, lon, fix_at) in (0, 3)),
  check ((kind = 'report') = (target_type <> 'self')),
  check (kind <> 'report' or lat is not null)
);
create index on public.alerts (user_id, received_at);
create index on public.alerts (follows) where follows is not null;
create index alerts_in_queue on public.alerts (waiting_since) where kind <> 'test' and dismissed_at is null;
create index alerts_history on public.alerts (dismissed_at, id) where dismissed_at is not null;

create table public.alert_events (
  id bigint generated always as identity primary key,
  alert_id uuid not null references public.alerts on delete cascade,
  kind text not null,
  at timestamptz not null default clock_timestamp(),
  operator_id uuid references public.profiles on delete set null,
  message text,
  details jsonb not null default '{}'
);
create index on public.alert_events (alert_id);

alter table public.alerts enable row level security;
alter table public.alert_events enable row level security;
revoke all on public.alerts, public.alert_events from anon, authenticated;
grant select on public.alerts, public.alert_events to authenticated;
grant select, insert, update, delete on public.alerts, public.alert_events to service_role;

-- Contacts and vessels may see only some columns, so they read through the inbox.
create policy owner_or_operator on public.alerts for select to authenticated using (
  user_id = (select auth.uid())
  or kind <> 'test' and (select p.role from public.profiles p where p.id = (select auth.uid())) = 'operator'
);
create policy with_its_alert on public.alert_events for select to authenticated
using (exists (select from public.alerts a where a.id = alert_id));

create function private.is_open(state text) returns boolean
language sql immutable
return state in ('sent', 'acknowledged');

create function private.log_event(
  alert_id uuid, kind text, operator_id uuid default null, message text default null, details jsonb default '{}'
) returns void
language plpgsql set search_path = '' as $$
begin
  insert into public.alert_events (alert_id, kind, operator_id, message, details)
  values (alert_id, kind, operator_id, message, details);
end $$;

create function private.timeline_json(alert public.alerts) returns jsonb
language sql stable
return (
  select coalesce(jsonb_agg(jsonb_build_object(
    'id', e.id, 'kind', e.kind, 'at', e.at, 'operator_name', p.display_name, 'message', e.message, 'details', e.details
  ) order by e.id), '[]')
  from public.alert_events e left join public.profiles p on p.id = e.operator_id
  where e.alert_id = alert.id
);

-- This and summary_json decide what each audience sees of an alert: in the app, by push and by mail.
create function private.progress_json(alert public.alerts, audience text) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return jsonb_build_object(
    'id', alert.id, 'kind', alert.kind, 'state', alert.state,
    'raised_at', alert.raised_at, 'received_at', alert.received_at,
    'unanswered', alert.state = 'sent' and alert.kind <> 'test' and alert.waiting_since <= now() - interval '2 minutes',
    'acknowledgement', case when alert.ack_at is not null then jsonb_build_object(
      'at', alert.ack_at,
      'operator_name', (select p.display_name from public.profiles p where p.id = alert.ack_by and audience <> 'vessel'),
      'message', case when audience in ('mariner', 'operator') then alert.ack_message end
    ) end,
    'ending', case when alert.ended_at is not null then jsonb_build_object(
      'at', alert.ended_at,
      'by', case alert.state when 'cancelled' then 'mariner' else 'operator' end,
      'operator_name', (select p.display_name from public.profiles p where p.id = alert.closed_by and audience <> 'vessel'),
      'reason', alert.close_reason,
      'note', case when audience <> 'vessel' then alert.close_note end
    ) end
  );
end $$;

create function private.summary_json(alert public.alerts, audience text) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  mariner public.profiles;
  sees_scene constant boolean := audience <> 'vessel' or private.is_open(alert.state);
  sees_boat constant boolean := audience <> 'vessel' or sees_scene and alert.kind = 'sos';
begin
  select * into mariner from public.profiles p where p.id = alert.user_id;
  return private.progress_json(alert, audience) || jsonb_build_object(
    'target_type', alert.target_type,
    'fix', case when sees_scene then private.fix_json(alert.lat, alert.lon, alert.fix_at, alert.accuracy_m) end,
    'note', case when sees_scene then alert.note end,
    'battery_pct', case when sees_boat then alert.battery_pct end,
    'vessel_name', case when sees_boat then mariner.vessel_name end,
    'aboard', case when sees_boat then alert.aboard end,
    'mariner', case when audience <> 'vessel' and mariner.id is not null then
      jsonb_build_object('id', mariner.id, 'name', mariner.display_name, 'phone', mariner.phone)
    end
  );
end $$;
