import { strToU8, zipSync } from 'fflate';

import type { DriftPoint, DriftRun } from './drift.ts';
import { lineEnd, LISTED_HOURS, pointsEvery } from './drift-course.ts';
import { areaCaption, DEMO_MARK, DRIFT_WORDS, driftTitle } from './drift-words.ts';
import type { LatLon } from './geo.ts';
import { escapeMarkup } from './markup.ts';
import { splitRing } from './mercator.ts';
import { formatPosition } from './notation.ts';
import type { ReaderFormat } from './reader-format.ts';

export const KMZ_TYPE = 'application/vnd.google-earth.kmz';

// KML writes a colour as alpha, blue, green, red.
const STYLES = `<Style id="line"><LineStyle><color>ff1e1ec8</color><width>4</width></LineStyle></Style>
<Style id="area"><LineStyle><color>ff47c2ff</color><width>2</width></LineStyle><PolyStyle><color>4d47c2ff</color></PolyStyle></Style>`;

function coordinates(positions: readonly LatLon[]): string {
  const tuples = positions.map(({ lat, lon }) => `${lon.toFixed(6)},${lat.toFixed(6)}`);
  return `<coordinates>${tuples.join(' ')}</coordinates>`;
}

/** Viewers read a description as HTML, so its text is escaped once for that and once more for XML. */
function description(lines: readonly (string | false | null | undefined)[]): string {
  const html = escapeMarkup(lines.filter(Boolean).join('\n')).replace(/\r?\n/g, '<br>');
  return `<description>${escapeMarkup(html)}</description>`;
}

function utc(at: string): string {
  return `${new Date(at).toISOString().slice(0, 16).replace('T', ' ')} UTC`;
}

/** One polygon, or one for each side of 180°. */
function polygon(ring: readonly LatLon[]): string {
  const sides = splitRing(ring).map((side) => {
    const closed = side[0] === side[side.length - 1] ? side : [...side, side[0]];
    return `<Polygon><outerBoundaryIs><LinearRing>${coordinates(closed)}</LinearRing></outerBoundaryIs></Polygon>`;
  });
  return sides.length === 1 ? sides[0] : `<MultiGeometry>${sides.join('')}</MultiGeometry>`;
}

export function driftKml(drift: DriftRun, format: ReaderFormat, message?: string | null): string {
  const words = DRIFT_WORDS[format.language];
  const caption = areaCaption(drift, format.language);
  // A plotter keeps the names and drops the rest, so each name carries the mark.
  const name = (text: string): string =>
    `<name>${drift.demo ? `${DEMO_MARK} ` : ''}${escapeMarkup(text)}</name>`;
  const mark = (point: DriftPoint, index: number): string[] => [
    name(`${index === 0 ? `${words.start} ` : ''}${format.weekdayTime(point.t)} ${format.zone(point.t)}`),
    description([formatPosition(point), utc(point.t)]),
    `<TimeStamp><when>${new Date(point.t).toISOString().slice(0, 19)}Z</when></TimeStamp>`,
    `<Point>${coordinates([point])}</Point>`,
  ];
  const placemarks = [
    [
      name(words.line),
      '<styleUrl>#line</styleUrl>',
      `<LineString><tessellate>1</tessellate>${coordinates(drift.path)}</LineString>`,
    ],
    [name(words.area), description([caption]), '<styleUrl>#area</styleUrl>', polygon(drift.search_area)],
    ...pointsEvery(drift, LISTED_HOURS).map(mark),
  ];
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    name(`${driftTitle(drift, format.language)} · ${utc(drift.start_at)}`),
    description([
      drift.demo && `${DEMO_MARK}. ${words.demoWarning}`,
      message,
      `${words.outcomes[drift.outcome]}: ${utc(lineEnd(drift).t)}. ${words.outcomeNotes[drift.outcome]}`,
      caption,
      ...drift.data.map((data) => `${words.fields[data.field]}: ${data.name} (${utc(data.imported_at)})`),
    ]),
    STYLES,
    ...placemarks.map((parts) => `<Placemark>${parts.join('')}</Placemark>`),
    '</Document></kml>',
  ].join('\n');
}

export function driftKmz(drift: DriftRun, format: ReaderFormat, message?: string | null): Uint8Array {
  return zipSync({ 'doc.kml': strToU8(driftKml(drift, format, message)) }, { mtime: drift.created_at });
}
