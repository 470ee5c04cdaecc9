import { forgetPoints, savedPointBytes } from './points';
import { tileCache } from './tiles';

export async function savedSeaBytes(): Promise<number> {
  return (await tileCache.bytes()) + (await savedPointBytes());
}

export async function clearSavedSea(): Promise<void> {
  await forgetPoints();
  await tileCache.trimTo(0);
}
