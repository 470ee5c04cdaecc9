import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { whomToCall } from '@domain/call-advice';
import { BUNDLED_CENTRES } from '@domain/centres/bundled';
import { directoryReplySchema } from '@domain/rescue-centre';

import { OFF_VIGO } from '../../dev/demo/waters';
import { createPerson, rpc, sql } from '../../dev/stack';
import { runOps } from '../support/ops';

const folder = mkdtempSync(join(tmpdir(), 'vigiamar-centres-'));
const file = join(folder, 'centres.geojson');

afterAll(async () => {
  rmSync(folder, { recursive: true });
  await sql('delete from rescue_centres');
});

function editMadrid(changes) {
  const collection = JSON.parse(readFileSync(file, 'utf8'));
  Object.assign(
    collection.features.find(({ properties }) => properties.id === 'es-madrid').properties,
    changes,
  );
  writeFileSync(file, JSON.stringify(collection));
  return collection;
}

test('an operator corrects a number, phones download it once, and a bad file changes nothing', async () => {
  const mariner = await createPerson();
  const updateSince = async (known_version) =>
    directoryReplySchema.parse(await rpc(mariner, 'rescue_directory', { known_version })).update;
  expect(await updateSince('')).toBeNull();

  expect(await runOps('centres', 'export', file)).toMatchObject({ code: 0, stderr: '' });
  const { features } = editMadrid({ emergency_number: '900000000' });
  expect(await runOps('centres', 'import', file)).toMatchObject({ code: 0, stderr: '' });

  const { version, centres } = await updateSince('');
  expect(centres).toHaveLength(BUNDLED_CENTRES.length);
  expect(whomToCall(centres, OFF_VIGO).number).toBe('900000000');

  editMadrid({ phone: '917 559 132' });
  const [imported, overwritten, printed] = await Promise.all([
    runOps('centres', 'import', file),
    runOps('centres', 'export', file),
    runOps('centres', 'export'),
  ]);
  expect(imported).toMatchObject({ code: 1, stderr: expect.stringContaining('(es-madrid): phone must be') });
  expect(overwritten).toMatchObject({ code: 1, stderr: expect.stringContaining('already exists') });
  expect(JSON.parse(printed.stdout).features).toEqual(expect.arrayContaining(features));
  expect(await updateSince(version)).toBeNull();
});
