import { useAlertTakeover } from './useAlertTakeover';
import { usePushProblem } from './usePushProblem';
import { usePushRouting } from './usePushRouting';

/** All that receiving needs while an account is signed in. Call it once, from the stack's first screen. */
export function useInboxWatch(): void {
  usePushProblem();
  usePushRouting();
  useAlertTakeover();
}
