import { z } from 'zod';

import { loadCentres } from '../../centres.ts';
import { whomToCall } from '../../domain/call-advice.ts';
import { isWorrying, TRIP_NOTICE_KINDS, type Voyage, voyageSchema } from '../../domain/watch.ts';
import { TRIP_TITLES } from '../../domain/watch-titles.ts';
import { appLink } from '../../http/settings.ts';
import { ALERT_WORDS } from '../alert/story.ts';
import { callBlock } from '../call-block.ts';
import { type Block, button, layOutMail, paragraph, rows, type Tone } from '../mail-layout.ts';
import type { Composer, Notice } from '../notice.ts';
import { sceneFormat } from '../scene.ts';
import { TRIP_WORDS } from './words.ts';

const newsSchema = z.enum(TRIP_NOTICE_KINDS);
const factsSchema = voyageSchema.extend({ sos_open: z.boolean() });

interface Story extends Voyage {
  title: string;
  lead: string;
  tone: Tone;
  /** What to do and whom to call, while there is cause to worry. */
  advice: Block[];
  path: string;
}

/** Good news says what is still wrong too, so that "has signal again" is not read as "is on time" or "is safe". */
async function read({ kind, facts, recipient }: Notice): Promise<Story> {
  const news = newsSchema.parse(kind);
  const { mariner, trip, sos_open } = factsSchema.parse(facts);
  const words = TRIP_WORDS[recipient.language];
  const { time } = sceneFormat(recipient);
  const due = trip.expected_return_at && time(trip.expected_return_at);
  const sentences = [
    sos_open && words.sosOpen,
    trip.silent ? words.silent(time(trip.reported_at)) : news === 'trip_recovered' && words.recovered,
    due && (trip.overdue ? words.overdue(due) : news === 'trip_extended' && words.extended(due)),
    trip.ended_at && words.ended(time(trip.ended_at)),
  ];
  const worrying = isWorrying(trip);
  return {
    mariner,
    trip,
    title: TRIP_TITLES[recipient.language][news](mariner.name),
    lead: sentences.filter(Boolean).join(' '),
    tone: sos_open ? 'emergency' : worrying ? 'warning' : 'plain',
    advice: worrying
      ? [paragraph(words.advice), callBlock(whomToCall(await loadCentres(), trip.fix), recipient.language)]
      : [],
    path: `/track/${trip.id}`,
  };
}

export const tripComposer: Composer = {
  async push(notice) {
    const { trip, title, lead, advice, path } = await read(notice);
    const scene = sceneFormat(notice.recipient).line(trip.reported_at, trip.fix, trip.battery_pct);
    const body = [lead, scene, ...advice.map(({ text }) => text)].filter(Boolean).join('\n');
    return { title, body, channel: 'updates', path };
  },

  async mail(notice) {
    const { mariner, trip, title, lead, tone, advice, path } = await read(notice);
    const { language, user_id } = notice.recipient;
    const words = TRIP_WORDS[language];
    const { labels } = ALERT_WORDS[language];
    const scene = sceneFormat(notice.recipient);
    return layOutMail({
      language,
      tone,
      subject: title,
      blocks: [
        lead && paragraph(lead),
        user_id ? scene.position(trip.fix) : paragraph(words.signUp),
        ...advice,
        rows([
          [labels.phone, mariner.phone],
          scene.battery(trip.battery_pct),
          [labels.vessel, mariner.vessel_name],
          [labels.aboard, trip.aboard?.toString()],
          [words.started, scene.time(trip.started_at)],
        ]),
        button(words.open, appLink(path)),
      ],
    });
  },
};
