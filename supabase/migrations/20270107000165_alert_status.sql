create function private.own_alert(alert_id uuid) returns public.alerts
language plpgsql stable set search_path = '' as $$
declare
  me public.profiles := private.caller();
  alert public.alerts;
begin
  select * into alert from public.alerts a where a.id = alert_id and a.user_id = me.id;
  if not found then
    perform private.refuse(404, 'not_found');
  end if;
  return alert;
end $$;

-- The mariner's contacts and how the alert reached each. Operators also get phones, and those not told.
create function private.told_contacts_json(alert public.alerts, for_operator boolean) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return to_jsonb(array(
    select jsonb_build_object(
      'link_id', l.id, 'user_id', p.id, 'name', p.display_name, 'email', coalesce(p.email, l.invite_email),
      'delivery', private.delivery_json(n.id)
    ) || case when for_operator then jsonb_build_object('phone', p.phone) else '{}' end
    from public.contact_links l
    left join public.profiles p on p.id = l.contact_user_id
    left join private.latest_notices n on n.alert_id = alert.id and n.link_id = l.id
    where l.mariner_id = alert.user_id and l.status <> 'revoked' and (n.id is not null or for_operator and alert.kind = 'sos')
    order by l.created_at, l.invite_email
  ));
end $$;

create function public.alert_status(alert_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  alert public.alerts := private.own_alert(alert_id);
begin
  return private.summary_json(alert, 'mariner') || jsonb_build_object(
    'server_time', now(),
    'limited', alert.limited,
    'contacts', private.told_contacts_json(alert, false),
    'vessels', (
      select jsonb_build_object(
        'told', count(*), 'sent', count(coalesce(n.opened_at, d.sent_at)), 'opened', count(n.opened_at)
      )
      from private.latest_notices n join public.deliveries d on d.notice_id = n.id
      where n.alert_id = alert.id and n.audience = 'vessel'
    ),
    'own_delivery', (
      select private.delivery_json(n.id) from private.latest_notices n
      where n.alert_id = alert.id and n.audience = 'mariner' and alert.kind = 'test'
    ),
    'health', private.health_json()
  );
end $$;

revoke all on function public.alert_status from public, anon, authenticated;
grant execute on function public.alert_status to authenticated;
