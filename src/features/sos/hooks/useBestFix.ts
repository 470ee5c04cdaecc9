import { useIsFocused } from '@react-navigation/native';

import { betterFix, type DeviceFix } from '@/shared/device/fix';
import { useNow } from '@/shared/hooks/useNow';
import { useOwnFix } from '@/store/usePositionStore';

export type AgedFix = DeviceFix & { ageMs: number };

/** The position to read out: the phone's own, or the one stored with the alert if that is better. */
export function useBestFix(stored: DeviceFix | null): AgedFix | null {
  const now = useNow();
  const fix = betterFix(stored, useOwnFix(useIsFocused()), now);
  return fix && { ...fix, ageMs: now - fix.at };
}
