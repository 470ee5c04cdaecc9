import type { DriftRun } from '../../domain/drift.ts';
import { LISTED_HOURS, lineEnd, pointsEvery, searchRadiusNm } from '../../domain/drift-course.ts';
import { DRIFT_WORDS } from '../../domain/drift-words.ts';
import { formatLatitude, formatLongitude } from '../../domain/notation.ts';
import { type ReaderFormat, readerFormat } from '../../domain/reader-format.ts';
import { type Block, CELL, escapeHtml, MUTED } from '../mail-layout.ts';
import { SHARE_WORDS } from './words.ts';

const ALIGNS = ['left', 'right', 'right'];

/** The table that a search is steered by. Each cell has two short lines, so that it fits a phone. */
export function positionsTable(drift: DriftRun, local: ReaderFormat): Block {
  const words = SHARE_WORDS[local.language];
  const utc = readerFormat(local.language, 'UTC');
  const title = words.positions(LISTED_HOURS);
  const heads = [
    `${DRIFT_WORDS[local.language].localTime}\n(${local.zone(drift.start_at, lineEnd(drift).t)})`,
    words.position,
    words.radius,
  ];
  const lines = pointsEvery(drift, LISTED_HOURS).map((point) => ({
    time: local.weekdayTime(point.t),
    utc: `${utc.weekdayTime(point.t)} UTC`,
    position: `${formatLatitude(point.lat)}\n${formatLongitude(point.lon)}`,
    radius: local.miles(searchRadiusNm(drift, point)),
  }));

  const row = (tag: string, style: string, cells: string[]): string =>
    `<tr>${cells.map((cell, at) => `<${tag} align="${ALIGNS[at]}" style="${CELL};${style}">${cell}</${tag}>`).join('')}</tr>`;
  return {
    text: [[title], heads, ...lines.map((line) => [`${line.time} (${line.utc})`, line.position, line.radius])]
      .map((cells) => cells.join(' | ').replaceAll('\n', ' '))
      .join('\n'),
    html: [
      `<h2 style="margin:0;font-size:18px">${escapeHtml(title)}</h2>`,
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
