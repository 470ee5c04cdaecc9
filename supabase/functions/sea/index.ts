import { Buffer } from 'node:buffer';

import {
  pointRequestSchema,
  type PointTable,
  type SeaAccess,
  tileRequestSchema,
} from '../_shared/domain/sea-conditions.ts';
import { isForecast } from '../_shared/domain/sea-layers.ts';
import { callAsUser, readJson, Refused, serve } from '../_shared/http/index.ts';
import { pointTable } from '../_shared/conditions/point-table.ts';
import { publishedSea } from '../_shared/conditions/published-sea.ts';
import { drawTile } from '../_shared/conditions/tile.ts';

function covers({ from, until }: SeaAccess, at = ''): boolean {
  const time = Date.parse(at);
  return (from === null || time >= Date.parse(from)) && (until === null || time < Date.parse(until));
}

async function answerTile(request: Request): Promise<object> {
  const wanted = await readJson(request, tileRequestSchema);
  const access = await callAsUser<SeaAccess>(request, 'sea_access');
  if (isForecast(wanted.layer) && !covers(access, wanted.at)) throw new Refused(403, 'sea_time_not_in_plan');
  if (!isForecast(wanted.layer) && !access.depth) throw new Refused(403, 'depth_not_in_plan');
  const tile = await drawTile(await publishedSea(access), wanted);
  return { ...tile, png: Buffer.from(tile.png).toString('base64') };
}

async function answerPoint(request: Request): Promise<PointTable> {
  const wanted = await readJson(request, pointRequestSchema);
  const access = await callAsUser<SeaAccess>(request, 'sea_access');
  // A phone that has just changed time zone still gets the rows that are within the plan.
  const times = wanted.times.filter((at) => covers(access, at));
  if (times.length === 0) throw new Refused(403, 'sea_time_not_in_plan');
  return pointTable(await publishedSea(access), { ...wanted, times });
}

serve({
  POST(request) {
    const { pathname } = new URL(request.url);
    if (pathname.endsWith('/tile')) return answerTile(request);
    if (pathname.endsWith('/point')) return answerPoint(request);
    throw new Refused(404, 'not_found');
  },
});
