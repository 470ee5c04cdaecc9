import type { RescueCentre } from '@domain/rescue-centre';
import { type PointTable, pointTableSchema } from '@domain/sea-conditions';

import { server } from '@/shared/supabase/client';
import type { CallOptions } from '@/shared/supabase/server';

export const seaCreditsSchema = pointTableSchema.shape.sources;
export type SeaCredits = PointTable['sources'];

export function fetchSeaCredits(call: CallOptions): Promise<SeaCredits> {
  return server.rpc('sea_credits', {}, seaCreditsSchema, call);
}

/** A web address is credited by its site, or on GitHub by its repository. */
const PUBLISHER = /^https?:\/\/(?:www\.)?(github\.com\/[^/]+\/[^/]+|[^/]+)/;

export function directoryCredits(centres: RescueCentre[]): string[] {
  const publishers = centres
    .flatMap((centre) => [centre.phone_source, centre.emergency_number_source, centre.general_number_source])
    .filter((source) => source !== null)
    .map((source) => PUBLISHER.exec(source)?.[1] ?? source);
  return [...new Set(publishers)].sort();
}
