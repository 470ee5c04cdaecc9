import type { Notice } from './notice.ts';

const usable = new Set(['UTC']);

/** A phone and Postgres can know a new time zone before this runtime does. Its reader then gets times in UTC. */
export function withUsableZone(notice: Notice): Notice {
  const timeZone = notice.recipient.time_zone;
  if (usable.has(timeZone)) return notice;
  try {
    Intl.DateTimeFormat('en', { timeZone });
    usable.add(timeZone);
    return notice;
  } catch {
    return { ...notice, recipient: { ...notice.recipient, time_zone: 'UTC' } };
  }
}
