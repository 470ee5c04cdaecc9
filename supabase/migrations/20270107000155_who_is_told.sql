create type private.recipient as (audience text, user_id uuid, link_id uuid);

-- The callers of this and of what follows hold the alert's row lock, so that nobody is told twice.
create function private.tell(alert public.alerts, news text, recipients private.recipient[]) returns void
language plpgsql set search_path = '' as $$
declare
  insists constant boolean := alert.kind = 'sos' and news in ('alert_raised', 'alert_reopened');
begin
  with told as (
    insert into public.notices (kind, alert_id, audience, user_id, link_id, repeat_at)
    select news, alert.id, r.audience, r.user_id, r.link_id,
      case when insists and r.audience = 'contact' then now() + interval '2 minutes' end
    from unnest(recipients) r
    -- Skips a profile that is being deleted. Its foreign key check would block the alert, and then fail it.
    where r.user_id is null or exists (select from public.profiles p where p.id = r.user_id for key share skip locked)
    returning id, audience, user_id
  )
  insert into public.deliveries (notice_id, channel)
  select t.id, 'push' from told t where t.audience <> 'operator' and t.user_id is not null
  union all
  select t.id, 'mail' from told t where t.audience in ('contact', 'operator');
end $$;

create function private.the_mariner(alert public.alerts) returns private.recipient[]
language sql immutable
return case when alert.user_id is not null then array[('mariner', alert.user_id, null)::private.recipient] end;

create function private.the_operators() returns private.recipient[]
language plpgsql stable set search_path = '' as $$
begin
  return array(select ('operator', p.id, null)::private.recipient from public.profiles p where p.role = 'operator');
end $$;

create function private.those_told(alert public.alerts, variadic audiences text[]) returns private.recipient[]
language sql stable
return array(
  select (n.audience, n.user_id, n.link_id)::private.recipient from private.standing_notices n
  where n.alert_id = alert.id and n.kind = 'alert_raised' and n.audience = any (audiences)
);

-- Tells the contacts and nearby vessels that have not been told yet. A contact who is nearby is told as a contact.
create function private.tell_newcomers(alert public.alerts, as_of timestamptz default now()) returns integer
language plpgsql set search_path = '' as $$
declare
  contacts private.recipient[] := '{}';
  vessels private.recipient[] := '{}';
  newcomers integer;
begin
  if alert.kind <> 'report' then
    contacts := array(
      select ('contact', l.contact_user_id, l.id)::private.recipient from public.contact_links l
      where l.mariner_id = alert.user_id and (l.status = 'active' or l.status = 'pending' and not alert.limited)
        and l.id not in (select n.link_id from public.notices n where n.alert_id = alert.id and n.audience = 'contact')
    );
  end if;

  if alert.kind <> 'test' and alert.lat is not null and not alert.limited then
    vessels := array(
      select ('vessel', v.id, null)::private.recipient from (
        select private.vessels_near(alert.lat, alert.lon, as_of)
        except (
          select alert.user_id
          union all select c.user_id from unnest(contacts) c
          union all select n.user_id from private.standing_notices n where n.alert_id = alert.id and n.audience <> 'operator'
        )
      ) as v (id)
    );
  end if;

  newcomers := cardinality(contacts || vessels);
  if newcomers > 0 then
    perform private.tell(alert, 'alert_raised', contacts || vessels);
    perform private.log_event(alert.id, 'told',
      details => jsonb_build_object('contacts', cardinality(contacts), 'vessels', cardinality(vessels)));
  end if;
  return newcomers;
end $$;

-- An alert ended or was reopened: everyone who was told is told again.
create function private.tell_again(alert public.alerts, news text) returns void
language plpgsql set search_path = '' as $$
begin
  update public.notices n set superseded = true, repeat_at = null where n.alert_id = alert.id and not n.superseded;
  perform private.tell(alert, news, private.those_told(alert, 'contact', 'vessel') || private.the_operators() || private.the_mariner(alert));
end $$;

-- Each person's latest notice that an alert began or ended. It is the one whose delivery the screens show.
create view private.latest_notices as
select n.* from private.standing_notices n
where n.kind in ('alert_raised', 'alert_cancelled', 'alert_closed', 'alert_reopened') and not n.superseded;

-- The end of one SOS is not "safe" while the same person has another open. This gives that other one.
create function private.another_open(alert public.alerts) returns uuid
language plpgsql stable set search_path = '' as $$
begin
  if alert.kind <> 'sos' or private.is_open(alert.state) then
    return null;
  end if;
  return (
    select a.id from public.alerts a where a.user_id = alert.user_id and a.kind = 'sos' and private.is_open(a.state)
    order by a.received_at desc limit 1
  );
end $$;

create function private.alert_facts(notice public.notices) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  alert public.alerts;
  facts jsonb;
begin
  select * into alert from public.alerts a where a.id = notice.alert_id;

  -- A message that was held up must not contradict a later one: no "SOS" after "safe", no "closed" once reopened.
  if alert.kind <> 'test' and not (case notice.kind
    when 'alert_cancelled' then alert.state = 'cancelled'
    when 'alert_closed' then alert.state = 'closed'
    when 'alert_acknowledged' then alert.state = 'acknowledged'
    when 'alert_unanswered' then alert.state = 'sent'
    else private.is_open(alert.state)
  end) then
    return null;
  end if;

  facts := private.summary_json(alert, notice.audience);
  -- A pending contact's address may be mistyped, so a test gives it neither position nor phone number.
  if alert.kind = 'test' and notice.user_id is null then
    facts := jsonb_set(facts, '{mariner,phone}', 'null') || '{"fix": null}';
  end if;

  return facts || jsonb_build_object('another_open', private.another_open(alert));
end $$;

insert into private.notice_kinds (kind, facts)
select 'alert_' || news, 'private.alert_facts'
from unnest('{raised,located,unanswered,acknowledged,cancelled,closed,reopened}'::text[]) news;
