import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parsePosition, positionTextSchema } from './coordinates.ts';
import { distanceMetres, latLonSchema } from './geo.ts';
import { formatPosition } from './notation.ts';

const SEEDED = { seed: 4210, numRuns: 1000 };
const missBy = (text, position) => distanceMetres(positionTextSchema.parse(text), position);

describe('typed positions', () => {
  test.each([
    "42°10.84'N 9°2.31'W",
    "42°10.84'N9°2.31'W",
    '42 10,84 N 9 2,31 O',
    '  42º 10,84’ n ;\u00a0009º 02,31´ o\n',
    '42.1807, -9.0385',
    '42.1807,-9.0385',
    '42.1807\t−9.0385',
    '42,1807 -9,0385',
    '42,1807, -9,0385',
    '42,1807,-9,0385',
    '+42.1807°/-9.0385°',
    '(42.1807, -9.0385).',
    'geo:42.1807,-9.0385',
    '42.1807° N, 9.0385° W',
    '42.1807 N -9.0385 W',
    'N42 10.84 W009 02.31',
    "N 42°10.840', W 9°02.310'",
    '9 2.31 W 42 10.84 N',
    '42 10.84 -9 2.31',
    '42°10\'50.4"N 9°02\'18.6"W',
    "42° 10' 50,4'' N - 9° 2' 18,6'' O",
    '42:10:50.4N 9:02:18.6W',
    '42d10m50.4sN 9d2m18.6sW',
    '42-10.84N 009-02.31W',
    "42°10'.84N 9°02'.31W",
    '4210.84N 00902.31W',
    '4210.84,N,00902.31,W',
    '421050.4N/0090218.6W',
    'Lat: 42.1807 Long: -9.0385',
    'lng=-9.0385, lat=42.1807',
    'Lat. 42 10,84 Norte, Longitud 9 2,31 Oeste',
    '42 grados 10,84 minutos norte 9 grados 2,31 minutos oeste',
  ])('%j is off Vigo', (text) => {
    expect(missBy(text, { lat: 42.18067, lon: -9.0385 })).toBeLessThan(5);
  });

  test.each([
    ['25 58 S 32 36 L', -25.96667, 32.6],
    ['25 58 sul 32 36 leste', -25.96667, 32.6],
    ['39 30 norte 2 30 este', 39.5, 2.5],
    ['-0 30, -0 15', -0.5, -0.25],
    ['39,5 2,5', 39.5, 2.5],
    ['39,5,2,5', 39.5, 2.5],
    ['39, 2', 39, 2],
    ['39° 2°', 39, 2],
    ['90 S 180 W', -90, -180],
  ])('%j is %d, %d', (text, lat, lon) => {
    expect(missBy(text, { lat, lon })).toBeLessThan(1);
  });

  test.each(
    [
      [' ', 'empty'],
      ['off Vigo', 'unreadable'],
      ['42.18 - 9.03', 'unreadable'],
      ['42.18-9.03', 'unreadable'],
      ['42.10.84 N 9.02.31 W', 'unreadable'],
      ['42.5 10 N 9 2 W', 'unreadable'],
      ['42.1, -9.0, 12.5', 'unreadable'],
      ['4'.repeat(100_000), 'unreadable'],
      ['42,18', 'incomplete'],
      ['42 10.84 N', 'incomplete'],
      ['42° 10.84', 'incomplete'],
      ['42,18,9', 'unclear_split'],
      ['42 10 9', 'unclear_split'],
      ['42 10.84 9 2.31', 'no_hemisphere'],
      ['42 10.84 N 9 2.31', 'no_hemisphere'],
      ['42.18 N 9.03', 'no_hemisphere'],
      ['42 N 9 S', 'same_axis'],
      ['42 N -9 E', 'sign_conflict'],
      ['42 60 N 9 2 W', 'minutes_range'],
      ['42 10 84 N 9 2 31 W', 'minutes_range'],
      ['-99.13, 19.43', 'latitude_range'],
      ['90 0.1 N 9 0 W', 'latitude_range'],
      ['42.18, 351', 'longitude_range'],
    ].map(([text, problem]) => ({ text, problem })),
  )('$text is refused as $problem', ({ text, problem }) => {
    expect(parsePosition(text)).toEqual({ ok: false, problem });
    expect(positionTextSchema.safeParse(text).error.issues[0].message).toBe(problem);
  });

  const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
  const positions = fc.record({ lat: degrees(90), lon: degrees(180) });

  test('whatever the app prints reads back', () => {
    fc.assert(
      fc.property(positions, (position) => missBy(formatPosition(position), position) < 14),
      SEEDED,
    );
  });

  test('every mixture of notation, marks, decimal sign, letters and separator reads the same', () => {
    const styles = fc.record({
      parts: fc.constantFrom(1, 2, 3),
      marks: fc.constantFrom(['°', "'", '"'], ['º ', '’ ', '” '], [' ', ' ', ' ']),
      point: fc.constantFrom('.', ','),
      letters: fc.constantFrom('NSEW', 'NSEO', 'nslo'),
      letterFirst: fc.boolean(),
      lonFirst: fc.boolean(),
      between: fc.constantFrom(' ', ', ', ',', ';', ' / ', '\n'),
    });
    function spell(value, letters, { parts, marks, point, letterFirst }) {
      const units = Math.round(Math.abs(value) * 60 ** (parts - 1) * 1e5);
      const text = Array.from({ length: parts }, (_, index) => {
        const amount = (units / 1e5 / 60 ** (parts - 1 - index)) % (index ? 60 : 360);
        return (
          (index < parts - 1 ? Math.floor(amount) : amount.toFixed(5).replace('.', point)) + marks[index]
        );
      }).join('');
      const letter = letters[value < 0 ? 1 : 0];
      return letterFirst ? letter + text : text + letter;
    }
    fc.assert(
      fc.property(positions, styles, (position, style) => {
        const halves = [
          spell(position.lat, style.letters, style),
          spell(position.lon, style.letters.slice(2), style),
        ];
        return missBy((style.lonFirst ? halves.reverse() : halves).join(style.between), position) < 0.1;
      }),
      SEEDED,
    );
  });

  test('any jumble gives a place on Earth or a named problem', () => {
    const jumbles = fc.string({ unit: fc.constantFrom(...'0123456789  .,-°\'"NSEWOL'), maxLength: 16 });
    fc.assert(
      fc.property(jumbles, (text) => {
        const reading = parsePosition(text);
        return reading.ok ? latLonSchema.safeParse(reading.position).success : reading.problem.length > 0;
      }),
      SEEDED,
    );
  });
});
