import { type AlertStatus, alertStatusSchema } from '@domain/alert-status';

import { server } from '@/shared/supabase/client';
import { warn } from '@/shared/warn';

import { sos } from '.';

/** Reads who has been told of an own alert, and keeps its state on the phone. */
export async function fetchAlertStatus(id: string, signal?: AbortSignal): Promise<AlertStatus> {
  const status = await server.rpc('alert_status', { alert_id: id }, alertStatusSchema, { signal });
  sos.learn(status);
  return status;
}

/** For a push about an own SOS: one that was put away comes back if an operator has reopened it. */
export function catchUpOn(id: string): void {
  fetchAlertStatus(id).catch(warn('Could not read the alert that a push named'));
}
