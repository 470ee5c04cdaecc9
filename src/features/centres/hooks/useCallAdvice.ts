import { type CallAdvice, whomToCall } from '@domain/call-advice';
import type { LatLon } from '@domain/geo';

import { useRescueCentres } from './useRescueCentres';

export function useCallAdvice(position: LatLon | null): CallAdvice {
  return whomToCall(useRescueCentres(), position);
}
