import { z } from 'zod';

import { loadCentres } from '../../centres.ts';
import { whomToCall } from '../../domain/call-advice.ts';
import { ALERT_NOTICE_KINDS } from '../../domain/push.ts';
import { appLink } from '../../http/settings.ts';
import { callBlock } from '../call-block.ts';
import { button, layOutMail, paragraph, quotation, rows } from '../mail-layout.ts';
import type { Composer, Notice } from '../notice.ts';
import { sceneFormat } from '../scene.ts';
import { ALERT_WORDS, type AlertFacts, alertFactsSchema, alertStory, type Story } from './story.ts';

const newsSchema = z.enum(ALERT_NOTICE_KINDS);

function read({ kind, facts, audience, recipient }: Notice): { alert: AlertFacts; lead: string } & Story {
  const alert = alertFactsSchema.parse(facts);
  const story = alertStory(newsSchema.parse(kind), alert, audience, recipient.language);
  return { ...story, alert, lead: story.sentences.filter(Boolean).join(' ') };
}

function pathOf({ audience }: Notice, alert: AlertFacts): string {
  if (audience === 'operator') return `/console?incident=${alert.id}`;
  return `/alert/${(audience !== 'vessel' && alert.another_open) || alert.id}`;
}

export const alertComposer: Composer = {
  push(notice) {
    const { alert, title, lead } = read(notice);
    const { id, kind, raised_at, fix, battery_pct } = alert;
    const ownNews = notice.audience === 'mariner' && kind !== 'test';
    const quoted = alert.ending ? alert.ending.note : ownNews ? alert.acknowledgement?.message : alert.note;
    const scene =
      !ownNews && !alert.ending && sceneFormat(notice.recipient).line(raised_at, fix, battery_pct);
    const sounds = !ownNews && (notice.kind === 'alert_raised' || notice.kind === 'alert_reopened');
    return {
      title,
      body: [lead, quoted && `“${quoted}”`, scene].filter(Boolean).join('\n'),
      channel: sounds ? 'sos' : 'updates',
      path: pathOf(notice, alert),
      alert: { id, kind, raised_at, fix, battery_pct },
    };
  },

  async mail(notice) {
    const { alert, title, lead, tone } = read(notice);
    const { language, user_id } = notice.recipient;
    const { labels } = ALERT_WORDS[language];
    const scene = sceneFormat(notice.recipient);
    const positionWithheld = alert.kind === 'test' && !user_id;
    const shouldCall = alert.kind === 'sos' && notice.audience === 'contact' && !alert.ending;
    return layOutMail({
      language,
      tone,
      subject: title,
      blocks: [
        paragraph(lead),
        alert.ending?.note && quotation(labels.teamNote, alert.ending.note),
        alert.note && quotation(labels.note, alert.note),
        !positionWithheld && scene.position(alert.fix),
        shouldCall && callBlock(whomToCall(await loadCentres(), alert.fix), language),
        rows([
          [labels.raised, scene.time(alert.raised_at)],
          [labels.received, scene.time(alert.received_at)],
          [labels.ended, alert.ending && scene.time(alert.ending.at)],
          scene.battery(alert.battery_pct),
          // A report's vessel is the witness's, and would be taken for the one in danger.
          [labels.vessel, alert.kind === 'report' ? null : alert.vessel_name],
          [labels.aboard, alert.kind === 'report' ? null : alert.aboard?.toString()],
          [labels.phone, alert.mariner?.phone],
        ]),
        button(notice.audience === 'operator' ? labels.console : labels.open, appLink(pathOf(notice, alert))),
      ],
    });
  },
};
