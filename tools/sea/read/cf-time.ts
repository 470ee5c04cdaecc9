import { DAY_MS, HOUR_MS } from '../../../supabase/functions/_shared/sea/series.ts';
import { Unusable } from './reading';

const UNIT_MS: [RegExp, number][] = [
  [/^(nanoseconds?|ns)$/i, 1e-6],
  [/^(microseconds?|us)$/i, 1e-3],
  [/^(milliseconds?|msecs?|ms)$/i, 1],
  [/^(seconds?|secs?|s)$/i, 1000],
  [/^(minutes?|mins?)$/i, 60_000],
  [/^(hours?|hrs?|h)$/i, HOUR_MS],
  [/^(days?|d)$/i, DAY_MS],
];

const ORIGIN =
  /^(\d{1,4})[-/](\d\d?)[-/](\d\d?)(?:[T_\s]+(\d\d?)(?::(\d\d?)(?::(\d\d?(?:\.\d*)?))?)?)?\s*(?:Z|UTC|GMT)?\s*(?:([+-]?)(\d\d?)(?::?(\d\d))?)?$/i;

const monthsWith = (february: number): number[] => [31, february, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Models' calendars, in which every year has the same months. */
const FIXED_CALENDARS: Partial<Record<string, number[]>> = {
  noleap: monthsWith(28),
  '365_day': monthsWith(28),
  all_leap: monthsWith(29),
  '366_day': monthsWith(29),
  '360_day': Array<number>(12).fill(30),
};

/** Values of the `calendar` attribute outside CF, and the CF calendar that each denotes. */
const CALENDAR_ALIASES: Partial<Record<string, string>> = {
  '': 'standard',
  gregorian_proleptic: 'proleptic_gregorian',
  iso8601: 'proleptic_gregorian',
};

/** CDO's absolute time axis, whose values are dates: 20240301.5 is noon on 1 March 2024. */
const ABSOLUTE_TIME_UNITS = 'day as %Y%m%d.%f';

const sum = (numbers: number[]): number => numbers.reduce((total, each) => total + each, 0);

// Unlike Date.UTC, this does not take the year 1 for 1901.
const gregorian = (year: number, month: number, day: number): number =>
  new Date(0).setUTCFullYear(year, month - 1, day);

function julian(year: number, month: number, day: number): number {
  const century = Math.floor((month > 2 ? year : year - 1) / 100);
  return gregorian(year, month, day) + (century - Math.floor(century / 4) - 2) * DAY_MS;
}

/** The real instant whose date reads as the model's does, `elapsed` ms into a model's year. */
function sameDateAs(months: number[], fromYear: number, elapsed: number): number {
  const years = Math.floor(elapsed / (sum(months) * DAY_MS));
  let rest = elapsed - years * sum(months) * DAY_MS;
  let month = 0;
  while (rest >= months[month] * DAY_MS) rest -= months[month++] * DAY_MS;
  const time = gregorian(fromYear + years, month + 1, 1) + rest;
  if (new Date(time).getUTCMonth() !== month)
    throw new Unusable('its calendar has a day of February that does not exist');
  return time;
}

export function durationMs(unit: string): number {
  const known = UNIT_MS.find(([spelling]) => spelling.test(unit));
  if (!known) throw new Unusable(`"${unit}" is not a fixed unit of time`);
  return known[1];
}

export function isTimeUnit(units: string): boolean {
  return units === ABSOLUTE_TIME_UNITS || /\ssince\s/i.test(units);
}

function decodeAbsoluteTime(value: number): number {
  const date = Math.floor(value);
  const midnight = gregorian(Math.floor(date / 10_000), Math.floor(date / 100) % 100, date % 100);
  return midnight + Math.round(((value - date) * DAY_MS) / 1000) * 1000;
}

/** CF times, such as "hours since 1950-1-1", as epoch milliseconds to the nearest second. */
export function decodeTimes(values: Float64Array, units: string, calendarName: string): Float64Array {
  if (units === ABSOLUTE_TIME_UNITS) return values.map(decodeAbsoluteTime);
  const [unit, since = ''] = units.split(/\s+since\s+/i);
  const origin = ORIGIN.exec(since);
  if (!origin) throw new Unusable(`its time unit "${units}" has no readable date`);
  const [year, month, day, hour, minute, second, , zoneHours, zoneMinutes] = origin
    .slice(1)
    .map((part) => Number(part ?? 0));
  const zone = (origin[7] === '-' ? -1 : 1) * (zoneHours * 60 + zoneMinutes);
  const intoDay = (hour * 60 + minute - zone) * 60_000 + second * 1000;
  const elapsed = values.map((value) => Math.round((intoDay + value * durationMs(unit)) / 1000) * 1000);

  const calendar = CALENDAR_ALIASES[calendarName.toLowerCase()] ?? calendarName.toLowerCase();
  const months = FIXED_CALENDARS[calendar];
  if (months) {
    const intoYear = (sum(months.slice(0, month - 1)) + day - 1) * DAY_MS;
    return elapsed.map((ms) => sameDateAs(months, year, intoYear + ms));
  }
  if (!['standard', 'gregorian', 'proleptic_gregorian', 'julian'].includes(calendar)) {
    throw new Unusable(`"${calendarName}" is not a known calendar`);
  }
  // The standard calendar is Julian before October 1582. Models that say "julian" mean its leap years
  // with today's dates, which have been 13 days ahead of it since 1900.
  const isJulian =
    calendar !== 'proleptic_gregorian' && gregorian(year, month, day) < gregorian(1582, 10, 15);
  const start =
    calendar === 'julian'
      ? julian(year, month, day) - 13 * DAY_MS
      : (isJulian ? julian : gregorian)(year, month, day);
  return elapsed.map((ms) => start + ms);
}
