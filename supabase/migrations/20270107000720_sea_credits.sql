-- The names of the sea data in use, for the app's credits. The latest import comes first.
create function public.sea_credits() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.caller();
  return to_jsonb(array(
    select jsonb_build_object('name', g.name, 'demo', bool_or(g.demo), 'imported_at', max(g.imported_at))
    from public.sea_grids g where g.imported_at is not null
    group by g.name
    order by max(g.imported_at) desc, g.name
  ));
end $$;

revoke all on function public.sea_credits from public, anon, authenticated;
grant execute on function public.sea_credits to authenticated;
