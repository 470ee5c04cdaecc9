import { type AlertKind, type AlertState, isOpen } from '@domain/alert';

import { isLive } from '@/store/own-alert';

import type { Phone } from '../phone';
import { rpc, sql } from '../stack';
import type { Crew } from './crew';
import type { Action } from './plan';

interface Intent {
  kind: AlertKind;
  state: AlertState;
  /** A test that gave way to a real SOS while unconfirmed. It may have reached the server, or not. */
  givenUp?: boolean;
}

/** What people meant to happen, by alert id. The server must end up holding just this. */
export type Intents = Map<string, Intent>;

export function actionsOf(phone: Phone, crew: Crew, intents: Intents): Record<Action, () => unknown> {
  function onScreen(tap: (sos: Phone['app']['sos']) => void): () => void {
    return () => {
      if (!phone.hardware.inForeground) phone.setForeground(true);
      tap(phone.app.sos);
    };
  }

  function liveSosId(): string | undefined {
    const { emergency } = phone.state();
    return emergency && isLive(emergency) ? emergency.id : undefined;
  }

  function forgetCountdown(): void {
    intents.delete(phone.state().countdown?.id ?? '');
  }

  function countDown(kind: AlertKind, press: () => void): void {
    if (phone.phase() === 'countdown' || liveSosId()) return;
    forgetCountdown();
    const { test } = phone.state();
    if (test && !test.progress) intents.set(test.id, { kind: 'test', state: 'sent', givenUp: true });
    press();
    intents.set(phone.state().countdown?.id ?? 'that started no countdown', { kind, state: 'sent' });
  }

  async function onConsole(name: string, state: AlertState, args?: object): Promise<void> {
    await phone.advance(0);
    const [waiting] = await sql<{ id: string }>(
      `select id from public.alerts where user_id = $1 and kind = 'sos' and state = 'sent' order by received_at`,
      [crew.mariner.id],
    );
    if (!waiting) return;
    await rpc(crew.operator, name, { alert_id: waiting.id, ...args });
    const intent = intents.get(waiting.id);
    // An "I'm safe" that is still on its way ends an acknowledged SOS, and leaves a closed one closed.
    if (intent && (isOpen(intent.state) || state === 'closed')) intent.state = state;
  }

  return {
    press: onScreen((sos) => countDown('sos', sos.press)),
    test: onScreen((sos) => {
      // A second test replaces the first, which may or may not have gone.
      if (![...intents.values()].some(({ kind }) => kind === 'test')) countDown('test', sos.pressTest);
    }),
    'send now': onScreen((sos) => sos.sendNow()),
    cancel: onScreen((sos) => {
      forgetCountdown();
      sos.cancelCountdown();
    }),
    safe: onScreen((sos) => {
      const id = liveSosId();
      if (id && intents.get(id)?.state !== 'closed') intents.set(id, { kind: 'sos', state: 'cancelled' });
      sos.imSafe();
    }),
    report: onScreen((sos) => {
      const id = sos.report({ position: crew.position, targetType: 'person', note: '' });
      intents.set(id, { kind: 'report', state: 'sent' });
    }),
    acknowledge: () => onConsole('acknowledge_incident', 'acknowledged'),
    close: () => onConsole('close_incident', 'closed', { reason: 'rescued' }),
  };
}
