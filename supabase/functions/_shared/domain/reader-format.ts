import { DRIFT_WORDS } from './drift-words.ts';
import type { Language } from './language.ts';

/** Epoch milliseconds or an ISO string. */
type Moment = number | string;

/** Times and distances for one reader, in their language and their time zone. */
export interface ReaderFormat {
  language: Language;
  /** `05:42` */
  time: (at: Moment) => string;
  /** `Thu 7 Jan` */
  day: (at: Moment) => string;
  /** `Thu 7 Jan 05:42` */
  dayTime: (at: Moment) => string;
  /** `Thu 05:42` */
  weekdayTime: (at: Moment) => string;
  /** `UTC+1`, or `UTC+1 / UTC+2` if the clocks change between the moments. */
  zone: (...moments: Moment[]) => string;
  /** `7.9 NM` */
  miles: (nm: number, decimals?: number) => string;
}

export function readerFormat(language: Language, timeZone: string): ReaderFormat {
  const part = (options: Intl.DateTimeFormatOptions): ((at: Moment) => string) => {
    const formatter = new Intl.DateTimeFormat(language, { timeZone, ...options });
    return (at) => formatter.format(new Date(at)).replace('.', '');
  };
  const weekday = part({ weekday: 'short' });
  const date = part({ day: 'numeric' });
  const month = part({ month: 'short' });
  const time = part({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  const day = (at: Moment): string => `${weekday(at)} ${date(at)} ${month(at)}`;

  function offset(at: Moment): string {
    const utc = new Date(at);
    const [hour, minute] = time(at).split(':').map(Number);
    let ahead = (hour - utc.getUTCHours()) * 60 + minute - utc.getUTCMinutes();
    if (Number(date(at)) !== utc.getUTCDate()) ahead -= Math.sign(ahead) * 24 * 60;
    if (ahead === 0) return 'UTC';
    const minutes = Math.abs(ahead) % 60;
    return `UTC${ahead > 0 ? '+' : '-'}${Math.floor(Math.abs(ahead) / 60)}${minutes ? `:${minutes}` : ''}`;
  }

  return {
    language,
    time,
    day,
    dayTime: (at) => `${day(at)} ${time(at)}`,
    weekdayTime: (at) => `${weekday(at)} ${time(at)}`,
    zone: (...moments) => [...new Set(moments.map(offset))].join(' / '),
    miles: (nm, decimals = 1) =>
      `${nm.toFixed(decimals).replace('.', language === 'en' ? '.' : ',')} ${DRIFT_WORDS[language].miles}`,
  };
}
