import { expect, test } from 'vitest';

import { describeFailures, runFaults } from '../../dev/fault-run';

test(
  '50 seeded mixes of faults lose, repeat, delay and misdirect no alert',
  { timeout: 300_000 },
  async () => {
    const runs = await runFaults(50);

    expect(describeFailures(runs)).toBe('');
    expect(runs.filter(({ alerts }) => alerts > 0).length).toBeGreaterThan(0.9 * runs.length);
  },
);
