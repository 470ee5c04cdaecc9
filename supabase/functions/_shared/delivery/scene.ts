import type { AlertFix } from '../domain/alert.ts';
import type { Language } from '../domain/language.ts';
import { formatLatitude, formatLongitude, formatPosition } from '../domain/notation.ts';
import { type Block, figure, paragraph } from './mail-layout.ts';
import type { Recipient } from './notice.ts';

const en = {
  locale: 'en-GB',
  position: 'Last position',
  noPosition: 'The phone has given no position.',
  battery: 'Battery',
  unknown: 'unknown',
};
const WORDS: Record<Language, typeof en> = {
  en,
  es: {
    locale: 'es-ES',
    position: 'Última posición',
    noPosition: 'El teléfono no ha dado ninguna posición.',
    battery: 'Batería',
    unknown: 'desconocida',
  },
  pt: {
    locale: 'pt-PT',
    position: 'Última posição',
    noPosition: 'O telemóvel não deu nenhuma posição.',
    battery: 'Bateria',
    unknown: 'desconhecida',
  },
};

const MINUTE_MS = 60_000;
/** A fix older than this is given with its age. */
const FRESH_MINUTES = 2;

function minutesSince(at: string): number {
  return Math.max(0, Math.floor((Date.now() - Date.parse(at)) / MINUTE_MS));
}

/** Where, when and on how much battery, in a recipient's language and time zone. */
export interface SceneFormat {
  /** `7 January at 06:42 (05:42 UTC)` */
  time(at: string): string;
  /** `3 hours ago` */
  ago(at: string): string;
  position(fix: AlertFix | null): Block;
  battery(percent: number | null): [label: string, value: string];
  /** All three on one line, for a push. */
  line(at: string, fix: AlertFix | null, batteryPercent: number | null): string;
}

export function sceneFormat({ language, time_zone }: Pick<Recipient, 'language' | 'time_zone'>): SceneFormat {
  const words = WORDS[language];

  function clock(at: string, timeZone: string, withDay: boolean): string {
    return new Date(at).toLocaleString(words.locale, {
      timeZone,
      ...(withDay && { day: 'numeric', month: 'long' }),
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  }

  function ago(at: string): string {
    const minutes = minutesSince(at);
    const relative = new Intl.RelativeTimeFormat(words.locale);
    if (minutes < 120) return relative.format(-Math.max(1, minutes), 'minute');
    const hours = Math.round(minutes / 60);
    return hours < 72 ? relative.format(-hours, 'hour') : relative.format(-Math.round(hours / 24), 'day');
  }

  const age = ({ at }: AlertFix): string | null => (minutesSince(at) < FRESH_MINUTES ? null : ago(at));
  const time: SceneFormat['time'] = (at) => `${clock(at, time_zone, true)} (${clock(at, 'UTC', false)} UTC)`;
  const battery: SceneFormat['battery'] = (percent) => [
    words.battery,
    percent === null ? words.unknown : `${percent}%`,
  ];

  return {
    time,
    ago,
    battery,
    position(fix) {
      if (!fix) return paragraph(words.noPosition);
      const accuracy = fix.accuracy_m === null ? null : `±${Math.round(fix.accuracy_m)} m`;
      const label = [words.position, age(fix), accuracy].filter(Boolean).join(' · ');
      return figure(label, `${formatLatitude(fix.lat)}\n${formatLongitude(fix.lon)}`, {
        caption: time(fix.at),
      });
    },
    line(at, fix, batteryPercent) {
      const old = fix && age(fix);
      const where = fix ? formatPosition(fix) + (old ? ` (${old})` : '') : words.noPosition;
      const longAgo = Date.now() - Date.parse(at) > 6 * 60 * MINUTE_MS;
      return [where, clock(at, time_zone, longAgo), battery(batteryPercent).join(' ')].join(' · ');
    },
  };
}
