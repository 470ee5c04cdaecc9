-- Calls the sweep function every 10 s, at the `project_url` and with the `sweep_secret` kept in Vault.
-- Without pg_cron and pg_net, an outside timer must call it; the console says when nothing does.
do $$
begin
  if (select count(*) from pg_available_extensions where name in ('pg_cron', 'pg_net')) < 2 then
    raise notice 'pg_cron or pg_net is missing: call the sweep function every 10 s from outside.';
    return;
  end if;

  create extension if not exists pg_cron with schema pg_catalog;
  create extension if not exists pg_net with schema extensions;

  -- pg_net starts no request until its previous batch has ended, so timeout_milliseconds is below the 10 s interval.
  -- The function continues after the timeout.
  perform cron.schedule('sweep', '10 seconds', $job$
    select net.http_post(
      url := rtrim(project.decrypted_secret, '/') || '/functions/v1/sweep',
      headers := jsonb_build_object('Content-Type', 'application/json', 'Authorization', 'Bearer ' || bearer.decrypted_secret),
      timeout_milliseconds := 8000
    )
    from vault.decrypted_secrets project, vault.decrypted_secrets bearer
    where project.name = 'project_url' and bearer.name = 'sweep_secret'
  $job$);

  -- pg_cron logs every run and deletes none.
  perform cron.schedule('trim-cron-log', '17 3 * * *', $job$
    delete from cron.job_run_details where end_time < now() - interval '7 days'
  $job$);
end $$;
