-- All that a function needs to word and address one notice.
create function private.outgoing_json(notice public.notices) returns jsonb
language plpgsql set search_path = '' as $$
declare
  link public.contact_links;
  reader public.profiles;
  facts jsonb;
begin
  select * into link from public.contact_links l where l.id = notice.link_id;
  -- Someone with no account gets the mariner's language and zone.
  select * into reader from public.profiles p where p.id = coalesce(notice.user_id, link.mariner_id);

  -- Whoever has stopped being a contact or an operator gets nothing that was still waiting.
  if link.status is distinct from 'revoked' and (notice.audience <> 'operator' or reader.role = 'operator') then
    begin
      execute format('select %s($1)', (select k.facts::regproc from private.notice_kinds k where k.kind = notice.kind))
      into facts using notice;
    exception when others then
      -- Its composer turns empty facts down, so that this notice waits while the rest of the batch goes.
      raise warning 'no facts for notice %: %', notice.id, sqlerrm;
      facts := '{}';
    end;
  end if;

  return jsonb_build_object(
    'id', notice.id, 'kind', notice.kind, 'audience', notice.audience, 'facts', facts,
    'recipient', jsonb_build_object(
      'user_id', notice.user_id,
      'email', case when notice.user_id is null then link.invite_email else reader.email end,
      'language', reader.language,
      'time_zone', reader.time_zone,
      'devices', array(
        select jsonb_build_object('token', t.token, 'platform', t.platform)
        from public.push_tokens t where t.user_id = notice.user_id
      )
    )
  );
end $$;

-- Takes due deliveries, of one alert or other subject if given, for longer than sending them can take.
-- Alerts go first.
create function public.claim_deliveries(channel text, batch integer, subject uuid default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  lease constant interval := case channel when 'push' then interval '30 seconds' else interval '2 minutes' end;
  due uuid[];
  claimed jsonb;
begin
  if subject is null then
    due := array(
      select d.notice_id from public.deliveries d
      where d.channel = claim_deliveries.channel and d.state = 'queued' and d.due_at <= now()
      order by (select n.alert_id is null from public.notices n where n.id = d.notice_id), d.due_at
      limit batch for update skip locked
    );
  else
    due := array(
      select d.notice_id from public.notices n
      cross join lateral (
        select o.notice_id from public.deliveries o
        where o.notice_id = n.id and o.channel = claim_deliveries.channel and o.state = 'queued' and o.due_at <= now()
        for update skip locked
      ) d
      where n.alert_id = subject or n.subject_id = subject
      limit batch
    );
  end if;

  with taken as (
    update public.deliveries d set attempts = d.attempts + 1, due_at = now() + lease, problem = null
    where d.notice_id = any (due) and d.channel = claim_deliveries.channel
    returning d.notice_id, d.attempts
  )
  select jsonb_agg(private.outgoing_json(n) || jsonb_build_object('attempt', t.attempts) order by n.audience)
  into claimed
  from taken t join public.notices n on n.id = t.notice_id;
  return coalesce(claimed, '[]');
end $$;

-- A push is retried three times, after 10, 20 and 40 s. Mail goes on from there every 2 minutes for 24 hours,
-- unless the mail server turns the address down for good.
create function public.record_deliveries(channel text, results jsonb) returns void
language plpgsql security definer set search_path = '' as $$
declare
  verdict text := case
    when results @> '[{"outcome": "sent"}]' then 'ok'
    when results @> '[{"outcome": "unreachable"}]' then 'failing'
    when results @> '[{"outcome": "unset"}]' then 'unset'
  end;
begin
  update public.deliveries d
  set state = case
        when r.outcome = 'sent' then 'sent'
        when r.outcome in ('unset', 'no_device') then 'not_configured'
        when r.outcome = 'withdrawn' then 'failed'
        when d.channel = 'push' and d.attempts <= 3 then 'queued'
        when d.channel = 'mail' and r.outcome <> 'rejected' and d.queued_at > now() - interval '24 hours' then 'queued'
        else 'failed'
      end,
      problem = case r.outcome when 'sent' then null when 'deferred' then 'unreachable' else r.outcome end,
      sent_at = coalesce(d.sent_at, case when r.outcome = 'sent' then now() end),
      due_at = now() + make_interval(secs => least(120, 5 << least(d.attempts, 5)))
  from jsonb_to_recordset(results) as r (id uuid, attempt integer, outcome text)
  where d.notice_id = r.id and d.channel = record_deliveries.channel and d.state = 'queued'
    -- A try that outlasted its claim does not overrule the one that replaced it, unless it got through.
    and (d.attempts = r.attempt or r.outcome = 'sent');

  update private.health h set state = verdict where h.part = channel and h.state <> verdict;
end $$;

revoke all on function public.claim_deliveries, public.record_deliveries from public, anon, authenticated;
grant execute on function public.claim_deliveries, public.record_deliveries to service_role;
