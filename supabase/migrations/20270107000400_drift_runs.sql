create table public.drift_runs (
  id uuid primary key,
  owner_id uuid not null references public.profiles on delete cascade,
  source text not null check (source in ('user', 'rescue')),
  alert_id uuid references public.alerts on delete set null,
  start_lat float8 not null,
  start_lon float8 not null,
  start_at timestamptz not null,
  object_type text not null check (object_type in ('person', 'raft', 'boat', 'debris')),
  hours integer not null check (hours between 6 and 72),
  outcome text not null check (outcome in ('complete', 'ashore', 'no_data')),
  path jsonb not null,
  areas jsonb not null,
  search_area jsonb not null,
  area_cut_short boolean not null,
  data jsonb not null,
  demo boolean not null,
  created_at timestamptz not null default now()
);
create index on public.drift_runs (owner_id, created_at);
create index on public.drift_runs (alert_id) where alert_id is not null;

alter table public.drift_runs enable row level security;
revoke all on public.drift_runs from anon, authenticated;
grant select on public.drift_runs to authenticated;
grant select, insert, update, delete on public.drift_runs to service_role;
create policy own on public.drift_runs for select to authenticated using (owner_id = (select auth.uid()));
create policy rescue_team on public.drift_runs for select to authenticated using (
  source = 'rescue' and (select p.role from public.profiles p where p.id = (select auth.uid())) = 'operator'
);

-- The run that this same request already stored, or null if it may be made now. Anything else is refused.
create function private.admit_drift(owner public.profiles, wanted public.drift_runs) returns jsonb
language plpgsql set search_path = '' as $$
declare
  stored public.drift_runs;
  allowed integer;
begin
  select * into stored from public.drift_runs r where r.id = wanted.id;
  if found then
    if (stored.owner_id, stored.start_lat, stored.start_lon, stored.start_at, stored.object_type, stored.hours)
      is distinct from (owner.id, wanted.start_lat, wanted.start_lon, wanted.start_at, wanted.object_type, wanted.hours)
    then
      perform private.refuse(409, 'id_taken');
    end if;
    return to_jsonb(stored);
  end if;

  if wanted.alert_id is not null then
    if owner.role <> 'operator' then
      perform private.refuse(403, 'operators_only');
    elsif not exists (select from public.alerts a where a.id = wanted.alert_id and a.kind <> 'test') then
      perform private.refuse(404, 'not_found');
    end if;
  end if;
  if owner.role = 'operator' then
    return null;
  end if;

  select l.drifts_per_day into allowed from private.plan_limits l where l.plan = private.entitlement(owner);
  if allowed = 0 then
    perform private.refuse(403, 'drift_not_in_plan');
  elsif allowed <= (
    select count(*) from public.drift_runs r
    where r.owner_id = owner.id and r.created_at >= date_trunc('day', now(), 'UTC')
  ) then
    perform private.refuse(422, 'drift_daily_limit', allowed);
  elsif not private.sea_window(owner) @> wanted.start_at then
    perform private.refuse(422, 'drift_start_outside_plan');
  end if;
  return null;
end $$;

-- Asked before any work is done, so that a refusal is quick.
create function public.check_drift(request jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
begin
  return jsonb_build_object(
    'owner_id', me.id,
    'stored', private.admit_drift(me, jsonb_populate_record(null::public.drift_runs, request))
  );
end $$;

-- Asks again with the owner's row locked, so that the daily limit holds among parallel requests.
create function public.store_drift(run jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  made public.drift_runs := jsonb_populate_record(null::public.drift_runs, run);
  owner public.profiles;
  stored jsonb;
begin
  select * into owner from public.profiles p where p.id = made.owner_id for no key update;
  if not found then
    perform private.refuse(403, 'account_gone');
  end if;
  stored := private.admit_drift(owner, made);
  if stored is not null then
    return stored;
  end if;

  made.source := case owner.role when 'operator' then 'rescue' else 'user' end;
  made.created_at := now();
  insert into public.drift_runs values (made.*);
  return to_jsonb(made);
end $$;

revoke all on function public.check_drift, public.store_drift from public, anon, authenticated;
grant execute on function public.check_drift to authenticated;
grant execute on function public.store_drift to service_role;
