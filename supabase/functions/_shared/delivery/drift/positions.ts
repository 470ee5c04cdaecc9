import type { DriftPoint, DriftRun } from '../../domain/drift.ts';
import {
  cornersOf,
  LISTED_HOURS,
  pointsEvery,
  pointsPastLandfall,
  searchRadiusNm,
} from '../../domain/drift-course.ts';
import { DRIFT_WORDS } from '../../domain/drift-words.ts';
import { formatLatitude, formatLongitude } from '../../domain/notation.ts';
import { type ReaderFormat, readerFormat } from '../../domain/reader-format.ts';
import { type Block, CELL, escapeHtml, MUTED, paragraph, rows } from '../mail-layout.ts';
import { SHARE_WORDS } from './words.ts';

const ALIGNS = ['left', 'right', 'right'];

function section(title: string, ...blocks: Block[]): Block {
  const heading = `<h2 style="margin:24px 0 0;font-size:18px;line-height:1.3">${escapeHtml(title)}</h2>`;
  return {
    text: [title, ...blocks.map(({ text }) => text)].join('\n'),
    html: [heading, ...blocks.map(({ html }) => html)].join('\n'),
  };
}

/** Each cell has two short lines, so that the table fits a phone. */
function positionsTable(drift: DriftRun, points: DriftPoint[], local: ReaderFormat): Block {
  const words = SHARE_WORDS[local.language];
  const utc = readerFormat(local.language, 'UTC');
  const heads = [
    `${DRIFT_WORDS[local.language].localTime}\n(${local.zone(...points.map(({ t }) => t))})`,
    words.position,
    words.radius,
  ];
  const lines = points.map((point) => ({
    time: local.weekdayTime(point.t),
    utc: `${utc.weekdayTime(point.t)} UTC`,
    position: `${formatLatitude(point.lat)}\n${formatLongitude(point.lon)}`,
    radius: local.miles(searchRadiusNm(drift, point)),
  }));

  const row = (tag: string, style: string, cells: string[]): string =>
    `<tr>${cells.map((cell, at) => `<${tag} align="${ALIGNS[at]}" style="${CELL};${style}">${cell}</${tag}>`).join('')}</tr>`;
  return {
    text: [heads, ...lines.map((line) => [`${line.time} (${line.utc})`, line.position, line.radius])]
      .map((cells) => cells.join(' | ').replaceAll('\n', ' '))
      .join('\n'),
    html: [
      '<table width="100%" style="margin:0 0 16px;border-collapse:collapse;font-size:15px;line-height:1.35">',
      row('th', `${MUTED};font-size:13px;font-weight:400;word-break:normal`, heads.map(escapeHtml)),
      ...lines.map((line) =>
        row('td', 'white-space:nowrap', [
          `<b>${escapeHtml(line.time)}</b><br><span style="${MUTED};font-size:13px">${escapeHtml(line.utc)}</span>`,
          `<b>${escapeHtml(line.position)}</b>`,
          escapeHtml(line.radius),
        ]),
      ),
      '</table>',
    ].join('\n'),
  };
}

/** What a search is steered by. It can be plotted on a chart by a reader whose mail shows no pictures. */
export function searchTables(drift: DriftRun, local: ReaderFormat): (Block | false)[] {
  const { positions, pastLandfall, middles, limits, sides } = SHARE_WORDS[local.language];
  const afloat = pointsPastLandfall(drift, LISTED_HOURS);
  const [southWest, northEast] = cornersOf(drift.search_area);
  return [
    section(positions(LISTED_HOURS), positionsTable(drift, pointsEvery(drift, LISTED_HOURS), local)),
    afloat.length > 0 && section(pastLandfall, paragraph(middles), positionsTable(drift, afloat, local)),
    section(
      limits,
      rows([
        [sides.north, formatLatitude(northEast.lat)],
        [sides.south, formatLatitude(southWest.lat)],
        [sides.west, formatLongitude(southWest.lon)],
        [sides.east, formatLongitude(northEast.lon)],
      ]),
    ),
  ];
}
