-- When an alert lost the last of its words, after its account was deleted. It is kept a year from then.
alter table public.alerts add anonymised_at timestamptz;
create index alerts_without_account on public.alerts (anonymised_at) where user_id is null;

-- Matches someone's name, vessel and address as whole words, and their number however it is spaced.
create function private.mention_pattern(person public.profiles) returns text
language sql immutable
return concat_ws('|',
  (
    select string_agg('(?<!\w)' || regexp_replace(name, '[][\\.^$*+?(){}|]', '\\\&', 'g') || '(?!\w)', '|')
    from unnest(array[person.email, person.display_name, person.vessel_name]) name
  ),
  array_to_string(string_to_array(right(ltrim(person.phone, '+'), 9), null), '\D{0,2}')
);

-- Masks a pattern in all that people wrote about these alerts and drifts. A null pattern removes the whole text.
create function private.mask_words(alert_ids uuid[], drift_ids uuid[], pattern text) returns void
language sql set search_path = '' as $$
  update public.alerts a
  set note = regexp_replace(a.note, pattern, '…', 'gi'),
      ack_message = regexp_replace(a.ack_message, pattern, '…', 'gi'),
      close_note = regexp_replace(a.close_note, pattern, '…', 'gi')
  where a.id = any (alert_ids);

  update public.alert_events e set message = regexp_replace(e.message, pattern, '…', 'gi')
  where e.alert_id = any (alert_ids) and e.message is not null;

  update public.drift_shares s set message = regexp_replace(s.message, pattern, '…', 'gi')
  where s.drift_id = any (drift_ids || array(select d.id from public.drift_runs d where d.alert_id = any (alert_ids)));
$$;

-- No pattern can find a nickname, so the person's own alerts keep no words at all.
create function private.anonymise_alerts(alert_ids uuid[]) returns void
language sql set search_path = '' as $$
  select private.mask_words(alert_ids, '{}', null);
  update public.alerts a set anonymised_at = now() where a.id = any (alert_ids);
$$;

-- What the foreign keys' cascades cannot do. As a trigger, it also covers a login deleted in the dashboard.
create function private.forget_person() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- Other people's records keep their words, less any mention of this person.
  perform private.mask_words(
    array(
      select a.id from public.alerts a where a.user_id = old.id
      union select n.alert_id from public.notices n where n.user_id = old.id
      union select d.alert_id from public.notices n join public.drift_runs d on d.id = n.subject_id where n.user_id = old.id
      union select e.alert_id from public.alert_events e where e.operator_id = old.id
    ),
    array(
      select n.subject_id from public.notices n where n.user_id = old.id
      union select s.drift_id from public.drift_shares s where s.operator_id = old.id
    ),
    private.mention_pattern(old)
  );
  -- An open report describes someone who is still in the water. The sweep takes its words once it has ended.
  perform private.anonymise_alerts(array(
    select a.id from public.alerts a where a.user_id = old.id and (a.kind = 'test' or not private.is_open(a.state))
  ));

  -- The rescue team's drifts stay with the team, and with those who received them.
  with handed_over as (
    update public.drift_runs d set owner_id = heir.id
    from (select p.id from public.profiles p where p.role = 'operator' and p.id <> old.id order by p.created_at limit 1) heir
    where d.owner_id = old.id and d.source = 'rescue'
    returning d.id
  )
  update public.notices n set about_id = null from handed_over h where n.subject_id = h.id;

  -- A login that never signed in is only an address that someone typed, and its invitations stand.
  if coalesce(old.confirmed_at, old.disclaimer_accepted_at) is not null then
    delete from public.contact_links l where l.invite_email = old.email;
  end if;
  return old;
end $$;

create trigger forget_person before delete on public.profiles
for each row execute function private.forget_person();

-- Years of fixes can take longer than the 8 s that Supabase allows a signed-in call.
create function public.delete_account() returns jsonb
language plpgsql security definer set search_path = '' set statement_timeout = '60s' as $$
declare
  me public.profiles := private.locked_caller();
begin
  -- An operator may be reopening one.
  perform from public.alerts a where a.user_id = me.id order by a.id for no key update;
  if exists (select from public.alerts a where a.user_id = me.id and a.kind = 'sos' and private.is_open(a.state)) then
    perform private.refuse(409, 'sos_open');
  -- Contacts' notices go with their links, and whoever heard "SOS" must first hear how it ended.
  elsif exists (
    select from public.alerts a join private.latest_notices n on n.alert_id = a.id
    where a.user_id = me.id and a.kind = 'sos' and a.ended_at > now() - interval '10 minutes'
      and n.audience = 'contact' and private.delivery_json(n.id) ->> 'state' = 'queued'
  ) then
    perform private.refuse(409, 'sos_ending');
  -- Another of the account's phones may be at sea. A trip gone silent, as on a lost phone, is no obstacle.
  elsif exists (select from public.trips t where t.user_id = me.id and t.state = 'active') then
    perform private.refuse(409, 'trip_open');
  end if;

  delete from auth.users u where u.id = me.id;
  return jsonb_build_object('deleted', me.id);
end $$;

create function private.sweep_old_records(as_of timestamptz) returns integer
language plpgsql set search_path = '' as $$
declare
  ended constant uuid[] := array(
    select a.id from public.alerts a where a.user_id is null and a.ended_at > coalesce(a.anonymised_at, '-infinity')
    limit 100 for no key update skip locked
  );
  removed integer;
begin
  perform private.anonymise_alerts(ended);
  delete from public.alerts a where a.id = any (array(
    select o.id from public.alerts o
    where o.user_id is null and o.anonymised_at <= as_of - interval '1 year' and (o.kind = 'test' or not private.is_open(o.state))
    limit 100 for update skip locked
  ));
  get diagnostics removed = row_count;
  return cardinality(ended) + removed;
end $$;
insert into private.sweep_steps (step) values ('private.sweep_old_records');

revoke all on function public.delete_account from public, anon, authenticated;
grant execute on function public.delete_account to authenticated;
