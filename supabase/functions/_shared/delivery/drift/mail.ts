import { loadCentres } from '../../centres.ts';
import { whomToCall } from '../../domain/call-advice.ts';
import type { DriftPoint } from '../../domain/drift.ts';
import { lineEnd } from '../../domain/drift-course.ts';
import { driftKmz, KMZ_TYPE } from '../../domain/drift-kmz.ts';
import {
  areaCaption,
  DEMO_MARK,
  DRIFT_WORDS,
  driftFileName,
  driftHeading,
} from '../../domain/drift-words.ts';
import { distanceNm, trueBearing } from '../../domain/geo.ts';
import { formatBearing, formatLatitude, formatLongitude } from '../../domain/notation.ts';
import { readerFormat } from '../../domain/reader-format.ts';
import { appLink } from '../../http/settings.ts';
import { callBlock } from '../call-block.ts';
import {
  type Block,
  button,
  escapeHtml,
  figure,
  layOutMail,
  paragraph,
  quotation,
  rows,
} from '../mail-layout.ts';
import type { MailContent, Notice } from '../notice.ts';
import { sceneFormat } from '../scene.ts';
import { illustratedDrift } from './illustrated.ts';
import { searchTables } from './positions.ts';
import { readShare } from './share.ts';
import { SHARE_WORDS } from './words.ts';

function warning(text: string): Block {
  const style = 'margin:0 0 16px;padding:16px;border-radius:16px;background:#FFC247;font-weight:700';
  return { text, html: `<p style="${style}">${escapeHtml(text)}</p>` };
}

function picture(cid: string, description: string, caption: string): Block {
  const style = 'display:block;width:100%;height:auto;margin:0 0 8px;border-radius:8px';
  return {
    text: caption,
    html: `<img src="cid:${cid}" alt="${escapeHtml(description)}" width="560" style="${style}">${paragraph(caption).html}`,
  };
}

/** Enough to start searching from, without the app. */
export async function driftMail(notice: Notice): Promise<MailContent> {
  const { recipient } = notice;
  const { language } = recipient;
  const share = readShare(notice);
  const [{ drift, pictureFor }, centres] = await Promise.all([
    illustratedDrift(share.drift.id),
    loadCentres(),
  ]);
  const words = { ...DRIFT_WORDS[language], ...SHARE_WORDS[language] };
  const format = readerFormat(language, recipient.time_zone);
  const utc = readerFormat(language, 'UTC');
  const { ago } = sceneFormat(recipient);
  const [start, end] = [drift.path[0], lineEnd(drift)];
  const link = appLink(share.path);
  const cid = `${notice.id}@chart`;

  const place = (label: string, { t, lat, lon }: DriftPoint, ...more: string[]): Block =>
    figure(label, `${formatLatitude(lat)}\n${formatLongitude(lon)}`, {
      caption: [`${format.dayTime(t)} (${utc.weekdayTime(t)} UTC)`, ...more].join('\n'),
    });

  return {
    ...layOutMail({
      language,
      tone: 'plain',
      subject: share.title,
      topic: words.arrived,
      heading: driftHeading(drift, language),
      blocks: [
        drift.demo && warning(`${DEMO_MARK}. ${words.demoWarning}`),
        share.message && quotation(words.message, share.message),
        paragraph(words.lead),
        picture(cid, words.picture, areaCaption(drift, language)),
        place(words.start, start),
        place(
          words.outcomes[drift.outcome],
          end,
          words.leg(format.miles(distanceNm(start, end)), formatBearing(trueBearing(start, end))),
        ),
        paragraph(words.outcomeNotes[drift.outcome]),
        ...searchTables(drift, format),
        paragraph(words.report),
        callBlock(whomToCall(centres, start), language),
        rows([
          [words.object, words.objects[drift.object_type]],
          [words.sharedBy, share.operator_name],
          ...drift.data.flatMap(({ field, name, imported_at }): [string, string][] => [
            [words.fields[field], name],
            [words.imported, `${format.dayTime(imported_at)} (${ago(imported_at)})`],
          ]),
        ]),
        button(words.open, link),
        link && !recipient.user_id && paragraph(words.signUp),
        paragraph(words.attached),
      ],
    }),
    attachments: [
      {
        filename: driftFileName(drift, 'png'),
        contentType: 'image/png',
        content: pictureFor(recipient),
        cid,
      },
      {
        filename: driftFileName(drift, 'kmz'),
        contentType: KMZ_TYPE,
        content: driftKmz(drift, format, share.message),
      },
    ],
  };
}
