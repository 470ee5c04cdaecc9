-- Tells each trip's chosen contacts, and withdraws what this news contradicts if that is still waiting to go.
-- The caller holds the trips' row locks, so that nobody is told twice.
create function private.tell_trip_contacts(trip_ids uuid[], news text, variadic contradicted text[]) returns integer
language plpgsql set search_path = '' as $$
begin
  update public.notices n set superseded = true
  where n.subject_id = any (trip_ids) and n.kind = any (contradicted) and not n.superseded;

  with told as (
    insert into public.notices (kind, audience, user_id, link_id, subject_id, about_id)
    select news, 'contact', l.contact_user_id, l.id, t.id, t.user_id
    from public.trips t join public.contact_links l on l.mariner_id = t.user_id and l.id = any (t.contact_ids)
    where t.id = any (trip_ids) and l.status <> 'revoked'
    returning id, user_id
  )
  insert into public.deliveries (notice_id, channel)
  select told.id, c from told, unnest('{push,mail}'::text[]) c where c = 'mail' or told.user_id is not null;
  return coalesce(cardinality(trip_ids), 0);
end $$;

create function private.sweep_silence(as_of timestamptz) returns integer
language plpgsql set search_path = '' as $$
declare
  silent uuid[];
  recovered uuid[];
begin
  with changed as (
    update public.trips t set state = case t.state when 'active' then 'silent' else 'active' end
    where t.id = any (array(
      select o.id from public.trips o
      where o.state <> 'ended' and private.is_silent(o, as_of) <> (o.state = 'silent')
      for no key update skip locked
    ))
    returning t.id, t.state
  )
  select array_agg(c.id) filter (where c.state = 'silent'), array_agg(c.id) filter (where c.state = 'active')
  into silent, recovered from changed c;
  return private.tell_trip_contacts(silent, 'trip_silent', 'trip_recovered')
    + private.tell_trip_contacts(recovered, 'trip_recovered', 'trip_silent');
end $$;

create function private.sweep_overdue(as_of timestamptz) returns integer
language plpgsql set search_path = '' as $$
declare
  late uuid[];
  extended uuid[];
begin
  with changed as (
    update public.trips t set told_overdue = not t.told_overdue
    where t.id = any (array(
      select o.id from public.trips o
      where o.state <> 'ended' and private.is_overdue(o, as_of) <> o.told_overdue
      for no key update skip locked
    ))
    returning t.id, t.told_overdue
  )
  select array_agg(c.id) filter (where c.told_overdue), array_agg(c.id) filter (where not c.told_overdue)
  into late, extended from changed c;
  return private.tell_trip_contacts(late, 'trip_overdue', 'trip_extended')
    + private.tell_trip_contacts(extended, 'trip_extended', 'trip_overdue');
end $$;

insert into private.sweep_steps (step) values ('private.sweep_silence'), ('private.sweep_overdue');

-- Contacts who were left worrying hear of the end. An ordinary end is no news.
create function private.tell_trip_ended() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.tell_trip_contacts(array[new.id], 'trip_ended', 'trip_silent', 'trip_recovered', 'trip_overdue', 'trip_extended');
  return null;
end $$;

create trigger tell_trip_ended after update of state on public.trips
for each row when (new.state = 'ended' and (old.state = 'silent' or old.state = 'active' and old.told_overdue))
execute function private.tell_trip_ended();

create function private.trip_facts(notice public.notices) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  facts jsonb;
begin
  select private.watch_json(p, t) || jsonb_build_object('sos_open', exists (
    select from public.alerts a where a.user_id = p.id and a.kind = 'sos' and private.is_open(a.state)
  ))
  into facts
  from public.trips t join public.profiles p on p.id = t.user_id
  where t.id = notice.subject_id and not notice.superseded;

  -- A pending contact's address may be mistyped, so it gets neither position nor phone number.
  if notice.user_id is null then
    return jsonb_set(jsonb_set(facts, '{trip,fix}', 'null'), '{mariner,phone}', 'null');
  end if;
  return facts;
end $$;

insert into private.notice_kinds (kind, facts)
select 'trip_' || news, 'private.trip_facts' from unnest('{silent,recovered,overdue,extended,ended}'::text[]) news;
