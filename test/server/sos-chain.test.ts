import { beforeEach, describe, expect, test } from 'vitest';

import { probeReplySchema } from '@domain/alert-request';
import { timelineSchema } from '@domain/timeline';

import { callFunction, createOperator, mailTo, pushesTo, registerPhone, rpc, sweep } from '../../dev/stack';
import {
  clearTheSea,
  family,
  inboxOf,
  northOf,
  onIncident,
  pushedKinds,
  queueOf,
  raise,
  refusalOf,
  sendAlert,
  SPOT,
  statusOf,
  tried,
  vesselAt,
} from '../support/alerts';

let mariner, contact, pending, vessel, operator;

beforeEach(async () => {
  await clearTheSea();
  [{ mariner, contact, pending }, vessel, operator] = await Promise.all([
    family({ language: 'es' }),
    vesselAt(northOf(SPOT, 5)),
    createOperator({ language: 'pt', time_zone: 'Atlantic/Azores' }),
  ]);
});

const subjectsTo = async (address) => (await mailTo(address)).map(({ subject }) => subject);

test('the probe answers anyone', async () => {
  const response = await callFunction('alerts', { method: 'GET' });
  expect(probeReplySchema.parse(await response.json())).toEqual({ vigiamar: true });
  expect(response.headers.get('cache-control')).toBe('no-store');
});

