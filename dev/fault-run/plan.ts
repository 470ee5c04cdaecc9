import fc from 'fast-check';

import {
  ALERT_REQUESTS,
  type LinkBehaviour,
  type LinkFault,
  SATELLITE_LINK,
  TOKEN_REFRESHES,
} from '../link/faults';
import type { Inbox } from './crew';

const ACTIONS = ['press', 'send now', 'cancel', 'safe', 'test', 'report', 'acknowledge', 'close'] as const;
const MISHAPS = [
  'heal link',
  'report link',
  'toggle airplane mode',
  'pocket',
  'expire token',
  'toggle keychain',
  'revoke sign-in',
  'heal senders',
] as const;

/** What the mariner or the operator does. One that their screen does not offer just then is skipped. */
export type Action = (typeof ACTIONS)[number];

export type Mishap =
  | { step: (typeof MISHAPS)[number] }
  | { step: 'wait'; seconds: number }
  | { step: 'break link'; fault: LinkFault }
  | { step: 'break sender'; inbox: Exclude<Inbox, 'operator mail'>; mode: 'down' | 'slow' | 'refuse' }
  | { step: 'restart'; deadSeconds: number; byUser: boolean };

export type Step = Action | Mishap;

/** How the link comes back: with NetInfo's word, with none, or with none after a spell of no internet at all. */
export type Recovery = 'announced' | 'silent' | 'after a blackout';

export interface Plan {
  clockSkewHours: number;
  steps: Step[];
  recovery: Recovery;
}

const BEHAVIOURS: LinkBehaviour[] = [
  ...(['offline', 'hang', 'lose-reply', 'hang-reply', 'cut-reply', 'duplicate'] as const).map((mode) => ({
    mode,
  })),
  ...([200, 302, 403] as const).map((status) => ({ mode: 'portal' as const, status })),
  ...[400, 401, 429, 500].map((status) => ({ mode: 'status' as const, status })),
  ...[20_000, 90_000].map((delayMs) => ({ mode: 'late' as const, delayMs })),
  SATELLITE_LINK,
];

const breakLink = fc
  .tuple(
    fc.constantFrom(...BEHAVIOURS),
    fc.constantFrom(undefined, undefined, ALERT_REQUESTS, TOKEN_REFRESHES),
    fc.constantFrom(undefined, undefined, 1, 3),
  )
  .map(([behaviour, only, times]): Mishap => ({ step: 'break link', fault: { ...behaviour, only, times } }));

const wait = fc.record({ step: fc.constant('wait'), seconds: fc.constantFrom(0, 0, 3, 12, 25, 70, 200) });

const mishap: fc.Arbitrary<Mishap> = fc.oneof(
  { weight: 3, arbitrary: breakLink },
  { weight: 5, arbitrary: fc.record({ step: fc.constantFrom(...MISHAPS) }) },
  {
    weight: 2,
    arbitrary: fc.record({
      step: fc.constant('restart'),
      deadSeconds: fc.constantFrom(0, 30, 900),
      byUser: fc.boolean(),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      step: fc.constant('break sender'),
      inbox: fc.constantFrom('mariner push', 'contact push', 'contact mail', 'pending mail', 'vessel push'),
      mode: fc.constantFrom('down', 'slow', 'refuse'),
    }),
  },
);

const anyStep = fc.oneof(fc.constantFrom(...ACTIONS), wait, mishap);
const some = (step: fc.Arbitrary<Step>, maxLength: number): fc.Arbitrary<Step[]> =>
  fc.array(step, { maxLength, size: 'max' });
const perhaps = (...steps: Step[]): fc.Arbitrary<Step[]> => fc.constantFrom([], steps);

/** Every plan presses SOS on a bad link. The rest is chance. */
const plans: fc.Arbitrary<Plan> = fc.record({
  clockSkewHours: fc.constantFrom(0, 0, 24, -24),
  steps: fc
    .tuple(
      some(mishap, 3),
      breakLink,
      perhaps({ step: 'expire token' }),
      perhaps('test', 'send now'),
      some(anyStep, 2),
      fc.constant<Step>('press'),
      perhaps('send now'),
      some(anyStep, 8),
      perhaps('safe'),
      some(anyStep, 5),
    )
    .map((parts) => parts.flat()),
  recovery: fc.constantFrom('announced', 'silent', 'after a blackout'),
});

export function planFor(seed: number): Plan {
  return fc.sample(plans, { seed, numRuns: 1, unbiased: true })[0];
}
