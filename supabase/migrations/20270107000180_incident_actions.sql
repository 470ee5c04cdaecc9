-- Each action locks the alert and does nothing if it is already done, so that two operators, or one double
-- click, give one outcome. Each answers with the incident as it then stands.
create function private.locked_incident(alert_id uuid) returns public.alerts
language plpgsql set search_path = '' as $$
begin
  perform private.operator();
  perform from public.alerts a where a.id = alert_id for no key update;
  return private.incident(alert_id);
end $$;

create function public.acknowledge_incident(alert_id uuid, message text default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  alert public.alerts := private.locked_incident(alert_id);
begin
  if not private.is_open(alert.state) then
    perform private.refuse(409, 'alert_ended');
  elsif alert.state = 'sent' then
    update public.alerts a
    set state = 'acknowledged', ack_by = auth.uid(), ack_at = now(), ack_message = private.clean_text(message, 280)
    where a.id = alert.id
    returning * into alert;
    perform private.log_event(alert.id, 'acknowledged', alert.ack_by, alert.ack_message);
    -- Contacts who were told that nobody had acknowledged must hear that somebody has.
    perform private.tell(alert, 'alert_acknowledged',
      private.the_mariner(alert) || case when alert.escalated_at is not null then private.those_told(alert, 'contact') end);
  end if;
  return public.incident_detail(alert.id);
end $$;

create function public.close_incident(alert_id uuid, reason text, note text default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  alert public.alerts := private.locked_incident(alert_id);
  why constant text := private.clean_text(note, 280);
begin
  if reason is null or reason = 'other' and why is null then
    perform private.refuse(400, 'invalid_request');
  elsif alert.state = 'cancelled' then
    perform private.refuse(409, 'alert_ended');
  elsif alert.state <> 'closed' then
    update public.alerts a
    set state = 'closed', ended_at = now(), dismissed_at = now(), closed_by = auth.uid(), close_reason = reason, close_note = why
    where a.id = alert.id
    returning * into alert;
    perform private.log_event(alert.id, 'closed', alert.closed_by, why, jsonb_build_object('reason', reason));
    perform private.tell_again(alert, 'alert_closed');
  end if;
  return public.incident_detail(alert.id);
exception when check_violation then
  perform private.refuse(400, 'invalid_request');
end $$;

create function public.reopen_incident(alert_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  alert public.alerts := private.locked_incident(alert_id);
begin
  if not private.is_open(alert.state) then
    update public.alerts a
    set state = 'sent', waiting_since = now(), escalated_at = null, ack_by = null, ack_at = null, ack_message = null,
        ended_at = null, dismissed_at = null, closed_by = null, close_reason = null, close_note = null
    where a.id = alert.id
    returning * into alert;
    perform private.log_event(alert.id, 'reopened', auth.uid());
    perform private.tell_again(alert, 'alert_reopened');
    perform private.tell_newcomers(alert);
  end if;
  return public.incident_detail(alert.id);
end $$;

create function public.dismiss_incident(alert_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  alert public.alerts := private.locked_incident(alert_id);
begin
  if private.is_open(alert.state) then
    perform private.refuse(409, 'alert_open');
  elsif alert.dismissed_at is null then
    update public.alerts a set dismissed_at = now() where a.id = alert.id;
    perform private.log_event(alert.id, 'dismissed', auth.uid());
  end if;
  return public.incident_detail(alert.id);
end $$;

revoke all on function public.acknowledge_incident, public.close_incident, public.reopen_incident, public.dismiss_incident
from public, anon, authenticated;
grant execute on function public.acknowledge_incident, public.close_incident, public.reopen_incident, public.dismiss_incident
to authenticated;
