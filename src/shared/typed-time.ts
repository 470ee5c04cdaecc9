import { addDays } from 'date-fns/addDays';
import { closestTo } from 'date-fns/closestTo';
import { isExists } from 'date-fns/isExists';

export type TimeProblem = 'unreadable' | 'no_time' | 'no_such_date' | 'no_such_time' | 'clocks_change';
export type TypedTime = { ok: true; at: Date } | { ok: false; problem: TimeProblem };

type Day = [year: number, month: number, day: number];

// The three languages at once: people type in whichever they think in.
const MONTHS = 'jan|ene feb|fev mar apr|abr may|mai jun jul aug|ago sep|set oct|out nov dec|dic|dez'.split(
  ' ',
);
const DAYS_AHEAD = new Map(
  ['yesterday ayer ontem', 'today hoy hoje', 'tomorrow manana amanha'].flatMap((words, at) =>
    words.split(' ').map((word) => [word, at - 1]),
  ),
);
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun|lun|mar|mie|jue|vie|sab|dom|seg|ter|qua|qui|sex)/;
const FILLER = /^(at|of|de|del|a|as|la|las|t|st|nd|rd|th|feira)$/;
const ZONE = '(?:\\s*(utc|gmt|z)?\\s*(?:([+-])(\\d\\d?)(?::?(\\d\\d))?)?)';
const CLOCKS = [
  // 05:42, 17h30, 5:42:10 pm, anywhere in the text
  `(^|\\D)(\\d\\d?)[:h](\\d\\d)(?::\\d\\d(?:\\.\\d+)?)?\\s*(?:([ap])\\.? ?m\\b\\.?|h\\b)?${ZONE}`,
  // 17h, 5 pm, 5.42 pm
  `(^|[^\\d.])(\\d\\d?)(?:[.,](\\d\\d))?\\s*(?:([ap])\\.? ?m\\b\\.?|h\\b)${ZONE}`,
  // 17.30 and 1730 come last, or they could be part of the date
  `(^|\\s)(\\d\\d?)[.,](\\d\\d)()${ZONE}$`,
  `(^|^[a-z]+\\s|\\d{4}.*\\s|\\d[/.-]\\d+[/.-]\\d+\\s)(\\d\\d)(\\d\\d)()${ZONE}$`,
].map((pattern) => new RegExp(pattern));

function dayOf(date: Date): Day {
  return [date.getFullYear(), date.getMonth(), date.getDate()];
}

/** Numbers are read day first, unless they start with the year. */
function readDay(text: string, today: Date): Day | null {
  const words = (text.match(/\d+|[a-z]+/g) ?? []).filter((word) => !FILLER.test(word));
  const ahead = words.length === 0 ? 0 : DAYS_AHEAD.get(words.join(' '));
  if (ahead !== undefined) return dayOf(addDays(today, ahead));

  // "mar" is both Tuesday and March: it is March when nothing else can be the month.
  const startsWithMarch = /^mar(ch|zo|co)? \d\d?( \d{4})?$/.test(words.join(' '));
  if (WEEKDAY.test(words[0]) && !startsWithMarch) words.shift();
  if (words.length < 2 || words.length > 3) return null;
  if (/^\d{4}$/.test(words[0])) words.reverse();
  else if (/^\D/.test(words[0])) words.splice(0, 2, words[1], words[0]);

  const [day, monthWord, year] = words;
  const named = MONTHS.findIndex((starts) => starts.split('|').includes(monthWord.slice(0, 3)));
  const month = named >= 0 ? named : Number(monthWord) - 1;
  if (!/^\d\d?$/.test(day) || Number.isNaN(month) || !/^(\d\d|\d{4})?$/.test(year ?? '')) return null;
  if (year) return [Number(year.padStart(4, '20')), month, Number(day)];
  const years = [-1, 0, 1].map((shift) => new Date(today.getFullYear() + shift, month, Number(day)));
  return [(closestTo(today, years) ?? today).getFullYear(), month, Number(day)];
}

function onLocalClock(day: Day, hour: number, minute: number): TypedTime {
  const at = new Date(...day, hour, minute);
  const skipped = at.getHours() !== hour;
  const repeated = new Date(at.getTime() + 3_600_000).getHours() === hour;
  return skipped || repeated ? { ok: false, problem: 'clocks_change' } : { ok: true, at };
}

/** A date and time as people type them. With no date it is today's, and with no zone it is local. */
export function readTypedTime(typed: string, now: number): TypedTime {
  const text = typed
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/\s+-\s+/g, ' ')
    .toLowerCase()
    .trim();
  const clock = CLOCKS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!clock) return { ok: false, problem: readDay(text, new Date(now)) ? 'no_time' : 'unreadable' };

  const [matched, before, hours, minutes = '0', half, zone, sign, zoneHours = '0', zoneMinutes = '0'] = clock;
  const minute = Number(minutes);
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  if (Number(hours) > (half ? 12 : 23) || minute > 59 || Number(zoneHours) > 14) {
    return { ok: false, problem: 'no_such_time' };
  }

  const zoned = Boolean(zone ?? sign);
  const aheadMs = (sign === '-' ? -1 : 1) * (Number(zoneHours) * 60 + Number(zoneMinutes)) * 60_000;
  const there = new Date(now + aheadMs);
  const today = zoned
    ? new Date(there.getUTCFullYear(), there.getUTCMonth(), there.getUTCDate())
    : new Date(now);
  const day = readDay(
    `${text.slice(0, clock.index)}${before} ${text.slice(clock.index + matched.length)}`,
    today,
  );
  if (!day) return { ok: false, problem: 'unreadable' };
  if (!isExists(...day)) return { ok: false, problem: 'no_such_date' };
  return zoned
    ? { ok: true, at: new Date(Date.UTC(...day, hour, minute) - aheadMs) }
    : onLocalClock(day, hour, minute);
}
