-- A token stands for a phone, so it belongs to whichever account registered it last.
create table public.push_tokens (
  token text primary key check (octet_length(token) between 1 and 1024),
  user_id uuid not null references public.profiles on delete cascade,
  platform text not null check (platform in ('ios', 'android')),
  registered_at timestamptz not null default now()
);
create index on public.push_tokens (user_id);

alter table public.push_tokens enable row level security;
revoke all on public.push_tokens from anon, authenticated;
grant select, insert, update, delete on public.push_tokens to service_role;

create function public.register_push_token(user_id uuid, token text, platform text) returns void
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.push_tokens values (token, user_id, platform)
  on conflict on constraint push_tokens_pkey
  do update set user_id = excluded.user_id, platform = excluded.platform, registered_at = now();

  -- A phone registers at every launch, so whatever lies beyond an account's latest ten is a dead install.
  delete from public.push_tokens t where t.token = any (array(
    select o.token from public.push_tokens o where o.user_id = register_push_token.user_id
    order by o.registered_at desc offset 10
  ));
end $$;

create function public.forget_push_token(token text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
begin
  delete from public.push_tokens t where t.token = forget_push_token.token and t.user_id = me.id;
end $$;

revoke all on function public.register_push_token, public.forget_push_token from public, anon, authenticated;
grant execute on function public.register_push_token to service_role;
grant execute on function public.forget_push_token to authenticated;
