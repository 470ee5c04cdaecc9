import {
  type AcknowledgeForm,
  type CloseForm,
  type ConsoleHistory,
  consoleHistorySchema,
  type ConsoleQueue,
  consoleQueueSchema,
  type IncidentDetail,
  incidentDetailSchema,
} from '@domain/console';

import { POLL_MS } from '@/shared/query';
import { server } from '@/shared/supabase/client';

import { searchTerms } from './find-incidents';

export function fetchQueue(signal: AbortSignal): Promise<ConsoleQueue> {
  return server.rpc('console_queue', {}, consoleQueueSchema, { signal, timeoutMs: POLL_MS });
}

export function fetchHistory(
  search: string,
  after: string | null,
  signal: AbortSignal,
): Promise<ConsoleHistory> {
  return server.rpc('console_history', { after, ...searchTerms(search) }, consoleHistorySchema, { signal });
}

export function fetchIncident(id: string, signal: AbortSignal): Promise<IncidentDetail> {
  return server.rpc('incident_detail', { alert_id: id }, incidentDetailSchema, { signal });
}

export function acknowledgeIncident(id: string, form: AcknowledgeForm): Promise<IncidentDetail> {
  return server.rpc('acknowledge_incident', { alert_id: id, ...form }, incidentDetailSchema);
}

export function closeIncident(id: string, form: CloseForm): Promise<IncidentDetail> {
  return server.rpc('close_incident', { alert_id: id, ...form }, incidentDetailSchema);
}

export function reopenIncident(id: string): Promise<IncidentDetail> {
  return server.rpc('reopen_incident', { alert_id: id }, incidentDetailSchema);
}

export function dismissIncident(id: string): Promise<IncidentDetail> {
  return server.rpc('dismiss_incident', { alert_id: id }, incidentDetailSchema);
}
