-- `facts` names a function, with its schema, from a notice to the JSON that its composer needs. It runs at
-- each try, so that a late message is current; null withdraws the notice.
create table private.notice_kinds (
  kind text primary key,
  facts text not null,
  in_app boolean not null default true
);

-- One thing told to one person. It holds no text or address: those are worked out when it is sent.
create table public.notices (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  audience text not null check (audience in ('contact', 'vessel', 'operator', 'mariner')),
  user_id uuid references public.profiles on delete cascade,
  -- For a contact: the address of one with no account, and the link whose end also ends their access.
  link_id uuid references public.contact_links on delete cascade,
  alert_id uuid references public.alerts on delete cascade,
  -- What and whom any other notice is about.
  subject_id uuid,
  about_id uuid references public.profiles on delete cascade,
  details jsonb not null default '{}',
  created_at timestamptz not null default clock_timestamp(),
  opened_at timestamptz,
  -- Its alert has since ended or been reopened.
  superseded boolean not null default false,
  repeat_at timestamptz,
  repeats integer not null default 0,
  check (user_id is not null or link_id is not null)
);
create index on public.notices (user_id, created_at);
create index on public.notices (alert_id, user_id) where alert_id is not null;
create index on public.notices (link_id) where link_id is not null;
create index on public.notices (subject_id) where subject_id is not null;
create index on public.notices (about_id) where about_id is not null;
create index on public.notices (repeat_at) where repeat_at is not null;

create table public.deliveries (
  notice_id uuid not null references public.notices on delete cascade,
  channel text not null check (channel in ('push', 'mail')),
  state text not null default 'queued' check (state in ('queued', 'sent', 'failed', 'not_configured')),
  problem text check (problem in ('unset', 'no_device', 'unreachable', 'rejected', 'withdrawn')),
  attempts integer not null default 0,
  queued_at timestamptz not null default now(),
  -- The next try. Claiming moves it on, so that what a dead function had claimed comes round again.
  due_at timestamptz not null default now(),
  sent_at timestamptz,
  primary key (notice_id, channel)
);
create index deliveries_due on public.deliveries (channel, due_at) where state = 'queued';

alter table public.notices enable row level security;
alter table public.deliveries enable row level security;
revoke all on public.notices, public.deliveries from anon, authenticated;
grant select, insert, update, delete on public.notices, public.deliveries to service_role;

-- The notices that their recipient may still see.
create view private.standing_notices as
select n.* from public.notices n
where n.link_id is null or (select l.status from public.contact_links l where l.id = n.link_id) <> 'revoked';

-- Tells one person of something other than an alert. A contact needs only `link_id`.
create function private.notify(
  kind text, audience text, channels text[] default '{push,mail}', user_id uuid default null,
  link_id uuid default null, subject_id uuid default null, about_id uuid default null, details jsonb default '{}'
) returns uuid
language plpgsql set search_path = '' as $$
declare
  account uuid := coalesce(user_id, (select l.contact_user_id from public.contact_links l where l.id = link_id));
  made uuid;
begin
  insert into public.notices (kind, audience, user_id, link_id, subject_id, about_id, details)
  values (kind, audience, account, link_id, subject_id, about_id, details)
  returning id into made;
  insert into public.deliveries (notice_id, channel)
  select made, c from unnest(channels) c where c = 'mail' or account is not null;
  return made;
end $$;

-- Starts afresh whatever has failed or waits for a retry. A delivery in flight has no problem, and is left alone.
create function private.resend(notice_id uuid) returns void
language sql set search_path = '' as $$
  update public.deliveries d set state = 'queued', problem = null, attempts = 0, queued_at = now(), due_at = now()
  where d.notice_id = resend.notice_id and d.problem is not null;
$$;

create function private.delivery_json(notice_id uuid) returns jsonb
language plpgsql stable strict set search_path = '' as $$
begin
  return (
    select jsonb_build_object(
      'state', case
        when n.opened_at is not null then 'opened'
        else (array_agg(d.state order by array_position('{sent,queued,failed,not_configured}', d.state)))[1]
      end,
      'opened_at', n.opened_at, 'push', null, 'mail', null
    ) || jsonb_object_agg(d.channel, to_jsonb(d) - 'channel')
    from public.notices n
    cross join lateral (
      -- A push that went out stays sent while its repeats come and go.
      select o.channel, o.sent_at,
        case when o.sent_at is null then o.state else 'sent' end as state,
        case when o.sent_at is null then o.problem end as problem
      from public.deliveries o where o.notice_id = n.id
    ) d
    where n.id = delivery_json.notice_id
    group by n.opened_at
  );
end $$;
