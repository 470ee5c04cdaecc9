create function private.invitation_facts(notice public.notices) returns jsonb
language sql stable
return (
  select jsonb_build_object('name', p.display_name, 'email', p.email) from public.profiles p where p.id = notice.about_id
);
insert into private.notice_kinds values ('contact_invited', 'private.invitation_facts', false);

create function public.list_contacts() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
begin
  return (
    select jsonb_build_object(
      'contacts', coalesce(jsonb_agg(
        other.card || jsonb_build_object('invitation', private.delivery_json(
          (select n.id from public.notices n where n.subject_id = l.id and n.kind = 'contact_invited')
        )) order by l.created_at
      ) filter (where l.mariner_id = me.id), '[]'),
      'mariners', coalesce(jsonb_agg(
        other.card || jsonb_build_object('phone', p.phone, 'vessel_name', p.vessel_name) order by l.created_at
      ) filter (where l.mariner_id <> me.id), '[]')
    )
    from public.contact_links l
    left join public.profiles p on p.id = case l.mariner_id when me.id then l.contact_user_id else l.mariner_id end
    cross join lateral jsonb_build_object(
      'link_id', l.id, 'status', l.status, 'created_at', l.created_at,
      'user_id', p.id, 'email', coalesce(p.email, l.invite_email), 'name', p.display_name
    ) as other (card)
    where l.status <> 'revoked' and (l.mariner_id = me.id or l.contact_user_id = me.id)
  );
end $$;

create function public.invite_contact(email text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  me public.profiles := private.locked_caller();
  address text := lower(coalesce(private.one_line(email), ''));
  account uuid;
  link uuid;
begin
  if char_length(address) > 254 or address !~ '^[a-z0-9_''+-]+(\.[a-z0-9_''+-]+)*@([a-z0-9][a-z0-9-]*\.)+[a-z]{2,}$' then
    perform private.refuse(422, 'invalid_email');
  elsif address = me.email then
    perform private.refuse(422, 'own_email');
  end if;

  select p.id into account from public.profiles p where p.email = address and p.confirmed_at is not null;
  if exists (
    select from public.contact_links l
    where l.mariner_id = me.id and l.status <> 'revoked' and (l.invite_email = address or l.contact_user_id = account)
  ) then
    return public.list_contacts();
  end if;

  if (select count(*) from public.contact_links l where l.mariner_id = me.id and l.status <> 'revoked') >= 10 then
    perform private.refuse(422, 'too_many_contacts', 10);
  elsif (select count(*) from public.contact_links l where l.mariner_id = me.id and l.created_at > now() - interval '24 hours') >= 20 then
    perform private.refuse(422, 'too_many_invitations', 20);
  end if;

  insert into public.contact_links (mariner_id, contact_user_id, invite_email, status)
  values (me.id, account, address, case when account is null then 'pending' else 'active' end)
  returning id into link;
  perform private.notify('contact_invited', 'contact', '{mail}', link_id => link, subject_id => link, about_id => me.id);
  return public.list_contacts();
end $$;

create function public.end_contact_link(link_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
begin
  update public.contact_links l set status = 'revoked' where l.id = link_id and me.id in (l.mariner_id, l.contact_user_id);
  if not found then
    perform private.refuse(404, 'not_found');
  end if;
  return public.list_contacts();
end $$;

-- Invitations become active here, and not on sign-up, because only a signed-in call shows that whoever
-- typed the address also received its code.
create function public.load_profile() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  me public.profiles := private.caller();
begin
  if exists (select from auth.users u where u.id = me.id and u.email_confirmed_at is not null) then
    update public.profiles p set confirmed_at = now() where p.id = me.id and p.confirmed_at is null;
    with activated as (
      update public.contact_links l set status = 'active', contact_user_id = me.id
      where l.invite_email = me.email and l.status = 'pending' and l.mariner_id <> me.id
      returning l.id
    )
    -- Someone who signs up from an SOS mail finds that SOS in the app.
    update public.notices n set user_id = me.id from activated a where n.link_id = a.id;
  end if;
  return private.profile_json(me);
end $$;

revoke all on function public.list_contacts, public.invite_contact, public.end_contact_link, public.load_profile
from public, anon, authenticated;
grant execute on function public.list_contacts, public.invite_contact, public.end_contact_link, public.load_profile
to authenticated;
