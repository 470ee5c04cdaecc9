import {
  type DriftShare,
  driftSharesSchema,
  driftSummariesSchema,
  type DriftSummary,
  type Recipient,
  recipientsSchema,
  type ShareRequest,
} from '@domain/drift-share';
import { type SeaCoverage, seaCoverageSchema } from '@domain/sea-coverage';

import { server } from '@/shared/supabase/client';

export function fetchRescueDrifts(incidentId: string | null, signal: AbortSignal): Promise<DriftSummary[]> {
  return server.rpc('rescue_drifts', { alert_id: incidentId }, driftSummariesSchema, { signal });
}

export function fetchOffered(incidentId: string, signal: AbortSignal): Promise<Recipient[]> {
  return server.rpc('offered_recipients', { alert_id: incidentId }, recipientsSchema, { signal });
}

export function findRecipients(search: string, signal: AbortSignal): Promise<Recipient[]> {
  return server.rpc('find_recipients', { search }, recipientsSchema, { signal });
}

export function fetchShares(driftId: string, signal: AbortSignal): Promise<DriftShare[]> {
  return server.rpc('drift_deliveries', { drift_id: driftId }, driftSharesSchema, { signal });
}

export function sendShare(request: ShareRequest): Promise<DriftShare[]> {
  return server.post('drift-share', request, driftSharesSchema);
}

export function fetchSeaCoverage(signal: AbortSignal): Promise<SeaCoverage> {
  return server.rpc('sea_coverage', {}, seaCoverageSchema, { signal });
}
