-- Clients may call only what is granted in public. They have no way into this schema.
create schema private;
revoke all on schema private from public, anon, authenticated;

-- PostgREST turns PT4xx into that HTTP status. The app translates the code.
create function private.refuse(status integer, code text, "limit" integer default null) returns void
language plpgsql set search_path = '' as $$
begin
  raise exception using errcode = 'PT' || status, message = code, detail = coalesce("limit"::text, '');
end $$;

-- What a user wrote, trimmed and free of control characters but line breaks. Empty text is null.
create function private.clean_text(typed text, "limit" integer) returns text
language plpgsql set search_path = '' as $$
declare
  cleaned text := btrim(regexp_replace(replace(typed, E'\r\n', E'\n'), '[\x01-\x09\x0b-\x1f\x7f]', ' ', 'g'), E' \n');
begin
  if char_length(cleaned) > "limit" then
    perform private.refuse(422, 'text_too_long', "limit");
  end if;
  return nullif(cleaned, '');
end $$;

create function private.one_line(typed text) returns text
language sql immutable
return nullif(btrim(regexp_replace(typed, '[\s\x01-\x1f\x7f]+', ' ', 'g')), '');

-- Haversine on the mean sphere, as in domain/geo.ts.
create function private.distance_nm(lat1 float8, lon1 float8, lat2 float8, lon2 float8) returns float8
language sql immutable
return 2 * 6371008.8 / 1852 * asin(least(1, sqrt(
  sin(radians(lat2 - lat1) / 2) ^ 2 + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lon2 - lon1) / 2) ^ 2
)));

-- A phone's time by the server's clock, given what the phone's clock read as it sent. Never in the future.
create function private.server_time(phone_time timestamptz, phone_clock timestamptz) returns timestamptz
language sql stable
return case when phone_time is not null then greatest('epoch', least(now(), case
  -- A request can spend this long on a slow link, so a smaller lag says nothing about the clock.
  when phone_clock is null or phone_clock between now() - interval '90 seconds' and now() then phone_time
  -- A time ahead of the phone's own clock came from the satellites.
  when phone_time > phone_clock + interval '1 minute' then phone_time
  else to_timestamp(greatest(0, extract(epoch from now()) - extract(epoch from phone_clock - phone_time)))
end)) end;

create function private.fix_json(lat float8, lon float8, taken_at timestamptz, accuracy_m real) returns jsonb
language sql stable
return case when lat is not null then
  jsonb_build_object('lat', lat, 'lon', lon, 'at', taken_at, 'accuracy_m', accuracy_m)
end;
