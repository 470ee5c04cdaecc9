-- The sweep's steps for open alerts. Each skips the rows that a request or another sweep holds.

-- Vessels that have come within range of an open SOS, and contacts added since it was raised.
create function private.sweep_newcomers(as_of timestamptz) returns integer
language plpgsql set search_path = '' as $$
declare
  alert public.alerts;
  told integer := 0;
begin
  for alert in
    select * from public.alerts a where a.kind = 'sos' and a.dismissed_at is null and private.is_open(a.state)
    for no key update skip locked
  loop
    told := told + private.tell_newcomers(alert, as_of);
  end loop;
  return told;
end $$;

-- An SOS push to a contact repeats every 2 minutes until opened, at most 10 times.
create function private.sweep_repeats(as_of timestamptz) returns integer
language plpgsql set search_path = '' as $$
declare
  repeated integer;
begin
  with due as (
    update public.notices n
    set repeats = n.repeats + 1, repeat_at = case when n.repeats + 1 < 10 then as_of + interval '2 minutes' end
    where n.id = any (array(select o.id from public.notices o where o.repeat_at <= as_of for no key update skip locked))
    returning n.id, n.user_id
  )
  insert into public.deliveries as d (notice_id, channel)
  select due.id, 'push' from due where due.user_id is not null
  on conflict (notice_id, channel) do update set state = 'queued', problem = null, attempts = 0, due_at = now() where d.state <> 'queued';
  get diagnostics repeated = row_count;
  return repeated;
end $$;

-- Operators are mailed every 2 minutes until one acknowledges. The first time, mariner and family are told to call.
create function private.sweep_unanswered(as_of timestamptz) returns integer
language plpgsql set search_path = '' as $$
declare
  alert public.alerts;
  escalated integer := 0;
begin
  for alert in
    select * from public.alerts a
    where a.kind <> 'test' and a.dismissed_at is null and a.state = 'sent'
      and coalesce(a.escalated_at, a.waiting_since) <= as_of - interval '2 minutes'
    for no key update skip locked
  loop
    -- While mail is down, reminders do not pile up behind the one that waits.
    perform private.tell(alert, 'alert_unanswered', array(
      select o from unnest(private.the_operators()) o
      where not exists (
        select from public.notices n join public.deliveries d on d.notice_id = n.id
        where n.alert_id = alert.id and n.user_id = o.user_id and n.audience = 'operator' and d.state = 'queued'
      )
    ));
    if alert.escalated_at is null then
      perform private.log_event(alert.id, 'unanswered');
      perform private.tell(alert, 'alert_unanswered', private.the_mariner(alert) || private.those_told(alert, 'contact'));
    end if;
    update public.alerts a set escalated_at = as_of where a.id = alert.id;
    escalated := escalated + 1;
  end loop;
  return escalated;
end $$;

insert into private.sweep_steps (step)
values ('private.sweep_newcomers'), ('private.sweep_repeats'), ('private.sweep_unanswered');
