-- A deleted waypoint keeps its row, with no name or position, so that a late request cannot bring it back.
create table public.waypoints (
  id uuid primary key,
  user_id uuid not null references public.profiles on delete cascade,
  name text check (char_length(name) between 1 and 40),
  lat float8 check (lat between -90 and 90),
  lon float8 check (lon between -180 and 180),
  created_at timestamptz not null default now(),
  -- When the user last changed each, by the server's clock.
  renamed_at timestamptz,
  moved_at timestamptz,
  check (num_nulls(name, lat, lon) in (0, 3))
);
create index on public.waypoints (user_id, created_at, id);

-- The plan decides how many are shown, so clients read them through read_logbook.
alter table public.waypoints enable row level security;
revoke all on public.waypoints from anon, authenticated;
grant select, insert, update, delete on public.waypoints to service_role;

create function private.waypoint_json(waypoint public.waypoints) returns jsonb
language sql stable
return case when waypoint.name is not null then jsonb_build_object(
  'id', waypoint.id, 'name', waypoint.name, 'lat', waypoint.lat, 'lon', waypoint.lon, 'created_at', waypoint.created_at
) end;

-- Which of 64 parts of the logbook holds it.
create function private.waypoint_part(id uuid) returns text
language sql immutable
return (get_byte(uuid_send(id), 0) % 64)::text;

create function private.waypoint_receipt(waypoint public.waypoints) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  if waypoint.id is null then
    perform private.refuse(409, 'id_taken');
  end if;
  return jsonb_build_object('part', private.waypoint_part(waypoint.id), 'waypoint', private.waypoint_json(waypoint));
end $$;

-- Adds or edits. The later change of name wins, and the later change of position, in whatever order they arrive.
create function public.save_waypoint(waypoint jsonb, clock timestamptz default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  me public.profiles := private.locked_caller();
  allowed constant integer := (select l.waypoints from private.plan_limits l where l.plan = private.entitlement(me));
  given public.waypoints;
  stored public.waypoints;
begin
  given := jsonb_populate_record(given, waypoint);
  given.user_id := me.id;
  given.name := private.clean_text(private.one_line(given.name), 40);
  given.created_at := coalesce(private.server_time(given.created_at, clock), now());
  given.renamed_at := private.server_time(given.renamed_at, clock);
  given.moved_at := private.server_time(given.moved_at, clock);
  if num_nulls(given.id, given.name, given.lat, given.lon) > 0 then
    perform private.refuse(400, 'invalid_request');
  end if;

  if not exists (select from public.waypoints w where w.id = given.id) then
    if allowed = 0 then
      perform private.refuse(403, 'waypoints_not_in_plan');
    elsif allowed is not null
      and allowed <= (select count(*) from public.waypoints w where w.user_id = me.id and w.name is not null) then
      perform private.refuse(422, 'too_many_waypoints', allowed);
    end if;
  end if;

  insert into public.waypoints as w values (given.*)
  on conflict (id) do update set (name, lat, lon, renamed_at, moved_at) = (
    select case when renamed then given.name else w.name end,
           case when moved then given.lat else w.lat end,
           case when moved then given.lon else w.lon end,
           greatest(given.renamed_at, w.renamed_at),
           greatest(given.moved_at, w.moved_at)
    from (values (
      w.name is not null and given.renamed_at > coalesce(w.renamed_at, '-infinity'),
      w.name is not null and given.moved_at > coalesce(w.moved_at, '-infinity')
    )) as later (renamed, moved)
  )
  where w.user_id = me.id
  returning * into stored;
  return private.waypoint_receipt(stored);
exception when data_exception or check_violation then
  perform private.refuse(400, 'invalid_request');
end $$;

create function public.delete_waypoint(waypoint_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  me public.profiles := private.locked_caller();
  stored public.waypoints;
begin
  insert into public.waypoints as w (id, user_id) values (waypoint_id, me.id)
  on conflict (id) do update set name = null, lat = null, lon = null where w.user_id = me.id
  returning * into stored;
  return private.waypoint_receipt(stored);
end $$;

revoke all on function public.save_waypoint, public.delete_waypoint from public, anon, authenticated;
grant execute on function public.save_waypoint, public.delete_waypoint to authenticated;
