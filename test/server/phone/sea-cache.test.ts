import { afterAll, beforeAll, expect, test } from 'vitest';

import { downloadTiles } from '@/features/sea/service/download';
import { nearestSavedFrame, savedFrame } from '@/features/sea/service/saved-frame';
import { createTileCache, keyOf } from '@/features/sea/service/tile-cache';
import { withStandIns } from '@/shared/chart/projection';

import { OPEN_WATER, publishFlatSea, removeFlatSeas } from '../../support/flat-sea';
import { atSea, HOUR, requestsOf } from '../../support/phone';
import { locate } from '../../support/sea-tiles';

const TILE_REQUESTS = /sea\/tile/;
const frame = { layer: 'wind', time: Date.now() };
const { tile } = locate(OPEN_WATER, 10);
const eastOf = (count) => Array.from({ length: count }, (_, step) => ({ ...tile, x: tile.x + step }));

async function phoneWithCache() {
  const { phone } = await atSea();
  const files = new Map();
  const cache = createTileCache(phone.app.database, {
    write: async (key, png) => void files.set(key, png),
    exists: async (key) => files.has(key),
    remove: async (key) => void files.delete(key),
    removeFolder: async (folder) => expect([...files.keys()].join()).not.toContain(`${folder}/`),
  });
  const download = (changes = {}, signal = undefined) =>
    downloadTiles(phone.app.server, cache, { frame, tiles: [tile], edition: 'first', ...changes }, signal);
  return { phone, files, cache, download, requests: () => requestsOf(phone, TILE_REQUESTS).length };
}

beforeAll(() => publishFlatSea({ wind: [4, 3] }));
afterAll(removeFlatSeas);

test('a tile is downloaded once, and again if the system has removed its file', async () => {
  const { files, download, requests } = await phoneWithCache();
  await download();
  await download();
  expect(requests()).toBe(1);
  files.clear();
  await download();
  expect([...files.keys()]).toEqual([keyOf(frame, tile)]);
});

test('a login page, an error, a refusal or half a reply never becomes a tile', async () => {
  const { phone, files, cache, download } = await phoneWithCache();
  for (const fault of [
    { mode: 'portal', status: 200 },
    { mode: 'status', status: 200, body: { png: '<html>' } },
    { mode: 'status', status: 502 },
    { mode: 'cut-reply' },
  ]) {
    phone.link.add({ ...fault, only: TILE_REQUESTS, times: 1 });
    await expect(download()).rejects.toMatchObject({ kind: 'unreachable' });
  }
  await expect(download({ frame: { ...frame, time: 0 } })).rejects.toMatchObject({
    code: 'sea_time_not_in_plan',
  });
  expect([files.size, await cache.bytes()]).toEqual([0, 0]);
});

test('an old edition shows until the new one arrives, and then only its closer tiles of that place go', async () => {
  const { phone, files, cache, download } = await phoneWithCache();
  const [, parent] = withStandIns(tile);
  const elsewhere = { ...tile, x: tile.x + 2 };
  await download({ tiles: [tile, parent, elsewhere] });

  const heal = phone.link.add({ mode: 'offline' });
  await expect(download({ tiles: [parent], edition: 'second' })).rejects.toThrow();
  expect(await savedFrame(cache, frame, [parent])).toMatchObject({ whole: true, coverage: 'all' });

  heal();
  await download({ tiles: [parent], edition: 'second' });
  expect(await cache.find(frame, [parent])).toMatchObject([{ edition: 'second' }]);
  expect(new Set(files.keys())).toEqual(new Set([parent, elsewhere].map((each) => keyOf(frame, each))));
});

test('past 500 MB the oldest tiles go first', async () => {
  const { phone, files, cache, download } = await phoneWithCache();
  const tiles = eastOf(5);
  await download({ tiles: tiles.slice(0, 4) });
  await phone.app.database.run('UPDATE sea_tiles SET bytes = 125e6, fetched_at = -x');
  await download({ tiles });
  expect(new Set(files.keys())).toEqual(new Set([0, 1, 2, 4].map((at) => keyOf(frame, tiles[at]))));

  await cache.trimTo(0);
  expect([files.size, await cache.bytes()]).toEqual([0, 0]);
});

test('with no signal the nearest viewed time stands in, also zoomed in, but none past the plan', async () => {
  const { cache, download } = await phoneWithCache();
  const [early, late] = [3, 24].map((hours) => frame.time + hours * HOUR);
  for (const time of [early, late]) await download({ frame: { ...frame, time } });
  const wanted = { ...frame, time: late - 3 * HOUR };
  const closer = [locate(OPEN_WATER, 13).tile];

  expect(await nearestSavedFrame(cache, wanted, closer, Infinity)).toMatchObject({ time: late, whole: true });
  expect(await nearestSavedFrame(cache, wanted, eastOf(2), late - 1)).toMatchObject({
    time: early,
    whole: false,
  });
  expect(await nearestSavedFrame(cache, { ...wanted, layer: 'tide' }, closer, Infinity)).toBeNull();
});

test('calling a download off frees the link at once', async () => {
  const { phone, download, requests } = await phoneWithCache();
  phone.link.add({ mode: 'hang', only: TILE_REQUESTS });
  const stop = new AbortController();
  const downloading = download({ tiles: eastOf(12) }, stop.signal);
  await expect.poll(requests).toBe(3);
  stop.abort();
  await expect(downloading).rejects.toThrow();
  expect(requests()).toBe(3);
});
