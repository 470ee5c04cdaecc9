import { lasting } from './lasting';

/** The level is a 32-bit float from 0 to 1, or −1 for unknown. */
export const fakeBattery = lasting('battery', { level: 0.64 });

export async function getBatteryLevelAsync(): Promise<number> {
  return Math.fround(fakeBattery.level);
}
