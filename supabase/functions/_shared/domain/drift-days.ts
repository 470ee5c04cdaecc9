import type { DriftPoint, DriftResult, TimedArea } from './drift.ts';
import type { LatLon } from './geo.ts';

type Course = Pick<DriftResult, 'path' | 'areas'>;

export interface DriftDay {
  /** The reader's calendar date, `2027-01-07`. */
  date: string;
  /** The last hour of the drift that falls on that date. */
  t: string;
  /** Where the line is then, or where it ended. */
  point: DriftPoint;
  area: LatLon[];
}

function firstFrom<T extends { t: string }>(series: T[], time: number): T {
  return series.find(({ t }) => Date.parse(t) >= time) ?? series[series.length - 1];
}

/** The search area of the first hour at or after `time`, or the last one. */
export function areaAt({ areas }: Course, time: number): TimedArea {
  return firstFrom(areas, time);
}

/** One card for each calendar date that the drift touches in the reader's time zone. */
export function driftDays({ path, areas }: Course, timeZone: string): DriftDay[] {
  const calendar = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const days = new Map<string, DriftDay>();
  for (const { t, ring } of areas) {
    const time = Date.parse(t);
    const [month, day, year] = calendar.format(time).split('/');
    const date = `${year}-${month}-${day}`;
    days.set(date, { date, t, point: firstFrom(path, time), area: ring });
  }
  return [...days.values()];
}
