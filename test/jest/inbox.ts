import { randomUUID } from 'node:crypto';

import { replaceAnswer } from '@/shared/hooks/useSavedQuery';
import { useSessionStore } from '@/store/useSessionStore';

import { happen } from './app';

const accountId = () => useSessionStore.getState().account.id;

export const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();

export function alertFrom(name: string, changes = {}) {
  const now = minutesAgo(0);
  return {
    ...{ id: randomUUID(), kind: 'sos', state: 'sent', audience: 'contact', target_type: 'self' },
    ...{ raised_at: now, received_at: now, told_at: now, opened_at: null },
    ...{ unanswered: false, acknowledgement: null, ending: null, note: null },
    ...{ battery_pct: 41, vessel_name: 'Gaivota', aboard: 3 },
    fix: { lat: 42.3, lon: -9, at: now, accuracy_m: 6 },
    mariner: { id: randomUUID(), name, phone: '+34600000001' },
    ...changes,
  };
}

export function pushAbout(alert, user_id = accountId()) {
  const path = `/alert/${alert.id}`;
  return { notice_id: randomUUID(), kind: 'alert_raised', user_id, audience: 'contact', path, alert };
}

export function inboxHolds(alerts, server_time = minutesAgo(0)) {
  return happen(() => replaceAnswer('inbox', accountId(), { server_time, alerts, notices: [] }));
}
