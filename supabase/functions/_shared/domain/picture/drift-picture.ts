import type { DriftPoint, DriftRun } from '../drift.ts';
import { lineEnd, lineUntil, markedPoints } from '../drift-course.ts';
import { areaAt } from '../drift-days.ts';
import { DEMO_MARK, DRIFT_WORDS, driftTitle } from '../drift-words.ts';
import { formatPosition } from '../notation.ts';
import type { ReaderFormat } from '../reader-format.ts';
import { scaleOf } from './backdrop.ts';
import { CHART, type Frame, frameDrift, INKS, MARGIN, PICTURE } from './frame.ts';
import { drawLabel, placeLabels, squareAround, wellApart } from './labels.ts';
import type { Raster } from './raster.ts';
import { dashedRing, disc, lettering, type Rectangle, rectangle, stroke, textWidth } from './shapes.ts';

const COAST_CREDIT = '© OpenStreetMap contributors';
const CHART_FOOT = CHART.y + CHART.height;
const TEXT_ROOM = PICTURE.width - 2 * MARGIN;
export const FOOTNOTE_HEIGHT = 13;

function drawScale(raster: Raster, frame: Frame, format: ReaderFormat): Rectangle {
  const { miles, length } = scaleOf(frame);
  const text = format.miles(miles, miles < 1 ? 1 : 0);
  const width = textWidth(text, 11) + length + 20;
  const place = { x: PICTURE.width - width - 6, y: CHART_FOOT - 24, width, height: 18 };
  const right = place.x + width - 9;
  const y = place.y + 12;
  drawLabel(raster, text, place);
  const bracket = [
    { x: right - length, y: y - 5 },
    { x: right - length, y },
    { x: right, y },
    { x: right, y: y - 5 },
  ];
  raster.fill(stroke(bracket, 1.4), INKS.navy);
  return place;
}

function drawCourse(raster: Raster, drift: DriftRun, format: ReaderFormat, time?: number): void {
  const frame = frameDrift(drift);
  const area = frame.spots(time === undefined ? drift.search_area : areaAt(drift, time).ring);
  // Amber over the sea would be the buff that nautical charts give to land.
  raster.fill([area.flatMap(({ x, y }) => [x, y])], INKS.blue, { opacity: 0.27, onlyOver: INKS.sea });
  raster.fill(dashedRing(area, 1.3, 5), INKS.blue);

  const line = frame.spots(lineUntil(drift, time ?? Infinity));
  raster.fill(stroke(line, 2.6), INKS.navy);

  const [start, ...later] = markedPoints(drift).map(({ t }, at, points) => ({
    text: at > 0 && format.day(t) === format.day(points[0].t) ? format.time(t) : format.weekdayTime(t),
    mark: frame.spots(points)[at],
    reached: Date.parse(t) <= (time ?? Infinity),
  }));
  // Labels are laid out for the whole drift, so that they keep their places as it plays. The ends go first.
  const marks = wellApart([start, ...later.reverse()]);
  const labels = placeLabels(marks, [
    drawScale(raster, frame, format),
    ...marks.map(({ mark }) => squareAround(mark, 6)),
    ...frame.spots(drift.path).map((spot) => squareAround(spot, 3)),
  ]);
  for (const { text, mark } of marks.filter(({ reached }) => reached)) {
    raster.fill(disc(mark, 5), INKS.navy);
    raster.fill(disc(mark, 3), INKS.white);
    const place = labels.find((label) => label.text === text)?.place;
    if (place) drawLabel(raster, text, place);
  }
  raster.fill(disc(start.mark, 8), INKS.white);
  raster.fill(disc(start.mark, 6), INKS.red);
  raster.fill(disc(line[line.length - 1], line.length > 1 ? 5.5 : 0), INKS.navy);
}

