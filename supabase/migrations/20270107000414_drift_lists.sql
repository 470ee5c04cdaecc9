create function private.drift_notes(drift_id uuid, reader uuid) returns jsonb
language sql stable
return to_jsonb(array(
  select jsonb_build_object(
    'notice_id', s.notice_id, 'message', s.message, 'operator_name', s.operator_name,
    'shared_at', s.shared_at, 'opened', s.opened_at is not null
  )
  from private.shares s where s.drift_id = drift_notes.drift_id and s.user_id = reader and s.standing
  order by s.shared_at desc
));

create function private.drift_summary(drift_id uuid, reader uuid, listed_at timestamptz) returns jsonb
language sql stable
return (
  select to_jsonb(summary) from (
    select d.id, d.owner_id, d.source, d.alert_id, d.start_lat, d.start_lon, d.start_at, d.object_type, d.hours,
      d.outcome, d.demo, d.created_at, d.path -> -1 as "end", listed_at, private.drift_notes(d.id, reader) as notes
    from public.drift_runs d where d.id = drift_id
  ) summary
);

-- All that the rescue team shared with the reader, on any plan, and their own as far back as their plan's history.
create function private.drifts_of(reader public.profiles) returns table (id uuid, listed_at timestamptz)
language sql stable set search_path = '' as $$
  select seen.id, max(seen.at) from (
    select s.drift_id, s.shared_at from private.shares s where s.user_id = reader.id and s.standing
    union all
    select d.id, d.created_at
    from public.drift_runs d join private.plan_limits l on l.plan = private.entitlement(reader)
    where d.owner_id = reader.id and (
      reader.role = 'operator'
      or l.drifts_per_day is distinct from 0
        and d.created_at > coalesce(now() - l.history_days * interval '24 hours', '-infinity')
    )
  ) seen (id, at)
  group by seen.id
$$;

-- The page's length is mirrored by DRIFT_PAGE in domain/drift-share.ts.
create function public.list_drifts(before timestamptz default null) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
begin
  return to_jsonb(array(
    select private.drift_summary(d.id, me.id, d.listed_at)
    from (
      select * from private.drifts_of(me) where listed_at < coalesce(before, 'infinity') order by listed_at desc limit 50
    ) d
    order by d.listed_at desc
  ));
end $$;

create function public.load_drift(drift_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
  detail jsonb;
begin
  select to_jsonb(d) || jsonb_build_object('notes', private.drift_notes(d.id, me.id)) into detail
  from public.drift_runs d
  where d.id = drift_id
    and (me.role = 'operator' and d.source = 'rescue' or d.id in (select own.id from private.drifts_of(me) own));
  if not found then
    perform private.refuse(404, 'not_found');
  end if;
  return detail;
end $$;

-- An incident's drifts or, given none, the latest that operators ran outside any incident.
create function public.rescue_drifts(alert_id uuid default null) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  incident constant uuid := alert_id;
begin
  perform private.operator();
  return to_jsonb(array(
    select private.drift_summary(d.id, auth.uid(), d.created_at)
    from (
      select r.id, r.created_at from public.drift_runs r
      where r.source = 'rescue' and (r.alert_id = incident or incident is null and r.alert_id is null)
      order by r.created_at desc
      limit case when incident is null then 50 end
    ) d
    order by d.created_at desc
  ));
end $$;

revoke all on function public.list_drifts, public.load_drift, public.rescue_drifts from public, anon, authenticated;
grant execute on function public.list_drifts, public.load_drift, public.rescue_drifts to authenticated;
