import { expect, test } from 'vitest';

import { BUNDLED_CENTRES } from '@domain/centres/bundled';

import { fromGeoJson, toGeoJson } from './geojson';

const madrid = BUNDLED_CENTRES.find(({ id }) => id === 'es-madrid');

/** Reads a file whose second entry is Madrid with these changes. */
function readWith(properties, ring) {
  const file = JSON.parse(toGeoJson([BUNDLED_CENTRES[0], madrid]));
  Object.assign(file.features[1].properties, properties);
  if (ring) file.features[1].geometry = { type: 'Polygon', coordinates: [ring] };
  return fromGeoJson(Buffer.from(`\ufeff${JSON.stringify(file)}`))[1];
}

const [[spain]] = madrid.region;

test('an export imports unchanged, a centre with no region included', () => {
  const centres = [...BUNDLED_CENTRES, { ...madrid, id: 'ocean', region: [] }];
  expect(fromGeoJson(Buffer.from(toGeoJson(centres)))).toEqual(centres);
});

test('values are read as people and map editors write them', () => {
  const typed = {
    fid: 7,
    name: ' MRCC\u00a0 Madrid\n',
    country: 'es',
    lat: '40,42',
    phone: '0034 (91) 755-91.32',
    emergency_number: '900 202 202',
    general_number: 112,
    vhf_channel: '',
  };
  expect(
    readWith(
      typed,
      spain.map((point) => [...point, 0]),
    ),
  ).toEqual(madrid);
});

test.each([
  [{ phone: '917559132' }, 'phone must be one number with its country code'],
  [{ phone: undefined, telephone: '+34917559132' }, 'phone is missing'],
  [{ emergency_number: '112 / 911' }, 'emergency_number must be one telephone number'],
  [{ phone_source: ' ' }, 'phone_source must say where the number is from'],
  [{ phone: null, emergency_number: '', general_number: null }, 'properties need at least one of phone'],
  [{ name: '' }, 'name is empty'],
  [{ lat: null }, 'lat is empty'],
  [{ lat: 140 }, 'lat must be decimal degrees'],
  [{ country: 'Spain' }, 'country must be a two-letter code'],
])('%j is refused, naming the entry', (properties, reason) => {
  expect(() => readWith(properties)).toThrow(`Entry 2 (es-madrid): ${reason}`);
});

test.each([
  ['must end at its first point', spain.slice(1)],
  ['needs at least four points', [spain[0], spain[0]]],
  ['must be .lon, lat.', [null, ...spain]],
  ['in WGS 84 degrees', spain.map(([lon, lat]) => [lon * 1e5, lat * 1e5])],
  ['are swapped', spain.map(([lon, lat]) => [lat, lon])],
  ['crosses 180°', [170, -170, -170, 170].map((lon, at) => [lon, at % 3])],
])('a region is refused with "%s"', (reason, ring) => {
  expect(() => readWith({}, ring)).toThrow(new RegExp(`^Entry 2 \\(es-madrid\\): .*${reason}`));
});

test('a repeated id, too many points, an empty list and other files are refused', () => {
  expect(() => readWith({ id: BUNDLED_CENTRES[0].id })).toThrow('an earlier entry has the same id');
  expect(() => readWith({}, Array(50_000).fill(spain[0]))).toThrow('limit of 50000 points at es-madrid');
  expect(() => fromGeoJson(Buffer.from(toGeoJson([])))).toThrow('at least one centre');
  expect(() => fromGeoJson(Buffer.from(toGeoJson([madrid]).slice(0, -9)))).toThrow('not JSON');
  expect(() => fromGeoJson(Buffer.from(toGeoJson([{ ...madrid, name: 'Coruña' }]), 'latin1'))).toThrow(
    'UTF-8',
  );
});
