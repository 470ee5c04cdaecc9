import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { refusalBody } from '@domain/refusal';

import { phaseOf } from '@/store/own-alert';

import { ALERT_REQUESTS, SATELLITE_LINK } from '../../../dev/link/faults';
import { manyNames, NAME_REQUESTS, namesQueue, namesTaken } from '../../../dev/phone/names-queue';
import { SPOT } from '../../support/alerts';
import {
  atSea,
  expectOneSos,
  HOUR,
  MINUTE,
  recordsOf,
  SECOND,
  secondsOf,
  sendSos,
} from '../../support/phone';

const DANGER = { position: SPOT, targetType: 'person', note: 'Red jacket' };
const backlogOf = (phone) => phone.app.outbox.state.getState();
const fetchInbox = (phone) => phone.app.server.rpc('inbox', {}, z.unknown());

describe('an SOS', () => {
  test('goes before 10,000 older items, which follow in order and in batches', async () => {
    const { mariner, phone } = await atSea({ airplaneMode: true });
    await namesQueue(phone, 500).add(mariner.id, manyNames(10_000));
    await sendSos(phone);
    phone.setAirplaneMode(false);
    await phone.advance(0);

    await expectOneSos({ mariner, phone });
    expect(phone.link.exchanges[0].line).toMatch(ALERT_REQUESTS);
    expect(namesTaken(phone)).toHaveLength(20);
    expect(namesTaken(phone).flat()).toEqual(manyNames(10_000));
    expect(backlogOf(phone).waiting).toEqual({});
  });

  test('takes a thin link from a batch that is about to fill it', async () => {
    const { mariner, phone } = await atSea();
    phone.link.add(SATELLITE_LINK);
    await namesQueue(phone, 500).add(mariner.id, manyNames(500));
    await phone.advance(SECOND);
    await sendSos(phone);
    await phone.advance(15 * SECOND);
    expect(await recordsOf(mariner)).toHaveLength(1);

    await phone.advance(45 * SECOND);
    await expectOneSos({ mariner, phone });
  });

  test('is not delayed on a thin link by the queries that a reconnection refetches', async () => {
    const { mariner, phone } = await atSea({ airplaneMode: true });
    await sendSos(phone);
    phone.link.add(SATELLITE_LINK);
    phone.setAirplaneMode(false);
    void Promise.allSettled(Array.from({ length: 8 }, () => fetchInbox(phone)));
    await phone.advance(15 * SECOND);

    expect(await recordsOf(mariner)).toHaveLength(1);
  });

  test('defers a query only until its own request ends', async () => {
    const { phone } = await atSea();
    phone.link.add({ mode: 'late', delayMs: 5 * SECOND, only: ALERT_REQUESTS });
    await sendSos(phone);
    const inbox = fetchInbox(phone);
    await phone.advance(5 * SECOND);

    expect(secondsOf(phone.link.exchanges)).toEqual([0, 5]);
    expect(await inbox).toMatchObject({ alerts: [] });
  });

  test.each([{ mode: 'hang' }, { mode: 'status', status: 500 }])(
    'passes a report that is failing ($mode)',
    async (fault) => {
      const { mariner, phone } = await atSea();
      phone.link.add({ ...fault, times: 1 });
      phone.app.sos.report(DANGER);
      await phone.advance(SECOND);
      await sendSos(phone);

      expect(phone.phase()).toBe('sent');
      expect((await recordsOf(mariner)).map(({ kind }) => kind).sort()).toEqual(['report', 'sos']);
    },
  );
});

