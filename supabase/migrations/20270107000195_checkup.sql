-- What the sweep's schedule lacks: `job`, or the names of secrets. Vault's values are never read here.
create function private.schedule_lacks() returns text[]
language plpgsql stable set search_path = '' as $$
begin
  if not exists (select from cron.job j where j.jobname = 'sweep' and j.active) then
    return '{job}';
  end if;
  return array(select unnest('{project_url,sweep_secret}'::text[]) except select s.name from vault.secrets s order by 1);
exception when undefined_table then
  return '{job}';
end $$;

-- For `npm run ops -- doctor`.
create function public.database_checkup() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  return jsonb_build_object(
    'migrations', array(select m.version from supabase_migrations.schema_migrations m),
    'health', private.health_json(),
    'schedule_lacks', private.schedule_lacks(),
    'operators', (select count(*) from public.profiles p where p.role = 'operator'),
    'own_centres', (select count(*) from public.rescue_centres)
  );
end $$;

revoke all on function public.database_checkup from public, anon, authenticated;
grant execute on function public.database_checkup to service_role;
