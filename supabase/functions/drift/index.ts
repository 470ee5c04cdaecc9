import {
  type DriftRequest,
  driftRequestSchema,
  type DriftResult,
  type DriftRun,
} from '../_shared/domain/drift.ts';
import { computeDrift, StartRefused } from '../_shared/drift/engine.ts';
import { LEEWAYS } from '../_shared/drift/leeway.ts';
import { callAsService, callAsUser, readJson, Refused, serve, serviceClient } from '../_shared/http/index.ts';
import { HOUR_MS } from '../_shared/sea/series.ts';
import { openSea } from '../_shared/sea/store.ts';

interface Admission {
  owner_id: string;
  stored: DriftRun | null;
}

async function compute({
  start_lat,
  start_lon,
  start_at,
  hours,
  object_type,
}: DriftRequest): Promise<DriftResult> {
  const time = Date.parse(start_at);
  const sea = await openSea(serviceClient(), {
    fields: ['current', 'wind'],
    from: time,
    to: time + hours * HOUR_MS,
  });
  try {
    return await computeDrift(sea, {
      lat: start_lat,
      lon: start_lon,
      time,
      hours,
      leeway: LEEWAYS[object_type],
    });
  } catch (error) {
    throw error instanceof StartRefused ? new Refused(422, error.code) : error;
  }
}

serve({
  async POST(request) {
    const wanted = await readJson(request, driftRequestSchema);
    const { owner_id, stored } = await callAsUser<Admission>(request, 'check_drift', { request: wanted });
    return (
      stored ?? callAsService('store_drift', { run: { ...wanted, ...(await compute(wanted)), owner_id } })
    );
  },
});