describe('an SOS', () => {
  test('reaches a contact by push with position, time and battery, and the siren', async () => {
    const iphone = await registerPhone(contact, 'ios');
    const sos = await raise(mariner);
    const time = new Date(sos.raised_at).toLocaleTimeString('en-GB', {
      timeZone: 'Europe/Madrid',
      timeStyle: 'short',
    });

    expect(await pushesTo(contact.phone)).toMatchObject([
      {
        platform: 2,
        priority: 'high',
        title: 'SOS from Test mariner (Test vessel)',
        message: `Test mariner is asking for help at sea.\n42° 10.84′ N 009° 02.31′ W · ${time} · Battery 64%`,
        android: { notification: { channel_id: 'sos' } },
        data: {
          body: { user_id: contact.id, path: `/alert/${sos.id}`, alert: { fix: SPOT, battery_pct: 64 } },
        },
      },
    ]);
    expect(await pushesTo(iphone)).toMatchObject([
      {
        platform: 1,
        topic: 'org.example.vigiamar',
        sound: 'siren.wav',
        interruption_level: 'time-sensitive',
      },
    ]);
    expect(await pushesTo(mariner.phone)).toMatchObject([
      { android: { notification: { channel_id: 'updates' } } },
    ]);
  });

  test("is mailed to each in their language, and to someone with no account in the mariner's", async () => {
    const sos = await raise(mariner);
    const [[toContact], [toPending], [toOperator]] = await Promise.all(
      [contact.email, pending, operator.email].map((address) => mailTo(address)),
    );

    expect(toContact.text).toContain('Test mariner is asking for help at sea.');
    expect(toPending.text).toContain('Test mariner pide ayuda en la mar.');
    expect(toOperator.text).toContain('Test mariner pede ajuda no mar.');
    for (const { text } of [toContact, toPending, toOperator]) {
      expect(text).toContain('42° 10.84′ N 009° 02.31′ W');
      expect(text).toContain(`${sos.raised_at.slice(11, 16)} UTC`);
      expect(text).toContain('64%');
    }
    expect(toContact.html).toContain(`/alert/${sos.id}"`);
    expect(toOperator.html).toContain(`/console?incident=${sos.id}"`);
    expect(await mailTo(vessel.email)).toEqual([]);
    expect(await mailTo(mariner.email)).toEqual([]);
  });

  test('shows each delivery as sent, and as opened only once it is', async () => {
    const sos = await raise(mariner);
    expect(await statusOf(mariner, sos)).toMatchObject({
      state: 'sent',
      contacts: [
        {
          email: contact.email,
          delivery: { state: 'sent', push: { state: 'sent' }, mail: { state: 'sent' } },
        },
        { email: pending, user_id: null, delivery: { state: 'sent', push: null } },
      ],
      vessels: { told: 1, sent: 1, opened: 0 },
    });

    for (const reader of [contact, contact, vessel]) await rpc(reader, 'open_alert', { alert_id: sos.id });
    expect(await statusOf(mariner, sos)).toMatchObject({
      contacts: [{ delivery: { state: 'opened' } }, { delivery: { state: 'sent' } }],
      vessels: { opened: 1 },
    });
    const { parts } = await rpc(mariner, 'read_logbook', { section: 'alerts' });
    expect(timelineSchema.parse(parts[0].entries.find(({ id }) => id === sos.id).timeline)).toMatchObject([
      { kind: 'raised' },
      { kind: 'received' },
      { kind: 'told', details: { contacts: 2, vessels: 1 } },
      { kind: 'opened', details: { audience: 'contact' } },
      { kind: 'opened', details: { audience: 'vessel' } },
    ]);
  });

  test('tells a vessel of the boat and not the person, and nothing once it has ended', async () => {
    await vesselAt(SPOT, { account: mariner, aboard: 3 });
    const sos = await raise(mariner);
    await onIncident(operator, 'acknowledge_incident', sos, { message: 'Private advice' });
    expect(await inboxOf(vessel)).toMatchObject([
      {
        audience: 'vessel',
        fix: SPOT,
        battery_pct: 64,
        vessel_name: 'Test vessel',
        aboard: 3,
        mariner: null,
      },
    ]);
    const whileOpen = await rpc(vessel, 'inbox');

    await onIncident(operator, 'close_incident', sos, { reason: 'rescued', note: 'Private note' });
    await sweep();
    expect(await inboxOf(vessel)).toMatchObject([
      { state: 'closed', fix: null, battery_pct: null, vessel_name: null, ending: { reason: 'rescued' } },
    ]);
    const seen = JSON.stringify([whileOpen, await rpc(vessel, 'inbox'), await pushesTo(vessel.phone)]);
    for (const secret of [mariner.id, mariner.email, 'Test mariner', '600000001', 'Private'])
      expect(seen).not.toContain(secret);
    expect(JSON.stringify(await rpc(mariner, 'alert_status', { alert_id: sos.id }))).not.toContain(vessel.id);
  });

  test("brings the operator's acknowledgement back to the mariner", async () => {
    const sos = await raise(mariner);
    await onIncident(operator, 'acknowledge_incident', sos, { message: ' Stay with the boat. ' });
    await sweep();

    expect(await sendAlert(mariner, sos)).toMatchObject({
      state: 'acknowledged',
      acknowledgement: { operator_name: 'Test operator', message: 'Stay with the boat.' },
    });
    expect((await pushesTo(mariner.phone)).at(-1).message).toContain('“Stay with the boat.”');
    expect(await inboxOf(contact)).toMatchObject([
      { state: 'acknowledged', acknowledgement: { message: null } },
    ]);
  });

  test('that is cancelled tells everyone again, and stays on the console until dismissed', async () => {
    const sos = await raise(mariner);
    await rpc(contact, 'open_alert', { alert_id: sos.id });
    for (let copy = 0; copy < 2; copy++) await sendAlert(mariner, { ...sos, state: 'cancelled' });
    await tried(sos);

    for (const person of [contact, vessel, mariner])
      expect(await pushedKinds(person)).toEqual(['alert_raised', 'alert_cancelled']);
    for (const address of [pending, operator.email]) {
      expect(await subjectsTo(address)).toEqual([
        'SOS de Test mariner (Test vessel)',
        'SOS de Test mariner (Test vessel): cancelado',
      ]);
    }
    expect((await mailTo(contact.email))[1].text).toContain('Test mariner pressed “I’m safe”');
    expect(await inboxOf(contact)).toMatchObject([
      { state: 'cancelled', opened_at: null, ending: { by: 'mariner' } },
    ]);

    expect((await queueOf(operator)).incidents).toMatchObject([{ id: sos.id, state: 'cancelled' }]);
    await onIncident(operator, 'dismiss_incident', sos);
    expect((await queueOf(operator)).incidents).toEqual([]);
  });

  test('that is closed says by whom and why, and not that anyone is safe', async () => {
    const sos = await raise(mariner);
    await onIncident(operator, 'close_incident', sos, {
      reason: 'handed_over',
      note: 'The lifeboat has it.',
    });
    await sweep();

    const { subject, text } = (await mailTo(contact.email))[1];
    expect(subject).toContain('closed by the rescue team (handed over to the official rescue centre)');
    expect(text).toContain('The rescue team (Test operator) closed the alert');
    expect(text).toContain('This does not mean that everyone is safe.');
    expect(text).toContain('> The lifeboat has it.');
  });

  test('that is reopened sounds the alarm again for those who had opened it', async () => {
    const sos = await raise(mariner);
    await onIncident(operator, 'close_incident', sos, { reason: 'false_alarm' });
    await sweep();
    await rpc(contact, 'open_alert', { alert_id: sos.id });
    await onIncident(operator, 'reopen_incident', sos);
    await sweep();

    expect(await inboxOf(contact)).toMatchObject([{ state: 'sent', ending: null, opened_at: null }]);
    expect(await pushedKinds(vessel)).toEqual(['alert_raised', 'alert_closed', 'alert_reopened']);
    expect((await pushesTo(contact.phone)).at(-1).android.notification.channel_id).toBe('sos');
  });

  test('raised as "I still need help" mobilises again, and points to the closed one', async () => {
    const first = await raise(mariner);
    await onIncident(operator, 'close_incident', first, { reason: 'false_alarm' });
    const second = await raise(mariner, { follows: first.id });
    await sweep();

    expect((await queueOf(operator)).incidents).toMatchObject([{ id: second.id, follows: first.id }]);
    expect((await onIncident(operator, 'incident_detail', first)).timeline.at(-1)).toMatchObject({
      kind: 'still_needs_help',
      details: { alert_id: second.id },
    });
    // The closing notice went out after the second SOS, and must not read as the end of that one.
    const last = (await mailTo(contact.email)).at(-1);
    expect(last.subject).toContain('another SOS is still open');
    expect(last.text).not.toMatch(/false alarm/);
  });
});

