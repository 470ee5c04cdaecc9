create table public.subscriptions (
  provider_ref text primary key,
  user_id uuid not null references public.profiles on delete cascade,
  product text not null check (product in ('pro_m', 'pro_y', 'proplus_m', 'proplus_y')),
  status text not null check (status in ('active', 'past_due', 'canceled')),
  period_end timestamptz not null,
  -- When the provider's event that this row holds took place.
  occurred_at timestamptz not null
);
create index on public.subscriptions (user_id);
create index profiles_paying on public.profiles (plan_expires_at) where plan <> 'free';

alter table public.subscriptions enable row level security;
revoke all on public.subscriptions from anon, authenticated;
grant select, insert, update, delete on public.subscriptions to service_role;

-- This and the next are mirrored by isPaidUp and PRODUCTS in domain/subscription.ts.
create function private.is_paid_up(subscription public.subscriptions) returns boolean
language sql stable
return subscription.status <> 'past_due' and now() < subscription.period_end;

create function private.plan_of(product text) returns text
language sql immutable
return case when product in ('proplus_m', 'proplus_y') then 'pro_plus' else 'pro' end;

-- The best of an account's subscriptions that is paid up, or else the one last heard of.
create function private.leading_subscription(account uuid) returns public.subscriptions
language sql stable
return (
  select s from public.subscriptions s where s.user_id = account
  order by
    case when private.is_paid_up(s) then (private.plan_of(s.product) = 'pro_plus', s.period_end) end desc nulls last,
    s.occurred_at desc
  limit 1
);

-- The profile carries the plan and its end, so that every limit, and a phone with no signal, reads one row.
create function private.settle_plan(account uuid) returns void
language plpgsql set search_path = '' as $$
declare
  best public.subscriptions;
begin
  perform from public.profiles p where p.id = account for no key update;
  best := private.leading_subscription(account);
  update public.profiles p
  set plan = case when private.is_paid_up(best) then private.plan_of(best.product) else 'free' end,
      plan_expires_at = case when private.is_paid_up(best) then best.period_end end
  where p.id = account;
end $$;

-- Keeps the latest event of each subscription, so neither repeats nor the order of arrival matter. Gives false
-- for an event that changes nothing, as one for a deleted account does.
create function public.record_billing_event(event jsonb) returns boolean
language plpgsql security definer set search_path = '' as $$
declare
  news public.subscriptions := jsonb_populate_record(null::public.subscriptions, event);
  held public.subscriptions;
begin
  -- An event from the future would outrank every true one until then.
  if news.occurred_at > now() + interval '5 minutes' then
    perform private.refuse(400, 'invalid_request');
  end if;
  perform pg_advisory_xact_lock(hashtextextended(news.provider_ref, 0));
  select * into held from public.subscriptions s where s.provider_ref = news.provider_ref;
  perform from public.profiles p where p.id in (news.user_id, held.user_id) order by p.id for no key update;

  -- Of two events with the same time, the one that grants less stands.
  if not exists (select from public.profiles p where p.id = news.user_id)
    or (news.occurred_at, news.status, held.period_end, held.product, held.user_id)
    <= (held.occurred_at, held.status, news.period_end, news.product, news.user_id)
  then
    return false;
  end if;

  delete from public.subscriptions s where s.provider_ref = news.provider_ref;
  insert into public.subscriptions values (news.*);
  perform private.settle_plan(news.user_id);
  -- Restoring a purchase under another account moves it there.
  if held.user_id <> news.user_id then
    perform private.settle_plan(held.user_id);
  end if;
  return true;
end $$;

create function public.load_subscription() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
  best public.subscriptions := private.leading_subscription(me.id);
begin
  return jsonb_build_object('subscription', case when best.product is not null then
    jsonb_build_object('product', best.product, 'status', best.status, 'period_end', best.period_end)
  end);
end $$;

-- When one subscription runs out, another of the same account may take over.
create function private.sweep_plans(as_of timestamptz) returns integer
language plpgsql set search_path = '' as $$
declare
  ended constant uuid[] := array(
    select p.id from public.profiles p
    where p.plan <> 'free' and p.plan_expires_at <= as_of
      and exists (select from public.subscriptions s where s.user_id = p.id)
    limit 100 for no key update skip locked
  );
begin
  perform private.settle_plan(account) from unnest(ended) account;
  return cardinality(ended);
end $$;
insert into private.sweep_steps (step) values ('private.sweep_plans');

revoke all on function public.record_billing_event, public.load_subscription from public, anon, authenticated;
grant execute on function public.record_billing_event to service_role;
grant execute on function public.load_subscription to authenticated;
