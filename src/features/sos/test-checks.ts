import type { AlertStatus, ToldContact } from '@domain/alert-status';
import type { Delivery } from '@domain/delivery';
import { Platform } from 'react-native';

import type { LocationAccess } from '@/shared/device/location-types';
import type { Wording } from '@/shared/i18n/progress-words';
import type { OwnAlert } from '@/store/own-alert';

import { CURRENT_FIX_MS } from './mayday-script';

/** How long a notification may take before the test counts it as missing. */
const PATIENCE_MS = 30_000;
const ROUGH_FIX_M = 200;
const LOW_BATTERY_PCT = 30;

export type Verdict = 'passed' | 'waiting' | 'problem' | 'unknown';

/** One line of the test's result. */
export interface Check {
  title: string;
  verdict: Verdict;
  detail?: string;
  contact?: ToldContact;
  remedy?: { label: string; onPress: () => void };
}

export function positionCheck(
  { t, format }: Wording,
  { fix, raisedAt }: OwnAlert,
  status?: AlertStatus,
): Check {
  const title = t('testSos.position.name');
  if (!fix) return { title, verdict: 'problem', detail: t('testSos.position.none') };
  if (status && !status.fix) return { title, verdict: 'problem', detail: t('testSos.position.late') };
  if (raisedAt - fix.at > CURRENT_FIX_MS) {
    const duration = format.duration(raisedAt - fix.at);
    return { title, verdict: 'problem', detail: t('testSos.position.old', { duration }) };
  }
  const accuracy = fix.accuracyM === null ? null : format.accuracy(fix.accuracyM);
  return (fix.accuracyM ?? 0) > ROUGH_FIX_M
    ? { title, verdict: 'problem', detail: t('testSos.position.rough', { accuracy }) }
    : { title, verdict: 'passed', detail: format.line(t('testSos.position.found'), accuracy) };
}

export function batteryCheck({ t }: Wording, { batteryPct: percent }: OwnAlert): Check {
  const title = t('testSos.battery.name');
  if (percent === null) return { title, verdict: 'unknown', detail: t('testSos.battery.unknown') };
  return percent < LOW_BATTERY_PCT
    ? { title, verdict: 'problem', detail: t('testSos.battery.low', { percent }) }
    : { title, verdict: 'passed', detail: t('testSos.battery.level', { percent }) };
}

/** A push that the gateway took proves nothing: only its arrival on this phone passes. */
export function ownPushCheck({ t }: Wording, status: AlertStatus | undefined, arrived: boolean): Check {
  const title = t('testSos.phone.name');
  if (arrived || status?.own_delivery?.opened_at) {
    return { title, verdict: 'passed', detail: t('testSos.phone.received') };
  }
  const push = status?.own_delivery?.push;
  if (push?.state === 'failed' || push?.state === 'not_configured') {
    const cause = push.problem === 'no_device' ? 'no_device' : push.state;
    return { title, verdict: 'problem', detail: t(`delivery.push.${cause}`) };
  }
  return status && Date.parse(status.server_time) - Date.parse(status.received_at) > PATIENCE_MS
    ? { title, verdict: 'problem', detail: t('testSos.phone.lost') }
    : { title, verdict: 'waiting', detail: t('testSos.phone.waiting') };
}

/** An email alone wakes nobody, so each channel that a contact has must work. */
function contactVerdict({ state, push, mail }: Delivery): Verdict {
  const channels = [push?.state, mail?.state];
  if (state === 'not_configured' || channels.includes('failed')) return 'problem';
  return channels.includes('queued') ? 'waiting' : 'passed';
}

export function contactChecks({ t }: Wording, { contacts }: AlertStatus): Check[] {
  if (contacts.length === 0) {
    return [{ title: t('testSos.contacts.name'), verdict: 'problem', detail: t('testSos.contacts.none') }];
  }
  return contacts.map((contact) => ({
    title: contact.email,
    verdict: contactVerdict(contact.delivery),
    contact,
  }));
}

export function shoreChecks({ t }: Wording, { health }: AlertStatus): Check[] {
  const running = (part: 'console' | 'sweep', ok: boolean): Check => ({
    title: t(`testSos.${part}.name`),
    verdict: ok ? 'passed' : 'problem',
    detail: t(`testSos.${part}.${ok ? 'ok' : 'problem'}`),
  });
  const senders = (['push', 'mail'] as const).flatMap((sender): Check[] => {
    const state = health[sender];
    if (state !== 'unset' && state !== 'failing') return [];
    return [
      { title: t(`testSos.senders.${sender}`), verdict: 'problem', detail: t(`testSos.senders.${state}`) },
    ];
  });
  return [running('console', health.console_on_watch), running('sweep', health.sweep_running), ...senders];
}

export function locationCheck({ t }: Wording, { level, precise, servicesEnabled }: LocationAccess): Check {
  const title = t('testSos.location.name');
  if (!servicesEnabled) return { title, verdict: 'problem', detail: t('testSos.location.servicesOff') };
  if (!precise) return { title, verdict: 'problem', detail: t('testSos.location.approximate') };
  if (Platform.OS === 'web' && level === 'always') {
    return { title, verdict: 'unknown', detail: t('testSos.location.browser') };
  }
  return {
    title,
    verdict: level === 'always' ? 'passed' : 'problem',
    detail: t(`testSos.location.${level === 'unasked' ? 'denied' : level}`),
  };
}
