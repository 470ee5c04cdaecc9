-- Mirrored by PLAN_LIMITS in domain/entitlement.ts. A null count is unlimited.
create table private.plan_limits (
  plan text primary key,
  waypoints integer,
  drifts_per_day integer,
  history_days integer,
  alert_history boolean not null,
  forecast_days integer not null,
  past_days integer not null,
  depth boolean not null
);
insert into private.plan_limits values
  ('free', 0, 0, 7, false, 1, 0, false),
  ('pro', 50, 3, 30, true, 3, 0, true),
  ('pro_plus', null, 20, null, true, 5, 7, true);

create function private.entitlement(profile public.profiles, as_of timestamptz default now()) returns text
language sql immutable
return case
  when profile.plan <> 'free' and as_of < coalesce(profile.plan_expires_at, 'infinity') then profile.plan
  when as_of < profile.trial_ends_at then 'pro'
  else 'free'
end;
