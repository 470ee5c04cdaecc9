-- What the console and the test SOS say about the server. `state` is for push and mail.
create table private.health (
  part text primary key,
  state text not null default 'unknown' check (state in ('ok', 'unset', 'failing', 'unknown')),
  seen_at timestamptz
);
insert into private.health (part) values ('sweep'), ('console'), ('push'), ('mail');

create function private.health_json() returns jsonb
language sql stable
return (
  select jsonb_build_object(
    'sweep_at', max(h.seen_at) filter (where h.part = 'sweep'),
    'sweep_running', count(*) filter (where h.part = 'sweep' and h.seen_at > now() - interval '1 minute') > 0,
    'console_on_watch', count(*) filter (where h.part = 'console' and h.seen_at > now() - interval '90 seconds') > 0,
    'push', max(h.state) filter (where h.part = 'push'),
    'mail', max(h.state) filter (where h.part = 'mail')
  )
  from private.health h
);

-- Each row names a function, with its schema, that takes the time and returns how many things it did.
create table private.sweep_steps (
  step text primary key,
  position integer generated always as identity
);

create function public.list_sweep_steps() returns jsonb
language sql stable security definer set search_path = ''
return (select jsonb_agg(s.step order by s.position) from private.sweep_steps s);

-- A step a call, and so a transaction: one that fails or is slow holds up no other, and no alert.
create function public.run_sweep_step(step text) returns integer
language plpgsql security definer set search_path = '' as $$
declare
  routine regproc;
  done integer;
begin
  select s.step::regproc into strict routine from private.sweep_steps s where s.step = run_sweep_step.step;
  execute format('select %s($1)', routine) into done using now();
  return done;
end $$;

create function public.record_sweep(push_set boolean, mail_set boolean) returns void
language plpgsql security definer set search_path = '' as $$
begin
  update private.health h set seen_at = now() where h.part = 'sweep';
  update private.health h set state = case when sender.is_set then 'ok' else 'unset' end
  from (values ('push', push_set), ('mail', mail_set)) as sender (part, is_set)
  where h.part = sender.part and (h.state = 'unknown' or sender.is_set = (h.state = 'unset'));
end $$;

revoke all on function public.list_sweep_steps, public.run_sweep_step, public.record_sweep from public, anon, authenticated;
grant execute on function public.list_sweep_steps, public.run_sweep_step, public.record_sweep to service_role;
