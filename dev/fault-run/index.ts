import { inspect } from 'node:util';

import { clearTheSea, createOperator } from '../stack';
import { channelOf, type Inbox, musterCrew } from './crew';
import { finishDeliveries, type Received, receivedBy } from './deliveries';
import { planFor } from './plan';
import { checkInboxes, checkRecords, checkTestsHidden, type Finding } from './verdict';
import { sail } from './voyage';

export interface Run {
  seed: number;
  findings: Finding[];
  alerts: number;
  requests: number;
}

/** Seeds that sail together, and share an operator and the sweeps. */
const FLEET = 10;

async function runFleet(seeds: number[]): Promise<Run[]> {
  await clearTheSea();
  const operator = await createOperator();
  const voyages = await Promise.all(
    seeds.map(async (seed, berth) => {
      const crew = await musterCrew(operator, berth);
      const voyage = await sail(planFor(seed), crew).catch((cause: Error) => {
        throw new Error(`Seed ${seed} could not be played: ${cause.message}`, { cause });
      });
      return { seed, crew, ...voyage };
    }),
  );
  await finishDeliveries();

  const operatorMail = await receivedBy('mail', operator.email);
  return Promise.all(
    voyages.map(async ({ seed, crew, intents, refused, findings, requests }) => {
      const read = async (inbox: Inbox): Promise<Received[]> =>
        inbox === 'operator mail' ? operatorMail : receivedBy(channelOf(inbox), crew.addresses[inbox]);
      const ashore = await Promise.all([
        checkRecords(crew, intents, ['sos', 'test', 'report']),
        checkInboxes(crew, read, refused),
        checkTestsHidden(crew),
      ]);
      return { seed, findings: [...findings, ...ashore.flat()], alerts: intents.size, requests };
    }),
  );
}

/** Plays seeds 1 to `count`, or those that FAULT_SEEDS lists, against the local stack. */
export async function runFaults(count: number): Promise<Run[]> {
  const seeds =
    process.env.FAULT_SEEDS?.match(/\d+/g)?.map(Number) ??
    Array.from({ length: count }, (_, index) => index + 1);
  const runs: Run[] = [];
  // The app logs each fault that it survives.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    while (seeds.length > 0) runs.push(...(await runFleet(seeds.splice(0, FLEET))));
  } finally {
    console.warn = warn;
  }
  return runs;
}

/** Each seed that went wrong, with what was found and the plan that led there. Empty if none did. */
export function describeFailures(runs: Run[]): string {
  return runs
    .filter(({ findings }) => findings.length > 0)
    .flatMap(({ seed, findings }) => [
      ...findings.map(({ fault, what }) => `Seed ${seed}, ${fault}: ${what}`),
      inspect(structuredClone(planFor(seed)), { depth: null, breakLength: 160 }),
    ])
    .join('\n');
}
