import { z } from 'zod';

import { alertSummarySchema } from '../../domain/alert.ts';
import type { Audience } from '../../domain/delivery.ts';
import type { Language } from '../../domain/language.ts';
import type { AlertNoticeKind } from '../../domain/push.ts';
import type { Tone } from '../mail-layout.ts';
import { type AlertWords, en } from './words-en.ts';
import { es } from './words-es.ts';
import { pt } from './words-pt.ts';

export const ALERT_WORDS: Record<Language, AlertWords> = { es, en, pt };

export const alertFactsSchema = alertSummarySchema.extend({ another_open: z.string().nullable() });
export type AlertFacts = z.infer<typeof alertFactsSchema>;

/** What a notice says, by push and by mail alike. */
export interface Story {
  title: string;
  sentences: (string | false)[];
  tone: Tone;
}

interface Telling {
  alert: AlertFacts;
  audience: Audience;
  words: AlertWords;
  who: string;
  /** The alert's name for this reader, and what has become of it. */
  titled: (news?: string) => string;
}

function nameOf({ alert, audience, words, who }: Omit<Telling, 'titled'>): string {
  if (audience === 'mariner') return alert.kind === 'report' ? words.yourReport : words.yourSos;
  if (alert.target_type !== 'self') {
    const danger = words.danger[alert.target_type];
    return audience === 'vessel' ? `${danger} ${words.nearYou}` : danger;
  }
  const name = audience === 'vessel' ? words.sosNearby : words.sosFrom(who);
  return alert.vessel_name ? `${name} (${alert.vessel_name})` : name;
}

function teamOf(words: AlertWords, operator?: string | null): string {
  return operator ? `${words.team} (${operator})` : words.team;
}

function plea({ alert, audience, words, who }: Telling): Story['sentences'] {
  const isSos = alert.kind === 'sos';
  switch (audience) {
    case 'mariner':
      return [alert.unanswered ? words.callNow : alert.state === 'sent' && words.notYetAcknowledged];
    case 'vessel':
      return [isSos ? words.vesselNeedsHelp : words.dangerNearby];
    case 'contact':
      return [words.needsHelp(who), alert.unanswered && words.callNow];
    case 'operator':
      return [
        isSos ? words.needsHelp(who) : words.reportedBy(who),
        alert.state === 'sent' && words.acknowledgeNow,
      ];
  }
}

const STORIES: Record<AlertNoticeKind, (telling: Telling) => Story> = {
  alert_raised: (t) => ({
    title: t.titled(t.audience === 'mariner' ? t.words.titles.received : undefined),
    sentences: plea(t),
    tone: 'emergency',
  }),
  alert_located: (t) => ({ title: t.titled(t.words.titles.located), sentences: plea(t), tone: 'emergency' }),
  alert_unanswered: (t) => ({
    title: t.titled(t.words.titles.unanswered),
    sentences: plea(t),
    tone: 'emergency',
  }),
  alert_reopened: ({ titled, words }) => ({
    title: titled(words.titles.reopened),
    sentences: [words.reopened],
    tone: 'emergency',
  }),
  alert_acknowledged: ({ alert, titled, words }) => ({
    title: titled(words.titles.acknowledged),
    sentences: [words.acknowledged(teamOf(words, alert.acknowledgement?.operator_name))],
    tone: 'plain',
  }),
  alert_cancelled({ alert, audience, titled, who, words }) {
    const toOthers =
      alert.kind === 'sos' && audience !== 'vessel' ? words.saysSafe(who) : words.noLongerNeeded;
    return {
      title: titled(words.titles.cancelled),
      sentences: [audience === 'mariner' ? words.youCancelled : toOthers],
      tone: 'good',
    };
  },
  alert_closed({ alert, audience, titled, words }) {
    const reason = alert.ending?.reason ?? 'other';
    const allSafe = reason === 'rescued' || reason === 'false_alarm';
    return {
      title: titled(words.titles.closed(words.reasons[reason])),
      sentences: [
        words.closed(teamOf(words, alert.ending?.operator_name), words.reasons[reason]),
        audience === 'mariner' && alert.kind === 'sos'
          ? words.stillNeedHelp
          : !allSafe && words.closedIsNotSafe,
      ],
      tone: 'plain',
    };
  },
};

export function alertStory(
  news: AlertNoticeKind,
  alert: AlertFacts,
  audience: Audience,
  language: Language,
): Story {
  const words = ALERT_WORDS[language];
  const who = alert.mariner?.name ?? words.someone;
  if (alert.kind === 'test') {
    const title = audience === 'mariner' ? words.ownTest : words.testFrom(who);
    return { title: `TEST · ${title}`, sentences: [words.testMeaning], tone: 'test' };
  }

  const name = nameOf({ alert, audience, words, who });
  const titled = (change?: string): string => (change ? `${name}: ${change}` : name);
  if (alert.another_open) {
    return { title: titled(words.titles.anotherOpen), sentences: [words.anotherOpen], tone: 'plain' };
  }
  return STORIES[news]({ alert, audience, words, who, titled });
}
