import { type DriftRequest, type DriftRun, driftRunSchema } from '@domain/drift';
import { type DriftDetail, driftDetailSchema } from '@domain/drift-share';

import { server } from '@/shared/supabase/client';
import type { CallOptions } from '@/shared/supabase/server';

export function runDrift(request: DriftRequest): Promise<DriftRun> {
  return server.post('drift', request, driftRunSchema);
}

export function fetchDrift(id: string, call: CallOptions): Promise<DriftDetail> {
  return server.rpc('load_drift', { drift_id: id }, driftDetailSchema, call);
}
