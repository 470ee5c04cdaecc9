import { expect, test } from 'vitest';

import { formatExactTime } from './report';

test.each(['2021-10-22T14:07:30Z', '2021-10-22T14:00Z'])(
  'the time %s is printed without loss',
  (expected) => {
    expect(formatExactTime(Date.parse(expected))).toBe(expected);
  },
);
