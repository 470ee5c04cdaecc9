import { getBatteryLevelAsync } from 'expo-battery';

import { warn } from '@/shared/warn';

/** The charge as a whole percentage, or null where the device does not say. */
export async function readBatteryPct(): Promise<number | null> {
  const level = await getBatteryLevelAsync().catch(warn('Could not read the battery'));
  return level !== null && level >= 0 && level <= 1 ? Math.round(level * 100) : null;
}