describe('a report', () => {
  test('waits through a restart, and keeps the danger’s position', async () => {
    const { mariner, phone } = await atSea({ airplaneMode: true });
    phone.app.sos.report(DANGER);
    await phone.advance(5 * MINUTE);
    await phone.launch();
    phone.setAirplaneMode(false);
    await phone.advance(0);

    expect(await recordsOf(mariner)).toMatchObject([{ ...SPOT, target_type: 'person', note: 'Red jacket' }]);
  });

  test('that was sent is followed through restarts until it is put away', async () => {
    const { phone } = await atSea();
    const id = phone.app.sos.report(DANGER);
    await phone.advance(0);
    await phone.launch();
    expect(phone.state().reports.map(phaseOf)).toEqual(['sent']);

    phone.app.sos.dismiss(id);
    await phone.advance(0);
    await phone.launch();
    expect(phone.state().reports).toEqual([]);
    expect(await phone.app.sos.history()).toMatchObject([{ id }]);
  });

  test('that is refused fails with its reason, lets the next one by, and can be retried', async () => {
    const { phone } = await atSea();
    const refusal = { code: 'too_many_reports', limit: 20 };
    phone.link.add({ mode: 'status', status: 422, body: refusalBody({ ...refusal, status: 422 }), times: 1 });
    const id = phone.app.sos.report(DANGER);
    phone.app.sos.report(DANGER);
    await phone.advance(2 * MINUTE);
    expect(phone.state().reports.map(phaseOf)).toEqual(['failed', 'sent']);
    expect(phone.state().reports[0].refusal).toEqual(refusal);

    phone.app.sos.retry(id);
    await phone.advance(0);
    expect(phone.state().reports.map(phaseOf)).toEqual(['sent', 'sent']);
  });
});

describe('routine items', () => {
  test('wait through a restart and an expired token, and a key keeps only the latest', async () => {
    const { mariner, phone } = await atSea({ airplaneMode: true });
    const queue = namesQueue(phone);
    await queue.add(mariner.id, ['Replaced'], { key: 'name' });
    await queue.add(mariner.id, ['First', 'Second']);
    await queue.add(mariner.id, ['Latest'], { key: 'name' });
    await phone.advance(2 * HOUR);
    await phone.launch();
    namesQueue(phone);
    phone.setAirplaneMode(false);
    await phone.advance(0);

    expect(namesTaken(phone)).toEqual([['First'], ['Second'], ['Latest']]);
  });

  test('replaced while their request is in flight still go, and are counted until then', async () => {
    const { mariner, phone } = await atSea();
    const queue = namesQueue(phone);
    phone.link.add({ mode: 'late', delayMs: 5 * SECOND });
    await queue.add(mariner.id, ['First'], { key: 'name' });
    await phone.advance(SECOND);
    await queue.add(mariner.id, ['Second'], { key: 'name' });
    await phone.advance(4 * SECOND);
    expect([namesTaken(phone), backlogOf(phone).waiting]).toEqual([[['First']], { names: 1 }]);

    await phone.advance(5 * SECOND);
    expect([namesTaken(phone), backlogOf(phone).waiting]).toEqual([[['First'], ['Second']], {}]);
  });

  test('that are refused are marked, and the lane moves on', async () => {
    const { mariner, phone } = await atSea();
    await namesQueue(phone).add(mariner.id, ['Long'.repeat(100), 'Short']);
    await phone.advance(0);
    expect(namesTaken(phone)).toEqual([['Short']]);
    expect(backlogOf(phone).failed).toMatchObject([{ kind: 'names', code: 'text_too_long', count: 1 }]);

    await phone.app.outbox.retryFailed();
    await phone.advance(5 * MINUTE);
    expect(phone.link.exchanges).toHaveLength(3);
    await phone.app.outbox.discardFailed('names');
    expect(backlogOf(phone).failed).toEqual([]);
  });

  test.each([
    { mode: 'status', status: 400 },
    { mode: 'status', status: 401 },
    { mode: 'status', status: 408 },
    { mode: 'status', status: 429 },
    { mode: 'portal', status: 200 },
    { mode: 'portal', status: 403 },
  ])('are neither failed nor taken for sent by a stranger’s $status', async (fault) => {
    const { mariner, phone } = await atSea();
    phone.link.add({ ...fault, only: NAME_REQUESTS });
    await namesQueue(phone).add(mariner.id, ['Kept']);
    await phone.advance(0);
    expect(backlogOf(phone)).toMatchObject({ waiting: { names: 1 }, failed: [] });

    phone.link.heal();
    await phone.advance(10 * SECOND);
    expect(namesTaken(phone)).toEqual([['Kept']]);
  });

  test('go in smaller batches on a link too thin for a whole one', async () => {
    const { mariner, phone } = await atSea();
    phone.link.add(SATELLITE_LINK);
    await namesQueue(phone, 500).add(mariner.id, manyNames(500));
    await phone.advance(20 * MINUTE);

    expect(backlogOf(phone)).toEqual(expect.objectContaining({ waiting: {}, failed: [] }));
  });
});
