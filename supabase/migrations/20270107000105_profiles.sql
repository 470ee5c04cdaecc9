create table public.profiles (
  id uuid primary key references auth.users on delete cascade,
  email text not null,
  display_name text not null check (char_length(display_name) between 1 and 60),
  language text not null default 'es' check (language in ('es', 'en', 'pt')),
  time_zone text not null default 'UTC',
  phone text check (phone ~ '^\+?[0-9]{6,15}$'),
  vessel_name text check (char_length(vessel_name) <= 60),
  default_interval_s integer not null default 60 check (default_interval_s in (15, 60, 300, 900)),
  role text not null default 'mariner' check (role in ('mariner', 'operator')),
  plan text not null default 'free' check (plan in ('free', 'pro', 'pro_plus')),
  plan_expires_at timestamptz,
  trial_ends_at timestamptz not null default now() + 14 * interval '24 hours',
  disclaimer_accepted_at timestamptz,
  -- The first signed-in call with a confirmed address. Until then anyone may have typed that address.
  confirmed_at timestamptz,
  created_at timestamptz not null default now()
);
create index on public.profiles (email);
create index profiles_operators on public.profiles (id) where role = 'operator';

alter table public.profiles enable row level security;
revoke all on public.profiles from anon, authenticated;
grant select on public.profiles to authenticated;
grant select, insert, update, delete on public.profiles to service_role;
create policy own on public.profiles for select to authenticated using (id = (select auth.uid()));

-- A deleted account's token stays valid until it expires, so every RPC starts by finding its profile.
create function private.caller() returns public.profiles
language plpgsql stable set search_path = '' as $$
declare
  me public.profiles;
begin
  if (nullif(current_setting('request.headers', true), '')::json ->> 'content-length')::bigint > 256000 then
    perform private.refuse(413, 'request_too_large', 256000);
  end if;
  select * into me from public.profiles p where p.id = auth.uid();
  if not found then
    if auth.uid() is null then
      perform private.refuse(401, 'not_signed_in');
    end if;
    perform private.refuse(403, 'account_gone');
  end if;
  return me;
end $$;

-- Makes one account's parallel requests take turns, so that a count against a limit holds.
create function private.locked_caller() returns public.profiles
language plpgsql set search_path = '' as $$
begin
  perform from public.profiles p where p.id = auth.uid() for no key update;
  return private.caller();
end $$;

create function private.operator() returns public.profiles
language plpgsql stable set search_path = '' as $$
declare
  me public.profiles := private.caller();
begin
  if me.role <> 'operator' then
    perform private.refuse(403, 'operators_only');
  end if;
  return me;
end $$;

create function private.known_time_zone(zone text) returns text
language plpgsql stable set search_path = '' as $$
begin
  perform timezone(zone, now());
  return substring(zone from '^(?:UTC|[A-Za-z]+(?:/[A-Za-z0-9_+-]{1,30}){1,2})$');
exception when invalid_parameter_value then
  return null;
end $$;

create function private.follow_login() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  given jsonb := new.raw_user_meta_data;
begin
  insert into public.profiles as p (id, email, display_name, language, time_zone)
  values (
    new.id,
    lower(new.email),
    left(coalesce(private.one_line(given ->> 'display_name'), split_part(new.email, '@', 1)), 60),
    case when given ->> 'language' in ('en', 'pt') then given ->> 'language' else 'es' end,
    coalesce(private.known_time_zone(given ->> 'time_zone'), 'UTC')
  )
  on conflict (id) do update set email = excluded.email, confirmed_at = null where p.email <> excluded.email;
  return null;
end $$;

create trigger follow_login after insert or update of email on auth.users
for each row when (new.email <> '') execute function private.follow_login();

create function private.profile_json(profile public.profiles) returns jsonb
language sql stable
return to_jsonb(profile) - 'confirmed_at' - 'created_at';

create function public.update_profile(changes jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  me public.profiles := private.locked_caller();
  wanted public.profiles;
begin
  if changes - array['display_name', 'phone', 'vessel_name', 'language', 'time_zone', 'default_interval_s'] <> '{}' then
    perform private.refuse(400, 'invalid_request');
  end if;
  wanted := jsonb_populate_record(me, changes);

  -- The auth service's mail templates read the language from the login's metadata.
  if wanted.language <> me.language then
    update auth.users u
    set raw_user_meta_data = coalesce(u.raw_user_meta_data, '{}') || jsonb_build_object('language', wanted.language)
    where u.id = me.id;
  end if;

  update public.profiles p
  set display_name = private.clean_text(private.one_line(wanted.display_name), 60),
      vessel_name = private.clean_text(private.one_line(wanted.vessel_name), 60),
      phone = nullif(wanted.phone, ''),
      language = wanted.language,
      time_zone = coalesce(private.known_time_zone(wanted.time_zone), me.time_zone),
      default_interval_s = wanted.default_interval_s
  where p.id = me.id
  returning * into me;
  return private.profile_json(me);
exception when data_exception or check_violation or not_null_violation then
  perform private.refuse(400, 'invalid_request');
end $$;

create function public.accept_disclaimer() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
begin
  update public.profiles p set disclaimer_accepted_at = coalesce(p.disclaimer_accepted_at, now())
  where p.id = me.id
  returning * into me;
  return private.profile_json(me);
end $$;

revoke all on function public.update_profile, public.accept_disclaimer from public, anon, authenticated;
grant execute on function public.update_profile, public.accept_disclaimer to authenticated;
