-- What the caller's plan opens of the sea data, and which edition of it is published. An edition changes
-- with every import and removal. The seabed has its own, so that a daily forecast leaves its tiles valid.
create function public.sea_access() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
  period tstzrange := private.sea_window(me);
begin
  return jsonb_build_object(
    'from', lower(period),
    'until', upper(period),
    'depth', me.role = 'operator' or (select l.depth from private.plan_limits l where l.plan = private.entitlement(me)),
    'editions', (
      select jsonb_build_object(
        'forecast', md5(coalesce(string_agg(g.id::text, '' order by g.id) filter (where g.field <> 'depth'), '')),
        'seabed', md5(coalesce(string_agg(g.id::text, '' order by g.id) filter (where g.field = 'depth'), ''))
      )
      from public.sea_grids g
      where g.imported_at is not null
    )
  );
end $$;

revoke all on function public.sea_access from public, anon, authenticated;
grant execute on function public.sea_access to authenticated;
