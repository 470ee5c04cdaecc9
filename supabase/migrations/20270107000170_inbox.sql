-- Other people's alerts that each account was told of. One told as a vessel and then made a contact reads as a contact.
create view private.received_notices as
select distinct on (n.user_id, n.alert_id) n.user_id, n.alert_id, n.audience, n.created_at as told_at, n.opened_at
from private.latest_notices n
where n.audience in ('contact', 'vessel')
order by n.user_id, n.alert_id, n.audience;

create function private.received_json(notice private.received_notices, alert public.alerts) returns jsonb
language sql stable
return private.summary_json(alert, notice.audience) || (to_jsonb(notice) - 'user_id' - 'alert_id');

create function public.inbox() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
begin
  return jsonb_build_object(
    'server_time', now(),
    'alerts', array(
      select private.received_json(n, a) from private.received_notices n join public.alerts a on a.id = n.alert_id
      where n.user_id = me.id and case
        when a.kind = 'test' then a.received_at > now() - interval '1 hour'
        else private.is_open(a.state) or a.ended_at > now() - interval '24 hours' and private.another_open(a) is null
      end
      order by n.told_at desc
    ),
    'notices', array(
      select jsonb_build_object(
        'id', n.id, 'kind', n.kind, 'subject_id', n.subject_id, 'about_name', p.display_name, 'created_at', n.created_at
      )
      from private.standing_notices n
      join private.notice_kinds k on k.kind = n.kind
      left join public.profiles p on p.id = n.about_id
      where n.user_id = me.id and n.created_at > now() - interval '7 days'
        and n.alert_id is null and n.opened_at is null and k.in_app
      order by n.created_at desc
    )
  );
end $$;

create function public.received_alert(alert_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
  received jsonb;
begin
  select private.received_json(n, a) into received
  from private.received_notices n join public.alerts a on a.id = n.alert_id
  where n.user_id = me.id and n.alert_id = received_alert.alert_id;
  if not found then
    perform private.refuse(404, 'not_found');
  end if;
  return received;
end $$;

create function private.mark_alert_opened(opened_alert uuid, reader uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform from public.alerts a where a.id = opened_alert for no key update;
  with opened as (
    update public.notices n set opened_at = now(), repeat_at = null
    where n.alert_id = opened_alert and n.user_id = reader and n.opened_at is null
    returning n.kind, n.audience
  )
  insert into public.alert_events (alert_id, kind, details)
  select opened_alert, 'opened', jsonb_build_object('audience', o.audience)
  from opened o where o.kind = 'alert_raised' and o.audience in ('contact', 'vessel');
end $$;

create function public.open_alert(alert_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  if public.received_alert(alert_id) ->> 'opened_at' is null then
    perform private.mark_alert_opened(alert_id, auth.uid());
  end if;
  return public.received_alert(alert_id);
end $$;

create function public.open_notice(notice_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
  its_alert uuid;
begin
  select n.alert_id into its_alert from private.standing_notices n where n.id = notice_id and n.user_id = me.id;
  if not found then
    perform private.refuse(404, 'not_found');
  elsif its_alert is not null then
    perform private.mark_alert_opened(its_alert, me.id);
  else
    update public.notices n set opened_at = now() where n.id = notice_id and n.opened_at is null;
  end if;
end $$;

revoke all on function public.inbox, public.received_alert, public.open_alert, public.open_notice from public, anon, authenticated;
grant execute on function public.inbox, public.received_alert, public.open_alert, public.open_notice to authenticated;
