import { tz } from '@date-fns/tz';
import type { Language } from '@domain/language';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { pt } from 'date-fns/locale/pt';
import type { TFunction } from 'i18next';

const LOCALES = { en: enGB, es, pt };

/** A Date, epoch milliseconds or an ISO string. */
type Moment = Date | number | string;

export interface Format {
  /** `45 s`, `12 min`, `2 h 14 min`, `3 d 4 h` */
  duration: (ms: number) => string;
  /** `8 s ago` */
  age: (ms: number) => string;
  /** `05:42` */
  time: (at: Moment) => string;
  /** `Thu 7 Jan` */
  day: (at: Moment) => string;
  /** `7 Jan 2027` */
  date: (at: Moment) => string;
  /** `05:42` today, and `Wed 6 Jan 05:42` on any other day. */
  when: (at: Moment) => string;
  /** `05:42:10 UTC` */
  utc: (at: Moment) => string;
  /** `05:42 UTC` */
  utcMinute: (at: Moment) => string;
  number: (value: number, decimals?: number) => string;
  /** `7.9 NM` */
  miles: (nm: number) => string;
  /** `±6 m` */
  accuracy: (metres: number) => string;
  /** `Battery 64%`, `Battery unknown` */
  battery: (percent: number | null) => string;
  /** The parts that are there, with a dot between them. */
  line: (...parts: (string | false | null | undefined)[]) => string;
}

function duration(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (minutes === 0) return `${seconds} s`;
  if (hours === 0) return `${minutes} min`;
  if (hours < 24) return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
  const days = Math.floor(hours / 24);
  return hours % 24 ? `${days} d ${hours % 24} h` : `${days} d`;
}

export function createFormat(t: TFunction, language: Language): Format {
  const local = (at: Moment, pattern: string): string => format(at, pattern, { locale: LOCALES[language] });
  const number = (value: number, decimals = 0): string =>
    // Rounding first keeps −0.04 from reading "-0.0".
    Number(value.toFixed(decimals)).toFixed(decimals).replace('.', t('common.decimalMark'));
  return {
    duration,
    number,
    age: (ms) => t('common.ago', { duration: duration(ms) }),
    time: (at) => local(at, 'HH:mm'),
    day: (at) => local(at, 'EEE d MMM'),
    date: (at) => local(at, 'd MMM yyyy'),
    when: (at) => local(at, isToday(at) ? 'HH:mm' : 'EEE d MMM HH:mm'),
    utc: (at) => format(at, "HH:mm:ss 'UTC'", { in: tz('UTC') }),
    utcMinute: (at) => format(at, "HH:mm\u00a0'UTC'", { in: tz('UTC') }),
    miles: (nm) => t('common.miles', { distance: number(nm, nm < 100 ? 1 : 0) }),
    accuracy: (metres) => `±${Math.round(metres)} m`,
    battery: (percent) => (percent === null ? t('common.batteryUnknown') : t('common.battery', { percent })),
    line: (...parts) => parts.filter(Boolean).join(' · '),
  };
}
