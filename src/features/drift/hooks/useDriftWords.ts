import type { DriftPoint, DriftRun } from '@domain/drift';
import { lineEnd, searchPointAt, searchRadiusNm } from '@domain/drift-course';
import { driftDays } from '@domain/drift-days';
import { areaCaption, driftTitle } from '@domain/drift-words';
import { distanceNm, type LatLon, trueBearing } from '@domain/geo';
import { formatBearing, formatPosition } from '@domain/notation';
import { useTranslation } from 'react-i18next';

import { deviceTimeZone } from '@/shared/device/locale';
import { useNow } from '@/shared/hooks/useNow';
import { useFormat } from '@/shared/i18n/useFormat';
import { useLanguage } from '@/shared/i18n/useLanguage';

export function useDriftTitle(): (drift: Pick<DriftRun, 'object_type' | 'hours'>) => string {
  const language = useLanguage();
  return (drift) => driftTitle(drift, language);
}

export function useLeg(): (from: LatLon, to: LatLon) => { distance: string; bearing: string } {
  const format = useFormat();
  return (from, to) => ({
    distance: format.miles(distanceNm(from, to)),
    bearing: formatBearing(trueBearing(from, to)),
  });
}

interface DayWords {
  /** The day's last hour. */
  time: number;
  period: string;
  headline: string;
  details: string[];
}

/** Each day's run is measured from where the day before ended. */
export function useDayWords(drift: DriftRun, utc?: boolean): DayWords[] {
  const { t } = useTranslation();
  const format = useFormat();
  const leg = useLeg();
  const within = (point: DriftPoint): string =>
    t('drift.within', { distance: format.miles(searchRadiusNm(drift, point)) });
  return driftDays(drift, deviceTimeZone()).map(({ t: end, point }, index, days) => {
    const from = days[index - 1]?.point ?? drift.path[0];
    const hours = { from: format.time(from.t), to: format.time(end) };
    const day = {
      time: Date.parse(end),
      period: format.line(
        format.day(end),
        index === 0 ? t('drift.between', hours) : t('drift.until', hours),
        utc && format.utcMinute(end),
      ),
    };
    if (from === point && index === 0)
      return { ...day, headline: t('drift.start'), details: [formatPosition(point)] };
    if (from === point) {
      const middle = searchPointAt(drift, day.time);
      const details = [t('drift.middle', { position: unbroken(middle) }), within(middle)];
      return { ...day, headline: t('drift.areaGoesOn'), details };
    }
    const landed = drift.outcome === 'ashore' && point === lineEnd(drift);
    return {
      ...day,
      headline: t('drift.towards', leg(from, point)),
      details: [
        t('drift.ends', { position: unbroken(point) }),
        landed ? format.line(t('drift.outcomes.ashore'), format.time(point.t)) : within(point),
      ],
    };
  });
}

/** A position that wraps only between its latitude and its longitude. */
export function unbroken(position: LatLon): string {
  return formatPosition(position).replace(/([°′]) /g, '$1\u00a0');
}

interface FactWords {
  outcome: string;
  outcomeNote: string;
  caption: string;
  /** The age is apart, since it would go stale in a file. */
  data: { source: string; age: string }[];
}

export function useFactWords(drift: DriftRun, utc?: boolean): FactWords {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const now = useNow(60_000);
  const dayTime = (at: string): string => `${format.day(at)} ${format.time(at)}`;
  const end = lineEnd(drift).t;
  return {
    outcome: format.line(t(`drift.outcomes.${drift.outcome}`), dayTime(end), utc && format.utcMinute(end)),
    outcomeNote: t(`drift.outcomeNotes.${drift.outcome}`),
    caption: areaCaption(drift, language),
    data: drift.data.map(({ field, name, imported_at }) => ({
      source: t('drift.dataLine', {
        field: t(`drift.fields.${field}`),
        name,
        when: dayTime(imported_at),
      }),
      age: format.age(now - Date.parse(imported_at)),
    })),
  };
}
