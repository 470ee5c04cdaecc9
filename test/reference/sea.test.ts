import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { driftRunSchema } from '@domain/drift';
import { distanceMetres } from '@domain/geo';

import { createOperator, createPerson, serviceClient, waitForMail } from '../../dev/stack';
import { startStack } from '../../dev/stack/lifecycle';
import { computeDrift } from '../../supabase/functions/_shared/drift/engine.ts';
import { readPoint } from '../../supabase/functions/_shared/sea/point.ts';
import { openSea } from '../../supabase/functions/_shared/sea/store.ts';
import { withFiles } from '../../tools/sea/files';
import { readKmz } from '../support/kmz';
import { runOps, runOpsWith } from '../support/ops';
import { referencePath } from '../support/reference-data';
import { shareDrift } from '../support/shares';

const path = (file) => referencePath('sea-data', file);
const json = (file) => JSON.parse(readFileSync(path(file), 'utf8'));
const { cases, datasets } = json('drift-reference.json');

const PROJECTED = 'arome-wind-lambert-norway-20160114.nc';
const files = json('probes.json').files.filter(({ file }) => file !== PROJECTED);

const VARIABLES = {
  current_u: ['uo'],
  current_v: ['vo'],
  wind_u: ['U10M', 'u10', 'u'],
  wind_v: ['V10M', 'v10', 'v'],
  wave_height: ['VHM0', 'swh'],
  wave_direction: ['VMDR', 'dirpw'],
  wave_period: ['VTPK', 'perpw'],
  wave_energy_period: ['VTM10'],
  temperature: ['thetao'],
  salinity: ['so'],
  oxygen: ['o2'],
  chlorophyll: ['chl'],
  tide: ['zos'],
  depth: ['z'],
};

async function expectProbes(sea, probes) {
  for (const probe of probes) {
    const key = Object.keys(VARIABLES).find((each) => VARIABLES[each].includes(probe.variable));
    const [values] = (await readPoint(sea, probe, [Date.parse(probe.time ?? '2020-01-01')])).values;
    const value = expect.soft(values[key], JSON.stringify(probe));
    if (probe.value === null) value.toBeNull();
    else value.toBeCloseTo(key === 'depth' ? -probe.value : probe.value, 4);
  }
}

function expectToFollow(ours, theirs) {
  expect(ours.map(({ t }) => Date.parse(t))).toEqual(theirs.map(({ t }) => Date.parse(t)));
  expect(Math.max(...theirs.map((point, hour) => distanceMetres(point, ours[hour])))).toBeLessThan(25);
}

function expectAsOpenDrift(ours, { outcome, path: theirs, firstIndexTouchingMissingCell }) {
  expect(ours.outcome).toBe({ active: 'complete', stranded: 'ashore', missing_data: 'no_data' }[outcome]);
  if (outcome !== 'stranded') return expectToFollow(ours.path, theirs);
  expectToFollow(
    ours.path.slice(0, firstIndexTouchingMissingCell + 1),
    theirs.slice(0, firstIndexTouchingMissingCell + 1),
  );
  expect(distanceMetres(ours.path.at(-1), theirs.at(-1))).toBeLessThan(1000);
  expect(Math.abs(Date.parse(ours.path.at(-1).t) - Date.parse(theirs.at(-1).t))).toBeLessThanOrEqual(
    3_600_000,
  );
}

describe('straight from the files', () => {
  test.each(files)('$file holds its probes', ({ file, probes }) =>
    withFiles([path(file)], (sea) => expectProbes(sea, probes)),
  );

  test.each(cases.filter(({ dataset }) => dataset === 'cadiz'))(
    '$id follows OpenDrift on the current alone',
    (reference) =>
      withFiles(datasets.cadiz.current.files.map(path), async (sea) => {
        const { input } = reference;
        const leeway = { line: 0, least: 0, most: 0, crosswind: 0 };
        expectAsOpenDrift(
          await computeDrift(sea, { ...input, time: Date.parse(input.startAt), leeway }),
          reference,
        );
      }),
  );

  test.each(['open-05', 'ashore-1', 'leaves-grid-1'])('ops drift gives %s and exits 0', async (id) => {
    const reference = cases.find((each) => each.id === id);
    const { lat, lon, startAt, hours, object } = reference.input;
    const { current, wind } = datasets.venezuela;
    const from = [...current.files, ...wind.files].flatMap((file) => ['--from', path(file)]);
    const { code, stdout } = await runOpsWith(
      {},
      'drift',
      ...from,
      ...`--at=${lat},${lon} --start ${startAt} --hours ${hours} --object ${object} --json`.split(' '),
    );
    expect(code).toBe(0);
    expectAsOpenDrift(JSON.parse(stdout), reference);
  });
});

describe('imported', () => {
  let stack;
  let operator;

  beforeAll(async () => {
    stack = await startStack({ wipe: 'if-stopped' });
    operator = await createOperator();
    // One import a file, so that drifts must also join the daily wind files across imports.
    for (const { file } of files)
      expect(await runOps('sea', 'import', path(file))).toMatchObject({ code: 0, stderr: '' });
  }, 600_000);
  afterAll(() => stack?.stop());

  async function runDrift({ input: { lat, lon, startAt, hours, object } }) {
    const body = {
      id: randomUUID(),
      start_lat: lat,
      start_lon: lon,
      start_at: startAt,
      hours,
      object_type: object,
    };
    return driftRunSchema.parse((await operator.client.functions.invoke('drift', { body })).data);
  }

  test.each(files)('$file holds its probes', async ({ probes }) =>
    expectProbes(await openSea(serviceClient()), probes),
  );

  test('the projected grid is refused as such', async () => {
    expect(await runOps('sea', 'import', path(PROJECTED))).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('projected'),
    });
  });

  test.each(cases.filter(({ dataset }) => dataset === 'venezuela'))(
    '$id follows OpenDrift through the function',
    async (reference) => {
      const run = await runDrift(reference);
      expectAsOpenDrift(run, reference);
      expect(run.demo).toBe(false);
      expect(run.data).toContainEqual(
        expect.objectContaining({ field: 'current', name: expect.stringContaining('GLORYS12V1') }),
      );
    },
  );

  test('GDAL reads the KMZ mailed for 24 hours as OpenDrift’s line of 25 points', async () => {
    const reference = cases.find(({ id }) => id === 'open-05');
    const reader = await createPerson();
    await shareDrift(operator, await runDrift(reference), [reader]);
    const mail = await waitForMail(reader.email, ({ attachments }) => attachments.length);
    expect(mail.text).toContain('GLORYS12V1');
    expect(Buffer.byteLength(mail.source)).toBeLessThan(300_000);

    const { lines, areas } = readKmz(
      mail.attachments.find(({ filename }) => filename.endsWith('.kmz')).content,
    );
    expect(areas).toHaveLength(1);
    expect(lines.map(({ geometry }) => geometry.coordinates.length)).toEqual([25]);
    const misses = lines[0].geometry.coordinates.map(([lon, lat], hour) =>
      distanceMetres({ lat, lon }, reference.path[hour]),
    );
    expect(Math.max(...misses)).toBeLessThan(25);
  });
});
