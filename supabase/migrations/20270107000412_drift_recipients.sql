-- A report is about a stranger, so the reporter's family is not offered.
create function public.offered_recipients(alert_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  alert public.alerts := private.incident(alert_id);
begin
  return to_jsonb(array(
    with involved (rank, relation, id, invite_email) as (
      select 1, 'contact', coalesce(l.contact_user_id, l.id), l.invite_email from public.contact_links l
      where l.mariner_id = alert.user_id and l.status <> 'revoked' and alert.kind = 'sos'
      union all
      select 2, 'vessel', n.user_id, null from public.notices n where n.alert_id = alert.id and n.audience = 'vessel'
      union all
      select 3, 'mariner', alert.user_id, null where alert.user_id is not null
    )
    select jsonb_build_object(
      'id', i.id, 'name', p.display_name, 'email', coalesce(p.email, i.invite_email),
      'vessel_name', p.vessel_name, 'relation', i.relation
    )
    from (select distinct on (id) * from involved order by id, rank) i
    left join public.profiles p on p.id = i.id
    order by i.rank, coalesce(p.display_name, i.invite_email), i.id
  ));
end $$;

-- Each word must be part of the name, the vessel's name or the address. The exact address comes first.
create function public.find_recipients(search text) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  words text[] := array_remove(
    regexp_split_to_array(private.without_case_or_accents(left(search, 320)), '[\s,;<>"]+'), ''
  );
begin
  perform private.operator();
  return to_jsonb(array(
    select jsonb_build_object(
      'id', p.id, 'name', p.display_name, 'email', p.email, 'vessel_name', p.vessel_name, 'relation', null
    )
    from public.profiles p,
      private.without_case_or_accents(concat_ws(' ', p.display_name, p.vessel_name, p.email)) known
    where char_length(array_to_string(words, '')) >= 2
      -- An account that never signed in is only an address that someone typed.
      and coalesce(p.confirmed_at, p.disclaimer_accepted_at) is not null
      and not exists (select from unnest(words) word where strpos(known, word) = 0)
    order by p.email <> all (words), strpos(known, words[1]), p.display_name, p.id
    limit 20
  ));
end $$;

revoke all on function public.offered_recipients, public.find_recipients from public, anon, authenticated;
grant execute on function public.offered_recipients, public.find_recipients to authenticated;
