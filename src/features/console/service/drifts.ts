import {
  type DriftShare,
  driftSharesSchema,
  driftSummariesSchema,
  type DriftSummary,
  type Recipient,
  recipientsSchema,
  SHARE_LIMITS,
  type ShareForm,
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

function postShare(request: ShareRequest): Promise<DriftShare[]> {
  return server.post('drift-share', request, driftSharesSchema);
}

/**
 * Shares `driftId` in batches of at most `SHARE_LIMITS.recipients`, and returns all of the drift's shares.
 * The server skips duplicates, so a retry after a failed batch sends nothing twice.
 */
export async function sendShare(
  driftId: string,
  { recipient_ids, message }: ShareForm,
): Promise<DriftShare[]> {
  let shares: DriftShare[] = [];
  for (let offset = 0; offset < recipient_ids.length; offset += SHARE_LIMITS.recipients) {
    const batch = recipient_ids.slice(offset, offset + SHARE_LIMITS.recipients);
    shares = await postShare({ drift_id: driftId, recipient_ids: batch, message });
  }
  return shares;
}

export function resendShare(shareId: string): Promise<DriftShare[]> {
  return postShare({ resend: shareId });
}

export function fetchSeaCoverage(signal: AbortSignal): Promise<SeaCoverage> {
  return server.rpc('sea_coverage', {}, seaCoverageSchema, { signal });
}
