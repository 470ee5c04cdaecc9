create table public.contact_links (
  id uuid primary key default gen_random_uuid(),
  mariner_id uuid not null references public.profiles on delete cascade,
  contact_user_id uuid references public.profiles on delete cascade,
  invite_email text not null check (invite_email = lower(invite_email)),
  status text not null default 'pending' check (status in ('pending', 'active', 'revoked')),
  created_at timestamptz not null default now(),
  check (status = 'revoked' or (status = 'active') = (contact_user_id is not null))
);
create unique index on public.contact_links (invite_email, mariner_id) where status <> 'revoked';
create index on public.contact_links (mariner_id);
create index on public.contact_links (contact_user_id);

alter table public.contact_links enable row level security;
revoke all on public.contact_links from anon, authenticated;
grant select on public.contact_links to authenticated;
grant select, insert, update, delete on public.contact_links to service_role;
create policy either_side on public.contact_links for select to authenticated
using (status <> 'revoked' and (select auth.uid()) in (mariner_id, contact_user_id));
