import { statSync, truncateSync } from 'node:fs';

import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { OFF_VIGO } from '../../dev/demo/waters';
import { publishDemoSea } from '../../dev/sea/demo';
import { formulaGrid } from '../../dev/sea/formula-grid';
import { createOperator, rpc, serviceClient, sql } from '../../dev/stack';
import { evenAxis } from '../../supabase/functions/_shared/sea/axis.ts';
import { readPoint } from '../../supabase/functions/_shared/sea/point.ts';
import { loadField } from '../../supabase/functions/_shared/sea/sampler.ts';
import { DAY_MS } from '../../supabase/functions/_shared/sea/series.ts';
import { openSea } from '../../supabase/functions/_shared/sea/store.ts';
import { withFiles } from '../../tools/sea/files';
import { publish } from '../../tools/sea/publish';
import { runOps } from '../support/ops';
import { removeSeaData } from '../support/published-sea';
import { AXES, current, hour, lons, MIDDLE, netcdf, times, wind } from '../support/sea-files';

beforeEach(removeSeaData);
afterAll(removeSeaData);

const pointAt = async (position, ...instants) =>
  readPoint(await openSea(serviceClient()), position, instants);
const windsAt = async (hours, position = MIDDLE) =>
  (await pointAt(position, ...hours.map(hour))).values.map(({ wind_u }) => wind_u);
const storedChunks = () =>
  sql(`select name from storage.objects where bucket_id = 'sea' and name like '%/grids/%' order by name`);
const everything = async () => [await sql('select * from sea_grids order by id'), await storedChunks()];

const importWind = async (east, axes = {}) =>
  withFiles([await netcdf(wind(east, 0), { ...AXES, ...axes })], ({ grids }) =>
    publish(serviceClient(), grids),
  );

const windGrid = (formula, side = 3, steps = 3) =>
  formulaGrid(
    {
      field: 'wind',
      lats: evenAxis(30, 32, side),
      lons: evenAxis(-42, -40, side),
      times: evenAxis(hour(0), hour(12), steps),
    },
    formula,
  );

test('an import says what it found and left out, and status and the console show it', async () => {
  const variables = { ...current(0.25, 0), ...wind(4, 0), sst: { at: 1, units: 'Réaumur' } };
  const imported = await runOps(
    'sea',
    'import',
    await netcdf(variables, AXES, { attributes: { institution: 'Test agency' } }),
  );
  const coverage =
    '30.00°N to 32.00°N, 42.00°W to 40.00°W (3 × 3), 2024-03-01T00:00Z to 2024-03-01T12:00Z (3 steps)';
  expect(imported).toMatchObject({ code: 0, stdout: expect.stringContaining(`${coverage}, from uo and vo`) });
  expect(imported.stdout).toMatch(/Left out: .*sst: .*not a known unit.*Stored 100%\nPublished/s);
  expect((await pointAt(MIDDLE, hour(3))).values).toMatchObject([
    { current_u: 0.25, wind_u: 4, temperature: null },
  ]);

  expect(
    (await runOps('sea', 'status')).stdout
      .trim()
      .split(/\n|  +/)
      .filter(Boolean),
  ).toEqual([
    expect.stringMatching(/^Test agency, imported 2/),
    'current',
    `${coverage}, ended`,
    'wind',
    `${coverage}, ended`,
  ]);
  const operator = await createOperator();
  expect(Date.parse((await rpc(operator, 'sea_coverage')).until)).toBe(hour(12));
  expect(await rpc(operator, 'sea_credits')).toMatchObject([{ name: 'Test agency', demo: false }]);
});

test('a newer import wins where they overlap, and the older serves elsewhere', async () => {
  await importWind(4);
  await importWind(8, { time: times(6, 12, 18) });
  expect(await windsAt([3, 6, 18, 19])).toEqual([4, 8, 8, null]);

  await importWind(2, { lon: lons(-40.5, -39) });
  expect([await windsAt([6]), await windsAt([6], { lat: 31, lon: -40.25 })]).toEqual([[8], [2]]);
});

test('imports that follow each other are joined, but not over a missing one', async () => {
  await importWind(4);
  await importWind(8, { time: times(18, 24) });
  await importWind(2, { time: times(54, 60) });
  expect(await windsAt([15, 36, 57])).toEqual([6, null, 2]);
});

