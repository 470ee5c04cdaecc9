-- The catalogue of imported sea data. The values are in the private bucket, which has no policy.
insert into storage.buckets (id, name, public) values ('sea', 'sea', false) on conflict (id) do nothing;

create table public.sea_grids (
  id uuid primary key,
  import_id uuid not null,
  -- Its precedence within the import.
  rank integer not null,
  format integer not null,
  field text not null,
  name text not null,
  demo boolean not null,
  axes jsonb not null,
  layouts jsonb not null,
  -- Both null for what does not change with time.
  starts_at timestamptz,
  ends_at timestamptz,
  created_at timestamptz not null default now(),
  -- Null, and so hidden from readers, while its chunks are being uploaded or removed.
  imported_at timestamptz
);

alter table public.sea_grids enable row level security;
revoke all on public.sea_grids from anon, authenticated;
grant select, insert, update, delete on public.sea_grids to service_role;

create function public.publish_sea_import(import_id uuid) returns void
language sql set search_path = '' as $$
  update public.sea_grids g set imported_at = now() where g.import_id = publish_sea_import.import_id;
$$;

-- In order of precedence: real data before demo data, and then the newer import.
create function public.sea_catalogue(format integer, fields text[], since timestamptz, until timestamptz)
returns jsonb language sql stable set search_path = '' as $$
  select coalesce(jsonb_agg(
    jsonb_build_object(
      'id', g.id, 'field', g.field, 'name', g.name, 'demo', g.demo,
      'axes', g.axes, 'layouts', g.layouts, 'imported_at', g.imported_at
    ) order by g.demo, g.imported_at desc, g.rank
  ), '[]')
  from public.sea_grids g
  where g.imported_at is not null
    and g.format = sea_catalogue.format
    and g.field = any (fields)
    and tstzrange(g.starts_at, g.ends_at, '[]') && tstzrange(since, until, '[]');
$$;

-- For the console: how far ahead there are both currents and wind. Null if either is lacking altogether.
create function public.sea_coverage() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.operator();
  return (
    select jsonb_build_object('until', min(ends_at), 'imported_at', min(imported_at), 'demo', bool_or(demo))
    from (
      select distinct on (g.field) g.ends_at, g.imported_at, g.demo
      from public.sea_grids g
      where g.field in ('current', 'wind') and g.imported_at is not null
      order by g.field, (not g.demo and g.ends_at > now()) desc, g.ends_at desc
    ) furthest
    having count(*) = 2
  );
end $$;

-- The times of sea data that someone's plan opens, in their own calendar days.
create function private.sea_window(profile public.profiles) returns tstzrange
language sql stable set search_path = '' as $$
  select case when profile.role = 'operator' then tstzrange(null, null) else tstzrange(
    timezone(profile.time_zone, (today - l.past_days)::timestamp),
    timezone(profile.time_zone, (today + l.forecast_days)::timestamp)
  ) end
  from private.plan_limits l, cast(timezone(profile.time_zone, now()) as date) today
  where l.plan = private.entitlement(profile);
$$;

revoke all on function public.publish_sea_import, public.sea_catalogue, public.sea_coverage
  from public, anon, authenticated;
grant execute on function public.publish_sea_import, public.sea_catalogue to service_role;
grant execute on function public.sea_coverage to authenticated;
