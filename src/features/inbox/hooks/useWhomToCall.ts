import { type CallAdvice, fromAfar } from '@domain/call-advice';
import type { Audience } from '@domain/delivery';
import type { LatLon } from '@domain/geo';
import { useIsFocused } from '@react-navigation/native';

import { useCallAdvice } from '@/features/centres';
import { useOwnFix } from '@/store/usePositionStore';

/** A nearby vessel is in the alert's own waters. Family may be anywhere. */
export function useWhomToCall(position: LatLon | null | undefined, audience?: Audience): CallAdvice {
  const own = useOwnFix(useIsFocused());
  const there = useCallAdvice(position ?? own);
  const here = useCallAdvice(own);
  return audience === 'vessel' ? there : fromAfar(there, here);
}
