-- The operator's directory. While it is empty, the app and the functions use the one bundled with them.
create table public.rescue_centres (
  id text primary key,
  name text not null,
  country text not null check (country ~ '^[A-Z]{2}$'),
  lat float8 not null check (lat between -90 and 90),
  lon float8 not null check (lon between -180 and 180),
  phone text check (phone ~ '^\+\d+$'),
  phone_source text,
  emergency_number text check (emergency_number ~ '^\+?\d+$'),
  emergency_number_source text,
  general_number text check (general_number ~ '^\+?\d+$'),
  general_number_source text,
  vhf_channel text not null,
  -- The coordinates of a GeoJSON MultiPolygon.
  region jsonb not null check (jsonb_typeof(region) = 'array'),
  check (num_nonnulls(phone, emergency_number, general_number) > 0)
);

alter table public.rescue_centres enable row level security;
revoke all on public.rescue_centres from public, anon, authenticated;
grant select, insert, update, delete on public.rescue_centres to service_role;

-- A phone that already has this version is spared the download.
create function public.rescue_directory(known_version text default '') returns jsonb
language sql stable security definer set search_path = '' as $$
  select private.caller() where auth.uid() is not null;
  select jsonb_build_object('update', case when version is distinct from known_version then
    jsonb_build_object('version', version, 'centres', coalesce(centres, '[]'))
  end)
  from (select jsonb_agg(centre order by centre.id) as centres from public.rescue_centres centre) directory,
    lateral (select coalesce(md5(centres::text), '') as version) latest
$$;

create function public.replace_rescue_centres(centres jsonb) returns void
language sql set search_path = '' as $$
  -- Two imports at once would otherwise leave a mixture. Readers are not held up.
  lock table public.rescue_centres in exclusive mode;
  -- Hosted Supabase refuses a delete with no condition.
  delete from public.rescue_centres where true;
  insert into public.rescue_centres select * from jsonb_populate_recordset(null::public.rescue_centres, centres);
$$;

revoke all on function public.rescue_directory, public.replace_rescue_centres from public, anon, authenticated;
grant execute on function public.rescue_directory to authenticated, service_role;
grant execute on function public.replace_rescue_centres to service_role;
