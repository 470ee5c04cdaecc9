import { expect, test } from 'vitest';

import { parseAt, parseTime } from './options';

test.each(['42.5,-9.25', '42.5,350.75', ' 42.5, -9.25 ', '42.5N,9.25W', '42,5;-9,25', `42°30'N 9°15'O`])(
  'the position "%s" is off Galicia',
  (text) => expect(parseAt(text)).toEqual({ lat: 42.5, lon: -9.25 }),
);

test('two whole numbers are a position', () => expect(parseAt('42,9')).toEqual({ lat: 42, lon: 9 }));

test.each(['', '42.5', '91,0', '42.5,361', 'Vigo'])('the position "%s" is refused', (text) => {
  expect(() => parseAt(text)).toThrow('Give a latitude');
});

test.each(['2024-03-01T06:00:00.000Z', '2024-03-01T06:00', '2024/03/01 06:00 utc', '2024-03-01T03:00-03:00'])(
  'the time "%s" is 06:00 UTC',
  (text) => expect(parseTime(text)).toBe(Date.UTC(2024, 2, 1, 6)),
);

test.each(['01/03/2024', '2024-02-30', 'tomorrow'])('the time "%s" is refused', (text) => {
  expect(() => parseTime(text)).toThrow('Give the year first');
});
