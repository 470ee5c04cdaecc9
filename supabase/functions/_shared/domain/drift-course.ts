import type { DriftPoint, DriftResult, TimedArea } from './drift.ts';
import { areaAt } from './drift-days.ts';
import { distanceNm, type LatLon, wrapLongitude } from './geo.ts';
import { unroll } from './mercator.ts';

type Course = Pick<DriftResult, 'path' | 'areas'>;

export const HOUR_MS = 3_600_000;
/** The mail and the KMZ give a position this often. */
export const LISTED_HOURS = 3;

export function lineEnd({ path }: Pick<Course, 'path'>): DriftPoint {
  return path[path.length - 1];
}

/** When the drift starts, and when the later of its line and its search area ends. */
export function courseSpan(course: Course): { from: number; to: number } {
  const lastArea = course.areas[course.areas.length - 1];
  return {
    from: Date.parse(course.path[0].t),
    to: Math.max(Date.parse(lineEnd(course).t), Date.parse(lastArea.t)),
  };
}

/** The start, a point every so many hours, and the end. */
export function pointsEvery({ path }: Pick<Course, 'path'>, hours: number): DriftPoint[] {
  return path.filter((_, hour) => hour % hours === 0 || hour === path.length - 1);
}

/** The points that a chart marks: few enough to tell apart. */
export function markedPoints(course: Course): DriftPoint[] {
  const hours = course.path.length - 1;
  return pointsEvery(course, [1, 3, 6].find((step) => hours / step <= 6) ?? 12);
}

/** The line as far as `time`, which may fall between two of its points. */
export function lineUntil({ path }: Course, time: number): DriftPoint[] {
  const next = path.findIndex(({ t }, index) => index > 0 && Date.parse(t) > time);
  if (next < 0) return path;
  const [from, to] = [path[next - 1], path[next]];
  const share = (time - Date.parse(from.t)) / (Date.parse(to.t) - Date.parse(from.t));
  if (share <= 0) return path.slice(0, next);
  return path.slice(0, next).concat({
    t: new Date(time).toISOString(),
    lat: from.lat + share * (to.lat - from.lat),
    lon: wrapLongitude(from.lon + share * wrapLongitude(to.lon - from.lon)),
  });
}

/** An area's south-west and north-east corners. The longitudes run on past 180°. */
export function cornersOf(ring: readonly LatLon[]): LatLon[] {
  const outline = unroll(ring, ring[0].lon);
  return [Math.min, Math.max].map((extreme) => ({
    lat: extreme(...outline.map(({ lat }) => lat)),
    lon: extreme(...outline.map(({ lon }) => lon)),
  }));
}

function middleOf({ t, ring }: TimedArea): DriftPoint {
  const [from, to] = cornersOf(ring);
  return { t, lat: (from.lat + to.lat) / 2, lon: wrapLongitude((from.lon + to.lon) / 2) };
}

/** What to search around at `time`: the line, or the middle of the search area once the line has gone ashore. */
export function searchPointAt(course: Course, time: number): DriftPoint {
  return time > Date.parse(lineEnd(course).t)
    ? middleOf(areaAt(course, time))
    : lineEnd({ path: lineUntil(course, time) });
}

/** The middle of the search area every so many hours after the line has gone ashore, and at its end. */
export function pointsPastLandfall(course: Course, hours: number): DriftPoint[] {
  const landfall = Date.parse(lineEnd(course).t);
  return pointsEvery({ path: course.areas.map(middleOf) }, hours).filter(({ t }) => Date.parse(t) > landfall);
}

/** The circle round a point that holds that hour's search area, rounded up to a tenth. */
export function searchRadiusNm(course: Course, point: DriftPoint): number {
  const { ring } = areaAt(course, Date.parse(point.t));
  return Math.ceil(10 * Math.max(...ring.map((corner) => distanceNm(point, corner)))) / 10;
}
