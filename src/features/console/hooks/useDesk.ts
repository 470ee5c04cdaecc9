import type { Recipient } from '@domain/drift-share';
import type { LatLon } from '@domain/geo';
import { create } from 'zustand';

import { useSessionStore } from '@/store/useSessionStore';

interface Desk {
  list: 'open' | 'closed';
  /** Narrows the list, but never the chart or the alarm. */
  search: string;
  /** Part of the open list's React key. Incrementing it remounts the list, scrolled to the top. */
  queueResetCount: number;
  /** What fills the side panel. A poll never changes it, so a click cannot land on another incident. */
  panel: 'incident' | 'driftForm' | 'drift' | 'share' | null;
  incidentId: string | null;
  /** The incident last opened. Leaving a drift returns to it, also when the drift's `incidentId` is null. */
  lastIncidentId: string | null;
  driftId: string | null;
  /** The point last clicked on the chart, or the start in the drift form. */
  point: LatLon | null;
  /** What has been typed and not sent, by form and subject. */
  drafts: Record<string, object | undefined>;
  /** The people behind the ids in those drafts. */
  recipients: Record<string, Recipient>;
}

const NOTHING_OPEN = { panel: null, incidentId: null, lastIncidentId: null, driftId: null, point: null };

/** What the operator has in front of them. */
export const useDesk = create<Desk>(() => ({
  ...NOTHING_OPEN,
  list: 'open',
  search: '',
  queueResetCount: 0,
  drafts: {},
  recipients: {},
}));

const { setState, getState, getInitialState } = useDesk;

export const deskActions = {
  showList: (list: Desk['list']): void => setState({ list }),
  showWholeQueue: (): void =>
    setState(({ queueResetCount }) => ({ list: 'open', search: '', queueResetCount: queueResetCount + 1 })),
  search: (search: string): void => setState({ search }),
  showIncident: (incidentId: string): void =>
    setState({ ...NOTHING_OPEN, panel: 'incident', incidentId, lastIncidentId: incidentId }),
  showNothing: (): void => setState(NOTHING_OPEN),
  mark: (point: LatLon | null): void => setState({ point }),
  startDrift: (incidentId: string | null, point: LatLon | null = null): void =>
    setState({ panel: 'driftForm', incidentId, driftId: null, point }),
  reviseDrift: (): void => setState({ panel: 'driftForm', point: null }),
  showDrift: (driftId: string): void => setState({ panel: 'drift', driftId, point: null }),
  shareDrift: (driftId: string): void => setState({ panel: 'share', driftId, point: null }),
  leaveDrift: (): void => {
    const { lastIncidentId } = getState();
    if (lastIncidentId) deskActions.showIncident(lastIncidentId);
    else deskActions.showNothing();
  },
  readDraft: (key: string): object | undefined => getState().drafts[key],
  keepDraft: (key: string, draft: object | undefined): void =>
    setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } })),
  rememberRecipients: (people: Recipient[]): void =>
    setState(({ recipients }) => ({
      recipients: { ...recipients, ...Object.fromEntries(people.map((person) => [person.id, person])) },
    })),
};

useSessionStore.subscribe(({ account }, before) => {
  if (before.account && account?.id !== before.account.id) setState(getInitialState());
});
