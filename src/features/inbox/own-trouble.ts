import { isLive } from '@/store/own-alert';
import type { SosState } from '@/store/useSosStore';

/** While this holds, nothing from outside may take over the screen. */
export function hasOwnTrouble({ countdown, emergency }: SosState): boolean {
  return countdown !== null || (emergency !== null && isLive(emergency));
}
