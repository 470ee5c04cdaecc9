import { beforeEach, describe, expect, test } from 'vitest';

import { breakSender, linkContact, mailTo, pushesTo, rpc, sql, sweep } from '../../dev/stack';
import { clearTheSea, family, minutesAgo, personWithPhone, pushedKinds, raise } from '../support/alerts';
import { MINUTE, phoneOf } from '../support/phone';
import { ageTrip, setSail, watchedBy } from '../support/watch';

const POSITION = '42° 10.84′ N 009° 02.31′ W';
let mariner, contact, pending;

beforeEach(async () => {
  await clearTheSea();
  ({ mariner, contact, pending } = await family());
});

async function underWay(plan = {}, chosen = [contact.email]) {
  const trip = await setSail(mariner, chosen, plan);
  await trip.report();
  return trip;
}

/** All that the contact's phone has been told, once that much more time has passed. */
async function toldAfter(trip, interval = '0') {
  await ageTrip(trip, interval);
  await sweep();
  return pushedKinds(contact);
}

const subjectsOf = async (address) => (await mailTo(address)).map(({ subject }) => subject);

describe('silence', () => {
  test('check 6: 11 minutes with no network at a 1-minute interval tell the contact once', async () => {
    const [{ link_id }] = (await rpc(contact, 'list_contacts')).mariners;
    const phone = await phoneOf(mariner);
    await phone.app.trips.begin({ contactIds: [link_id], intervalS: 60, returnAt: null, aboard: null });
    phone.setForeground(false);
    const { trip } = phone.app.tripStore.getState();
    async function sail(minutes) {
      for (let minute = 0; minute < minutes; minute++) {
        await ageTrip(trip, '1 minute');
        await phone.advance(MINUTE);
        await sweep();
      }
      return pushedKinds(contact);
    }

    expect(await sail(12)).toEqual([]);
    phone.setAirplaneMode(true);
    expect(await sail(9)).toEqual([]);
    expect(await sail(2)).toEqual(['trip_silent']);
    expect(await sail(11)).toEqual(['trip_silent']);
    phone.setAirplaneMode(false);
    expect(await sail(3)).toEqual(['trip_silent', 'trip_recovered']);
    expect(await subjectsOf(contact.email)).toEqual([
      'No signal from Test mariner',
      'Test mariner has signal again',
    ]);
  });

  test('is told once by sweeps that overlap, with position, time, battery, cause and whom to call', async () => {
    const trip = await underWay();
    await ageTrip(trip, '11 minutes');
    await Promise.all([sweep(), sweep(), sweep()]);
    expect(await toldAfter(trip, '3 hours')).toEqual(['trip_silent']);
    expect(await subjectsOf(contact.email)).toEqual(['No signal from Test mariner']);
    expect((await rpc(contact, 'inbox')).notices).toMatchObject([
      { kind: 'trip_silent', subject_id: trip.id },
    ]);

    const [[push], [mail]] = [await pushesTo(contact.phone), await mailTo(contact.email)];
    for (const words of [push.message, mail.text]) {
      for (const part of [POSITION, /\d\d:\d\d UTC/, /Battery:? 41%/, 'Lost coverage', '900 202 202']) {
        expect(words).toMatch(part);
      }
    }
    expect(push.data.body.path).toBe(`/track/${trip.id}`);
    expect(mail.html).toContain(`/track/${trip.id}"`);
    expect(await pushedKinds(mariner)).toEqual([]);
  });

  test.each([
    [15, 10],
    [300, 15],
    [900, 45],
  ])('at an interval of %i s begins after %i minutes', async (interval_s, minutes) => {
    const trip = await underWay({ interval_s });
    expect(await toldAfter(trip, `${minutes - 1} minutes`)).toEqual([]);
    expect(await toldAfter(trip, '61 seconds')).toEqual(['trip_silent']);
  });

  test('counts from the start while there is no fix, or only one from before it', async () => {
    const trip = await setSail(mariner, [contact.email]);
    await trip.report([{ at: minutesAgo(60) }]);
    expect(await toldAfter(trip, '9 minutes')).toEqual([]);
    await trip.change({ ended_at: minutesAgo(0) });

    expect(await toldAfter(await setSail(mariner, [contact.email]), '11 minutes')).toEqual(['trip_silent']);
    expect((await mailTo(contact.email))[0].text).toContain('The phone has given no position.');
  });

  test('is not put off by a fix from the future', async () => {
    const trip = await underWay();
    await trip.report([{ at: minutesAgo(-600) }]);
    expect(await toldAfter(trip, '11 minutes')).toEqual(['trip_silent']);
  });

  test('ends with a fresh fix and not with late ones, and can begin again', async () => {
    const trip = await underWay();
    await toldAfter(trip, '1 hour');
    await trip.report([{ at: minutesAgo(40) }, { at: minutesAgo(9) }]);
    expect(await toldAfter(trip)).toEqual(['trip_silent']);
    expect(await watchedBy(contact)).toMatchObject([{ trip: { silent: true } }]);

    await trip.report();
    await sweep();
    expect(await toldAfter(trip, '9 minutes')).toEqual(['trip_silent', 'trip_recovered']);
    expect(await toldAfter(trip, '2 minutes')).toEqual(['trip_silent', 'trip_recovered', 'trip_silent']);
  });

  test('that is over by the time the mail server is back is not mailed', async () => {
    const trip = await underWay();
    const heal = await breakSender('mail', { mode: 'down' });
    await toldAfter(trip, '11 minutes');
    await heal();
    await trip.report();
    await sql(`update deliveries set due_at = now()`);
    await sweep();
    expect(await subjectsOf(contact.email)).toEqual(['Test mariner has signal again']);
  });
});

