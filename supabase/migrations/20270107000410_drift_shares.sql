-- One drift with one message to one person. Its notice says to whom, and how the delivery went.
create table public.drift_shares (
  notice_id uuid primary key references public.notices on delete cascade,
  drift_id uuid not null references public.drift_runs on delete cascade,
  operator_id uuid references public.profiles on delete set null,
  message text
);
create index on public.drift_shares (drift_id);
create index on public.drift_shares (operator_id);

alter table public.drift_shares enable row level security;
revoke all on public.drift_shares from anon, authenticated;
grant select, insert, update, delete on public.drift_shares to service_role;

create view private.shares as
select s.notice_id, s.drift_id, s.message, o.display_name as operator_name,
  n.created_at as shared_at, n.opened_at, n.user_id, coalesce(n.user_id, n.link_id) as recipient_id,
  p.display_name as name, coalesce(p.email, l.invite_email) as email,
  -- An address with no account may have been mistyped, so ending its link ends its access.
  l.status is distinct from 'revoked' as standing
from public.drift_shares s
join public.notices n on n.id = s.notice_id
left join public.profiles o on o.id = s.operator_id
left join public.profiles p on p.id = n.user_id
left join public.contact_links l on l.id = n.link_id;

-- The line and areas are left out: they are large, and the same for every recipient.
create function private.drift_share_facts(notice public.notices) returns jsonb
language sql stable
return (
  select jsonb_build_object(
    'message', s.message, 'operator_name', s.operator_name,
    'drift', jsonb_build_object(
      'id', d.id, 'object_type', d.object_type, 'hours', d.hours, 'demo', d.demo,
      'start_lat', d.start_lat, 'start_lon', d.start_lon, 'start_at', d.start_at
    )
  )
  from private.shares s join public.drift_runs d on d.id = s.drift_id
  where s.notice_id = notice.id
);
insert into private.notice_kinds (kind, facts) values ('drift_shared', 'private.drift_share_facts');

-- A mariner's own drift is not the rescue team's to share.
create function private.rescue_drift(drift_id uuid) returns public.drift_runs
language plpgsql stable set search_path = '' as $$
declare
  drift public.drift_runs;
begin
  perform private.operator();
  select * into drift from public.drift_runs d where d.id = drift_id and d.source = 'rescue';
  if not found then
    perform private.refuse(404, 'not_found');
  end if;
  return drift;
end $$;

create function public.drift_deliveries(drift_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  drift public.drift_runs := private.rescue_drift(drift_id);
begin
  return to_jsonb(array(
    select jsonb_build_object(
      'id', s.notice_id, 'drift_id', s.drift_id, 'recipient_id', s.recipient_id, 'name', s.name, 'email', s.email,
      'message', s.message, 'operator_name', s.operator_name, 'shared_at', s.shared_at,
      'delivery', private.delivery_json(s.notice_id)
    )
    from private.shares s where s.drift_id = drift.id
    order by s.shared_at desc
  ));
end $$;

-- The limits are mirrored by SHARE_LIMITS in domain/drift-share.ts.
create function public.share_drift(drift_id uuid, recipient_ids uuid[], message text default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  most_recipients constant integer := 50;
  drift public.drift_runs := private.rescue_drift(drift_id);
  words text := private.clean_text(message, 1000);
  wanted uuid;
  person record;
  told integer := 0;
begin
  if coalesce(cardinality(recipient_ids), 0) = 0 then
    perform private.refuse(400, 'invalid_request');
  elsif cardinality(recipient_ids) > most_recipients then
    perform private.refuse(422, 'too_many_recipients', most_recipients);
  end if;
  -- The second of two clicks waits here, and then finds the first one's shares.
  perform from public.drift_runs d where d.id = drift.id for no key update;

  foreach wanted in array recipient_ids loop
    select * into person from (
      select p.id as user_id, null::uuid as link_id, p.email from public.profiles p where p.id = wanted
      union all
      select l.contact_user_id, l.id, l.invite_email
      from public.contact_links l join public.alerts a on a.user_id = l.mariner_id
      where l.id = wanted and l.status <> 'revoked' and a.id = drift.alert_id and a.kind = 'sos'
    ) known;
    if not found then
      perform private.refuse(404, 'recipient_gone');
    end if;
    continue when exists (
      select from private.shares s
      where s.drift_id = drift.id and s.email = person.email and s.standing and s.message is not distinct from words
    );

    insert into public.drift_shares (notice_id, drift_id, operator_id, message)
    values (
      private.notify(
        'drift_shared', 'mariner', user_id => person.user_id, link_id => person.link_id,
        subject_id => drift.id, about_id => drift.owner_id
      ),
      drift.id, auth.uid(), words
    );
    told := told + 1;
  end loop;

  if told > 0 and drift.alert_id is not null then
    perform private.log_event(
      drift.alert_id, 'drift_shared', auth.uid(), words, jsonb_build_object('drift_id', drift.id, 'recipients', told)
    );
  end if;
  return public.drift_deliveries(drift.id);
end $$;

create function public.resend_drift(share_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  drift public.drift_runs := private.rescue_drift((select s.drift_id from public.drift_shares s where s.notice_id = share_id));
begin
  perform private.resend(share_id);
  return public.drift_deliveries(drift.id);
end $$;

revoke all on function public.drift_deliveries, public.share_drift, public.resend_drift from public, anon, authenticated;
grant execute on function public.drift_deliveries, public.share_drift, public.resend_drift to authenticated;
