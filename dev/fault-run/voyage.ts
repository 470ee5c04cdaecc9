import { setImmediate as nextTurn } from 'node:timers/promises';

import { TOKEN_REFRESHES } from '../link/faults';
import { type Phone, startPhone } from '../phone';
import { breakSender, signInCode } from '../stack';
import { actionsOf, type Intents } from './actions';
import { channelOf, type Crew, type Inbox } from './crew';
import type { Mishap, Plan, Recovery } from './plan';
import { checkPhone, checkRecords, type Finding } from './verdict';

export interface Voyage {
  intents: Intents;
  /** Mailboxes that the mail server turned down for good, so that they may lack a notice. */
  refused: Inbox[];
  findings: Finding[];
  requests: number;
}

const HOUR_MS = 3_600_000;
/** The longest timeout and the longest pause, each noticed a little late in a pocket. */
const LONGEST_RETRY_MS = 135_000;
const ALLOWED_MS: Record<Recovery, number> = {
  announced: 30_000,
  'after a blackout': 30_000,
  silent: LONGEST_RETRY_MS,
};

type Cure = () => Promise<void>;

async function suffer(mishap: Mishap, phone: Phone, crew: Crew, cures: Cure[]): Promise<unknown> {
  const { hardware, link } = phone;
  switch (mishap.step) {
    case 'wait':
      return phone.advance(mishap.seconds * 1000);
    case 'break link':
      return link.add(mishap.fault);
    case 'heal link':
      return link.heal();
    case 'report link':
      return phone.reportLink();
    case 'toggle airplane mode':
      return phone.setAirplaneMode(!hardware.airplaneMode);
    case 'pocket':
      return phone.setForeground(false);
    case 'restart':
      phone.kill();
      await phone.advance(mishap.deadSeconds * 1000);
      // The system wakes only an app that has asked for location updates.
      return phone.launch(hardware.locationUpdates && !mishap.byUser ? 'background' : 'foreground');
    case 'expire token':
      // The phone judges its token by its own clock.
      return (hardware.clockSkewMs += 8 * HOUR_MS);
    case 'toggle keychain':
      return (hardware.keychainLocked = !hardware.keychainLocked);
    case 'revoke sign-in':
      return crew.mariner.client.auth.signOut({ scope: 'global' });
    case 'break sender': {
      const fault = { mode: mishap.mode, only: crew.addresses[mishap.inbox], delayMs: 100 };
      return cures.push(await breakSender(channelOf(mishap.inbox), fault));
    }
    case 'heal senders':
      return Promise.all(cures.splice(0).map((cure) => cure()));
  }
}

/** Ends the phone's faults and waits as long as the rules allow. Only a revoked sign-in gets the user's help. */
async function recover(phone: Phone, email: string, recovery: Recovery): Promise<void> {
  Object.assign(phone.hardware, { airplaneMode: false, keychainLocked: false });
  if (recovery === 'after a blackout') {
    phone.link.add({ mode: 'hang' });
    await phone.advance(2 * LONGEST_RETRY_MS);
  }
  phone.link.heal();
  if (recovery === 'announced') phone.reportLink();
  await phone.advance(ALLOWED_MS[recovery]);
  await signInIfRevoked(phone, email);
}

async function signInIfRevoked(phone: Phone, email: string): Promise<void> {
  const { auth, session } = phone.app;
  const rejected = phone.link.exchanges.some(
    ({ line, serverStatus }) => TOKEN_REFRESHES.test(line) && serverStatus === 400,
  );
  if (!rejected || session.state.getState().status !== 'lapsed') return;
  phone.setForeground(true);
  await auth.verifyCode(email, await signInCode(email, () => auth.sendSignInCode(email)));
  await phone.advance(0);
}

/** Plays a plan on a phone of its own, heals everything, and judges the phone's side. */
export async function sail({ clockSkewHours, steps, recovery }: Plan, crew: Crew): Promise<Voyage> {
  const { mariner, position } = crew;
  const phone = await startPhone(mariner, { position, clockSkewMs: clockSkewHours * HOUR_MS });
  const intents: Intents = new Map();
  const actions = actionsOf(phone, crew, intents);
  const cures: Cure[] = [];
  try {
    for (const step of [...steps, { step: 'heal senders' } as const]) {
      await (typeof step === 'string' ? actions[step]() : suffer(step, phone, crew, cures));
      // Time for SQLite and not for the network, so that the next step can strike in mid-request.
      await nextTurn();
    }
    await recover(phone, mariner.email, recovery);
    const late = (await checkRecords(crew, intents, ['sos'])).map(({ what }): Finding => ({
      fault: 'late',
      what: `${ALLOWED_MS[recovery]} ms after the link healed, ${what}`,
    }));
    // Tests and reports have no probe to hurry them, and delayed requests are still to arrive.
    await phone.advance(LONGEST_RETRY_MS);
    await signInIfRevoked(phone, mariner.email);
    return {
      intents,
      refused: steps.flatMap((step) =>
        typeof step !== 'string' &&
        step.step === 'break sender' &&
        step.mode === 'refuse' &&
        channelOf(step.inbox) === 'mail'
          ? step.inbox
          : [],
      ),
      findings: [...late, ...(await checkPhone(phone, intents))],
      requests: phone.link.exchanges.length,
    };
  } finally {
    await phone.close();
  }
}