describe('a return time', () => {
  test('that passed 30 minutes ago is told once, and so is its extension', async () => {
    const trip = await underWay({ expected_return_at: minutesAgo(29) });
    expect(await toldAfter(trip)).toEqual([]);
    await toldAfter(trip, '1 minute');
    expect(await toldAfter(trip, '1 minute')).toEqual(['trip_overdue']);
    expect((await mailTo(contact.email))[0].text).toMatch(/expected return was.*42° 10.84′ N.*900 202 202/s);

    await trip.change({ expected_return_at: minutesAgo(-60) });
    expect(await toldAfter(trip)).toEqual(['trip_overdue', 'trip_extended']);
    await ageTrip(trip, '91 minutes');
    await trip.report();
    expect(await toldAfter(trip)).toEqual(['trip_overdue', 'trip_extended', 'trip_overdue']);
  });

  test('that has passed, and an open SOS, are not hidden by news of a signal', async () => {
    const trip = await underWay({ expected_return_at: minutesAgo(0) });
    await toldAfter(trip, '1 hour');
    await raise(mariner);
    await trip.report();
    await sweep();
    expect((await pushesTo(contact.phone)).at(-1)).toMatchObject({
      title: 'Test mariner has signal again',
      message: expect.stringMatching(/^Their SOS is still open.*expected return was/),
    });
  });
});

test.each([
  ['a silent trip is told', {}, '11 minutes', ['trip_silent', 'trip_ended']],
  ['an overdue trip is told', { expected_return_at: minutesAgo(31) }, '0', ['trip_overdue', 'trip_ended']],
  ['any other is not', {}, '5 minutes', []],
])('the end of %s', async (_which, plan, wait, told) => {
  const trip = await underWay(plan);
  await toldAfter(trip, wait);
  await trip.change({ ended_at: minutesAgo(0) });
  await trip.report();
  expect(await toldAfter(trip, '2 hours')).toEqual(told);
});

describe('who is told', () => {
  test('a pending contact gets mail, with nothing that says where the boat is', async () => {
    await toldAfter(await underWay({}, [pending]), '11 minutes');
    const [{ subject, text, html }] = await mailTo(pending);
    expect(subject).toBe('No signal from Test mariner');
    expect(text).toContain('general emergency number: 112');
    expect(text + html).not.toMatch(/°|MRCC|900 202 202|600000001|no position\./);
  });

  test('not a contact who was not chosen, nor one revoked during the trip', async () => {
    const [unchosen, revoked] = await Promise.all([personWithPhone(), personWithPhone()]);
    for (const person of [unchosen, revoked]) await linkContact(mariner, person);
    const trip = await underWay({}, [contact.email, revoked.email]);
    const [{ link_id }] = (await rpc(revoked, 'list_contacts')).mariners;
    await rpc(mariner, 'end_contact_link', { link_id });

    expect(await toldAfter(trip, '11 minutes')).toEqual(['trip_silent']);
    for (const person of [unchosen, revoked]) {
      expect(await pushedKinds(person)).toEqual([]);
      expect(await subjectsOf(person.email)).not.toContain('No signal from Test mariner');
      expect((await rpc(person, 'inbox')).notices).toEqual([]);
    }
  });

  test.each([
    ['es', 'Sin señal de <b>Sea & Co', 'falta de cobertura'],
    ['pt', 'Sem sinal de <b>Sea & Co', 'Pode dever-se'],
  ])('a contact reads it in %s, with the name as plain text', async (language, title, cause) => {
    await rpc(contact, 'update_profile', { changes: { language } });
    await rpc(mariner, 'update_profile', { changes: { display_name: '<b>Sea & Co' } });
    await toldAfter(await underWay(), '11 minutes');
    const [mail] = await mailTo(contact.email);
    expect(mail).toMatchObject({ subject: title, text: expect.stringContaining(cause) });
    expect(mail.html).not.toContain('<b>');
    expect(await pushesTo(contact.phone)).toMatchObject([{ title }]);
  });
});
