import { create } from 'zustand';

import type { OwnAlert } from './own-alert';

export const COUNTDOWN_MS = 20_000;

/** The signed-in account's own alerts. Only the SOS service writes here. */
export interface SosState {
  /** False until the phone's storage has been read. */
  loaded: boolean;
  countdown: { id: string; kind: 'sos' | 'test'; deadline: number } | null;
  /** The real SOS, from when it is raised until it has ended and been dismissed. */
  emergency: OwnAlert | null;
  test: OwnAlert | null;
  /** Oldest first. */
  reports: OwnAlert[];
}

export const NO_ALERTS: SosState = {
  loaded: false,
  countdown: null,
  emergency: null,
  test: null,
  reports: [],
};

export const useSosStore = create<SosState>(() => NO_ALERTS);
