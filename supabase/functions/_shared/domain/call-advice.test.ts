import { describe, expect, test } from 'vitest';

import { formatPhone, fromAfar, regionHolds, whomToCall } from './call-advice.ts';
import { BUNDLED_CENTRES } from './centres/bundled.ts';

const at = (lat, lon) => whomToCall(BUNDLED_CENTRES, { lat, lon });

describe('whom to call', () => {
  test("in a region: its maritime number, else its centre's line, else its general number", () => {
    expect(at(42.1, -9.3)).toMatchObject({ number: '900202202', kind: 'maritime', generalNumber: '112' });
    expect(at(37, 25)).toMatchObject({ number: '+302104112500', kind: 'centre', generalNumber: '112' });
    expect(at(-12.1, -77.5)).toMatchObject({ number: '105', kind: 'general', generalNumber: null });
  });

  test('outside all regions: the nearest international line and 112, never a short number', () => {
    // Off Panama the nearest centre is Colombia's, which has only a short number.
    expect(at(9.6, -80)).toMatchObject({
      number: '+17872892042',
      kind: 'centre',
      inRegion: false,
      generalNumber: '112',
    });
  });

  test('from afar: the short number only in its own country, else a line that works', () => {
    const [vigo, cadiz, callao] = [at(42.1, -9.3), at(36.4, -6.5), at(-12.1, -77.5)];
    const unknown = whomToCall(BUNDLED_CENTRES, null);
    expect(fromAfar(vigo, cadiz).number).toBe('900202202');
    expect(fromAfar(vigo, callao).number).toBe('+34917559132');
    expect(fromAfar(vigo, unknown).number).toBe('+34917559132');
    expect(fromAfar(callao, vigo).number).toBe('900202202');
    expect(fromAfar(callao, unknown).number).toBe('105');
  });

  test('with no position, or no international line at all: 112 and VHF 16', () => {
    const bare = { number: '112', kind: 'general', centre: null, generalNumber: null, vhfChannel: '16' };
    const shortOnly = BUNDLED_CENTRES.filter(({ phone }) => !phone);
    expect(whomToCall(BUNDLED_CENTRES, null)).toMatchObject(bare);
    expect(whomToCall(shortOnly, { lat: 30, lon: -40 })).toMatchObject(bare);
  });

  test("a centre's own channel never displaces 16", () => {
    const [centre] = BUNDLED_CENTRES;
    expect(whomToCall([{ ...centre, vhf_channel: '11' }], centre).vhfChannel).toBe('16 / 11');
  });

  test.each([179.99, 180, -180, -179.99])('a region holds across 180°, at %d', (lon) => {
    expect(at(-40, lon)).toMatchObject({ number: '111', inRegion: true });
  });

  test('a hole is outside its region', () => {
    const square = (half) =>
      [-1, -1, 1, 1, -1].map((x, index) => [x * half, (index % 4 === 1 || index === 2 ? 1 : -1) * half]);
    expect(regionHolds([[square(2), square(1)]], { lat: 0, lon: 0 })).toBe(false);
    expect(regionHolds([[square(2), square(1)]], { lat: 0, lon: 1.5 })).toBe(true);
  });
});

describe('the bundled directory', () => {
  test.each([
    ['A Guarda', 41.9, -8.88, 'ES'],
    ['Viana do Castelo', 41.68, -8.84, 'PT'],
    ['Isla Cristina', 37.2, -7.33, 'ES'],
    ['Tavira', 37.11, -7.62, 'PT'],
    ['Pasaia', 43.33, -1.92, 'ES'],
    ['Saint-Jean-de-Luz', 43.39, -1.67, 'FR'],
    ['Tarifa', 36.01, -5.6, 'ES'],
    ['Ceuta', 35.89, -5.31, 'ES'],
    ['Tangier', 35.79, -5.8, 'MA'],
    ['Buenos Aires', -34.6, -58.36, 'AR'],
    ['Colonia', -34.47, -57.85, 'UY'],
    ['Ushuaia', -54.81, -68.3, 'AR'],
    ['Puerto Williams', -54.93, -67.61, 'CL'],
    ['Arica', -18.47, -70.32, 'CL'],
    ['Ilo', -17.64, -71.35, 'PE'],
    ['Puerto Ayora', -0.75, -90.31, 'EC'],
    ['Tumaco', 1.82, -78.75, 'CO'],
    ['Ensenada', 31.85, -116.63, 'MX'],
    ['San Diego', 32.7, -117.2, 'US'],
    ['Havana', 23.14, -82.35, null],
    ['Maracaibo', 10.65, -71.6, null],
    ['Banjul', 13.45, -16.57, null],
    ['Oran', 35.71, -0.64, null],
    ['Valletta', 35.9, 14.52, null],
    ['Bodrum', 37.03, 27.43, null],
  ])('%s (%d, %d) gets the short numbers of %s', (_port, lat, lon, country) => {
    const { inRegion, centre } = at(lat, lon);
    expect(inRegion ? centre.country : null).toBe(country);
  });

  test('every centre lies in its region and has a number, and every number a source', () => {
    for (const centre of BUNDLED_CENTRES) {
      const numbers = ['phone', 'emergency_number', 'general_number'].filter((field) => centre[field]);
      expect(regionHolds(centre.region, centre), centre.id).toBe(true);
      expect(numbers, centre.id).not.toEqual([]);
      for (const field of numbers) expect(centre[`${field}_source`], centre.id).toMatch(/^https?:/);
    }
  });

  test("no corner of a region reaches into another country's", () => {
    const corners = new Set(BUNDLED_CENTRES.flatMap(({ region }) => region.flat(2)));
    const disputed = [...corners]
      .flatMap(([lon, lat]) =>
        [1, 2, 3, 4, 5, 6].map((turn) => ({
          lat: lat + Math.sin(turn) / 100,
          lon: lon + Math.cos(turn) / 100,
        })),
      )
      .filter((point) => {
        const covering = BUNDLED_CENTRES.filter(({ region }) => regionHolds(region, point));
        return new Set(covering.map(({ country }) => country)).size > 1;
      });
    expect(disputed).toEqual([]);
  });
});

test.each([
  '+34 917 559 132',
  '+351 214 401 919',
  '+1 617 223 8555',
  '+598 291 613 89',
  '900 202 202',
  '1530',
  '000',
])('a number is grouped as %s', (grouped) => expect(formatPhone(grouped.replaceAll(' ', ''))).toBe(grouped));