function drawHeading(raster: Raster, drift: DriftRun, format: ReaderFormat, time?: number): void {
  const words = DRIFT_WORDS[format.language];
  const describe = (point: DriftPoint): string => `${format.dayTime(point.t)} · ${formatPosition(point)}`;
  let detail = `${words.start}: ${describe(drift.path[0])}`;
  if (time !== undefined) {
    const point = lineEnd({ path: lineUntil(drift, time) });
    detail =
      Date.parse(point.t) < time
        ? `${format.dayTime(time)} · ${words.outcomes[drift.outcome]}: ${format.weekdayTime(point.t)}`
        : describe(point);
  }
  raster.fill(rectangle({ x: 0, y: 0, width: PICTURE.width, height: CHART.y }), INKS.navy);
  raster.fill(
    [
      ...lettering(driftTitle(drift, format.language), { x: MARGIN, y: 23 }, 16),
      ...lettering(detail, { x: MARGIN, y: 42 }, 12, TEXT_ROOM),
    ],
    INKS.white,
  );
  if (drift.demo) {
    const width = textWidth(DEMO_MARK, 13);
    const x = PICTURE.width - MARGIN - width - 8;
    raster.fill(rectangle({ x: x - 8, y: 8, width: width + 16, height: 20 }), INKS.amber);
    raster.fill(lettering(DEMO_MARK, { x, y: 22.7 }, 13), INKS.navy);
  }
}

function drawCaption(raster: Raster, drift: DriftRun, format: ReaderFormat): void {
  const words = DRIFT_WORDS[format.language];
  const zone = `${words.localTime}: ${format.zone(drift.start_at, lineEnd(drift).t)}`;
  const outcome = `${words.outcomes[drift.outcome]}: ${format.dayTime(lineEnd(drift).t)}`;
  raster.fill(rectangle({ x: 0, y: CHART_FOOT, ...PICTURE }), INKS.navy);
  raster.fill(
    [
      ...lettering(outcome, { x: MARGIN, y: CHART_FOOT + 16 }, 11, TEXT_ROOM),
      ...lettering(words.captions[drift.object_type], { x: MARGIN, y: CHART_FOOT + 31 }, 11, TEXT_ROOM),
      ...lettering(`${zone} · ${COAST_CREDIT}`, { x: MARGIN, y: CHART_FOOT + 46 }, 9, TEXT_ROOM),
    ],
    INKS.white,
  );
}

/** The whole drift over its backdrop or, given a time, the line so far and that hour's search area. */
export function drawDrift(backdrop: Raster, drift: DriftRun, format: ReaderFormat, time?: number): Raster {
  const raster = backdrop.copy();
  drawCourse(raster, drift, format, time);
  drawHeading(raster, drift, format, time);
  drawCaption(raster, drift, format);
  return raster;
}

/** What a picture must also say where no text goes with it. Of several imports of a field, the oldest is named. */
export function footnotes(drift: DriftRun, format: ReaderFormat): string[] {
  const words = DRIFT_WORDS[format.language];
  const data = Object.entries(words.fields).flatMap(([field, label]) => {
    const [oldest, ...others] = drift.data
      .filter((each) => each.field === field)
      .sort((a, b) => Date.parse(a.imported_at) - Date.parse(b.imported_at));
    if (!oldest) return [];
    const more = others.length > 0 ? ` (+${others.length})` : '';
    return `${label}: ${oldest.name}${more} · ${words.imported}: ${format.dayTime(oldest.imported_at)}`;
  });
  return drift.area_cut_short ? [words.areaCutShort, ...data] : data;
}

/** On a picture whose backdrop was drawn `FOOTNOTE_HEIGHT` taller for each line. */
export function drawFootnotes(picture: Raster, lines: string[]): void {
  picture.fill(
    lines.flatMap((line, at) =>
      lettering(line, { x: MARGIN, y: PICTURE.height + 4 + at * FOOTNOTE_HEIGHT }, 9, TEXT_ROOM),
    ),
    INKS.white,
  );
}
