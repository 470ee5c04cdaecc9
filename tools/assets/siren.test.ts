import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

test('the siren is loud, short enough for an iOS notification, and silent where it loops', () => {
  const file = readFileSync('assets/sounds/siren.wav');
  const samples = new Int16Array(new Uint8Array(file.subarray(44)).buffer);
  expect(file.readUInt32LE(40)).toBe(samples.byteLength);
  expect(samples.length / file.readUInt32LE(24)).toBeLessThan(30);
  expect(samples.some((sample) => Math.abs(sample) > 30_000)).toBe(true);
  expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
});