test('a grid of many chunks reads back as a map, an overview and a series', async () => {
  const slope = (lat, lon, time) => lat + 2 * lon + (time - hour(0)) / DAY_MS;
  await publish(serviceClient(), [windGrid((...node) => [slope(...node), 1], 140, 9)]);
  const { grids } = await openSea(serviceClient());
  const box = { south: 30, north: 32, west: -42, east: -40 };
  for (const query of [{}, { spacing: 0.1 }, { from: hour(0), to: hour(12) }]) {
    const snapshot = (await loadField(grids, 'wind', { box, from: hour(5), to: hour(5), ...query })).at(
      hour(5),
    );
    for (const part of evenAxis(0, 2, 300)) {
      expect(snapshot.sample(30 + part, -40 - part)).toBe(true);
      expect(snapshot.u).toBeCloseTo(slope(30 + part, -40 - part, hour(5)), 3);
    }
  }
});

test('one truncated file among good ones changes nothing', async () => {
  await importWind(4);
  const before = await everything();
  const [good, cut] = [await netcdf(wind(8, 0)), await netcdf(current(1, 1))];
  truncateSync(cut, statSync(cut).size - 8);
  expect(await runOps('sea', 'import', good, cut)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`${cut} is truncated`),
  });
  expect(await everything()).toEqual(before);
});

test('an import is unseen while it runs, and leaves nothing if it fails', async () => {
  await importWind(4);
  const before = await everything();
  let seenMidway;
  async function read() {
    await expect.poll(storedChunks).toHaveLength(2);
    seenMidway = await windsAt([3]);
    throw new Error('The disk failed');
  }
  const good = windGrid(() => [8, 0]);
  await expect(publish(serviceClient(), [good, { ...good, field: 'current', read }])).rejects.toThrow(
    'The disk failed',
  );
  expect(seenMidway).toEqual([4]);
  expect(await everything()).toEqual(before);
});

test.for(['/sea_grids', '/grids/', '/publish_sea_import'])(
  'an import retries a POST to %s whose response is lost',
  async (urlPart, { onTestFinished }) => {
    const realFetch = fetch;
    let requestCount = 0;
    vi.stubGlobal('fetch', async (url, options) => {
      const response = await realFetch(url, options);
      if (String(url).includes(urlPart) && options.method === 'POST' && ++requestCount === 1)
        throw new TypeError('fetch failed');
      return response;
    });
    onTestFinished(() => vi.unstubAllGlobals());
    await importWind(4);
    expect([requestCount, await windsAt([3])]).toEqual([2, [4]]);
  },
);

test('prune drops what is old, replaced or abandoned, and keeps the rest', async () => {
  await importWind(1, { time: times(200, 206) });
  await sql(`update sea_grids set imported_at = null, created_at = now() - interval '2 days'`);
  await importWind(2);
  await importWind(3, { time: times(42, 48, 54) });
  await importWind(4, { time: times(54, 60) });
  await importWind(5, { time: times(54, 60, 66) });

  const { code, stdout } = await runOps('sea', 'prune', '--before', '2024-03-03');
  expect([code, stdout.match(/^ +wind/gm).length]).toEqual([0, 2]);
  expect(await windsAt([6, 48, 57])).toEqual([null, 3, 5]);
  expect((await everything()).map(({ length }) => length)).toEqual([2, 2]);
});

test('not even an operator reaches the stored chunks', async () => {
  await importWind(4);
  const [{ name }] = await storedChunks();
  const bucket = (await createOperator()).client.storage.from('sea');
  expect((await serviceClient().storage.from('sea').download(name)).error).toBeNull();
  expect((await bucket.download(name)).data).toBeNull();
  expect((await bucket.upload(name, new ArrayBuffer(4), { upsert: true })).data).toBeNull();
});

test('the demo set fills every plan, is published once a day, and gives way to real data', async () => {
  const now = Date.now();
  const real = {
    field: 'wind',
    lats: evenAxis(42, 43, 2),
    lons: evenAxis(-10, -9, 2),
    times: Float64Array.of(now),
  };
  await publish(serviceClient(), [formulaGrid(real, () => [40, 0])]);
  await publishDemoSea(serviceClient());
  const published = await everything();
  await publishDemoSea(serviceClient());
  expect(await everything()).toEqual(published);

  const { values, grids } = await pointAt(OFF_VIGO, now - 8 * DAY_MS, now + 6 * DAY_MS);
  for (const row of values)
    expect(Object.keys(row).filter((key) => row[key] === null)).toEqual(['wave_energy_period']);
  expect(grids.filter(({ demo, name }) => !demo || !name.includes('DEMO'))).toEqual([]);
  expect((await pointAt(OFF_VIGO, now)).values[0].wind_u).toBeCloseTo(40);
});