test('a report goes to vessels and operators, and not to contacts', async () => {
  const report = await raise(mariner, { kind: 'report', target_type: 'person', note: 'Red kayak, capsized' });

  expect(await inboxOf(vessel)).toMatchObject([
    { target_type: 'person', note: 'Red kayak, capsized', fix: SPOT, vessel_name: null, battery_pct: null },
  ]);
  expect(await pushesTo(vessel.phone)).toMatchObject([{ title: 'Person in danger near you' }]);
  expect((await mailTo(operator.email))[0].text).toContain('> Red kayak, capsized');
  expect(await onIncident(operator, 'incident_detail', report)).toMatchObject({
    kind: 'report',
    contacts: [],
  });
  expect([await inboxOf(contact), await pushesTo(contact.phone), await mailTo(pending)]).toEqual([
    [],
    [],
    [],
  ]);
});

describe('a test', () => {
  test('reaches the contacts and this phone, tagged TEST, and gives a pending address no position', async () => {
    await raise(mariner, { kind: 'test' });
    const [[toContact], [toPending]] = await Promise.all(
      [contact.email, pending].map((address) => mailTo(address)),
    );

    expect(await pushesTo(contact.phone)).toMatchObject([
      { title: 'TEST · Test mariner is testing their SOS' },
    ]);
    expect(await pushesTo(mariner.phone)).toMatchObject([
      { title: 'TEST · Tu prueba ha llegado a este teléfono' },
    ]);
    expect([toContact.subject, toPending.subject]).toEqual([
      'TEST · Test mariner is testing their SOS',
      'TEST · Test mariner está probando su SOS',
    ]);
    expect(toContact.text).toContain('42° 10.84′ N');
    expect(toPending.text + toPending.html).not.toMatch(/42°|600000001|MRCC/);
  });

  test('never reaches an operator or a vessel, by any route', async () => {
    const drill = await raise(mariner, { kind: 'test' });
    await sendAlert(mariner, { ...drill, seq: 2, kind: 'sos' });
    await sweep();
    await sendAlert(mariner, { ...drill, state: 'cancelled' });
    await sweep();

    expect((await queueOf(operator)).incidents).toEqual([]);
    for (const name of [
      'incident_detail',
      'acknowledge_incident',
      'reopen_incident',
      'dismiss_incident',
      'received_alert',
    ]) {
      expect(await refusalOf(rpc(operator, name, { alert_id: drill.id }))).toMatchObject({
        code: 'not_found',
      });
    }
    for (const table of ['alerts', 'alert_events'])
      expect((await operator.client.from(table).select()).data).toEqual([]);
    expect([await mailTo(operator.email), await inboxOf(vessel), await pushesTo(vessel.phone)]).toEqual([
      [],
      [],
      [],
    ]);
    expect(await pushedKinds(contact)).toEqual(['alert_raised']);
  });

  test('reports what its checklist needs', async () => {
    const drill = await raise(mariner, { kind: 'test' });
    expect((await statusOf(mariner, drill)).own_delivery.state).toBe('sent');

    const [{ data }] = await pushesTo(mariner.phone);
    await Promise.all([
      rpc(mariner, 'open_notice', { notice_id: data.body.notice_id }),
      queueOf(operator),
      sweep(),
    ]);
    expect(await statusOf(mariner, drill)).toMatchObject({
      own_delivery: { state: 'opened' },
      health: { sweep_running: true, console_on_watch: true, push: 'ok', mail: 'ok' },
    });
  });
});
