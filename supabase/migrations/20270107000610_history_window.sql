-- How far back the caller's plan shows trips or alerts. Mirrored by historySince in domain/logbook.ts.
create function private.history_since(section text) returns timestamptz
language sql stable security definer set search_path = ''
return (
  select case
    when section = 'alerts' and not l.alert_history then 'infinity'
    else coalesce(now() - l.history_days * interval '24 hours', '-infinity')
  end
  from public.profiles p join private.plan_limits l on l.plan = private.entitlement(p)
  where p.id = auth.uid()
);

-- No plan hides a trip under way or an open alert. Nobody closes a test, so it never counts as open.
create function private.in_history(trip public.trips, since timestamptz) returns boolean
language sql immutable
return trip.ended_at is null or trip.ended_at >= since;

create function private.in_history(alert public.alerts, since timestamptz) returns boolean
language sql immutable
return alert.kind <> 'test' and private.is_open(alert.state) or alert.raised_at >= since;

create policy history_window on public.trips as restrictive for select to authenticated
using (user_id <> (select auth.uid()) or private.in_history(trips, (select private.history_since('trips'))));

create policy history_window on public.alerts as restrictive for select to authenticated using (
  user_id is distinct from (select auth.uid()) or private.in_history(alerts, (select private.history_since('alerts')))
);
