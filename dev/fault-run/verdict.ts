import { type AlertKind, type AlertState, isOpen } from '@domain/alert';

import { phaseOf } from '@/store/own-alert';

import type { Phone } from '../phone';
import { sql } from '../stack';
import type { Intents } from './actions';
import { type Crew, type Inbox, INBOXES } from './crew';
import type { Received } from './deliveries';

export interface Finding {
  /** `misdirected` reached someone whom it was not for. `late` missed the time that the retry rules allow. */
  fault: 'lost' | 'duplicated' | 'wrong_state' | 'misdirected' | 'late';
  what: string;
}

const TOLD: Record<AlertKind, readonly Inbox[]> = {
  sos: INBOXES,
  test: ['mariner push', 'contact push', 'contact mail', 'pending mail'],
  report: ['mariner push', 'vessel push', 'operator mail'],
};

interface AlertRecord {
  id: string;
  kind: AlertKind;
  state: AlertState;
  arrived_open: boolean;
}

function recordsOf({ mariner }: Crew): Promise<AlertRecord[]> {
  return sql(
    `select id, kind, state, ended_at is distinct from received_at as arrived_open
     from public.alerts where user_id = $1`,
    [mariner.id],
  );
}

/** The server holds one record of each alert of these kinds, in the state meant, and no other. */
export async function checkRecords(crew: Crew, intents: Intents, kinds: AlertKind[]): Promise<Finding[]> {
  const records = (await recordsOf(crew)).filter(({ kind }) => kinds.includes(kind));
  const findings = records
    .filter(({ id }) => !intents.has(id))
    .map(({ kind, id }): Finding => ({ fault: 'duplicated', what: `nobody raised ${kind} ${id}` }));
  for (const [id, { kind, state, givenUp }] of intents) {
    const stored = records.find((record) => record.id === id)?.state;
    if (!kinds.includes(kind) || stored === state || (givenUp && !stored)) continue;
    findings.push({
      fault: stored ? 'wrong_state' : 'lost',
      what: `${kind} ${id} is ${stored ?? 'missing'} on the server, not ${state}`,
    });
  }
  return findings;
}

/** The phone has come to show each alert in the state meant. */
export async function checkPhone(phone: Phone, intents: Intents): Promise<Finding[]> {
  const shown = new Map((await phone.app.sos.history()).map((alert) => [alert.id, phaseOf(alert)]));
  return [...intents]
    .filter(([id, { state, givenUp }]) => !givenUp && shown.get(id) !== state)
    .map(([id, { kind, state }]) => ({
      fault: 'wrong_state',
      what: `${kind} ${id} is ${shown.get(id) ?? 'missing'} on the phone, not ${state}`,
    }));
}

/** An inbox has the latest news of each alert that concerns it, nothing twice, and nothing of any other. */
export async function checkInboxes(
  crew: Crew,
  read: (inbox: Inbox) => Promise<Received[]>,
  refused: Inbox[],
): Promise<Finding[]> {
  const findings: Finding[] = [];
  const records = await recordsOf(crew);
  for (const inbox of INBOXES) {
    const received = await read(inbox);
    for (const { id, kind, state, arrived_open } of records) {
      const news = received.filter(({ alert_id }) => alert_id === id).map((notice) => notice.kind);
      const what = `${inbox} got [${news.join(', ')}] of ${state} ${kind} ${id}`;
      const concerned = arrived_open && TOLD[kind].includes(inbox);
      const isCurrent = news.includes(isOpen(state) ? 'alert_raised' : `alert_${state}`);
      if (!concerned && news.length > 0) findings.push({ fault: 'misdirected', what });
      if (concerned && !isCurrent && !refused.includes(inbox)) findings.push({ fault: 'lost', what });
      if (new Set(news).size < news.length) findings.push({ fault: 'duplicated', what });
    }
  }
  return findings;
}

export async function checkTestsHidden({ operator, mariner }: Crew): Promise<Finding[]> {
  const { data } = await operator.client
    .from('alerts')
    .select('id')
    .match({ user_id: mariner.id, kind: 'test' })
    .throwOnError();
  return data.map(({ id }) => ({ fault: 'misdirected', what: `the operator can read test ${id}` }));
}
