import type { SeaAccess } from '../domain/sea-conditions.ts';
import { serviceClient } from '../http/index.ts';
import type { Sea } from '../sea/grid.ts';
import { openSea } from '../sea/store.ts';

let opened: { edition: string; sea: Sea } | undefined;

/** The grids that a caller's plan includes. The catalogue is read again only when its edition changes. */
export async function publishedSea({ editions, depth }: SeaAccess): Promise<Sea> {
  const edition = editions.forecast + editions.seabed;
  if (opened?.edition !== edition) opened = { edition, sea: await openSea(serviceClient()) };
  return { ...opened.sea, grids: opened.sea.grids.filter(({ field }) => depth || field !== 'depth') };
}
