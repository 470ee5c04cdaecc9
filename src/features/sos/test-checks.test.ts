import { i18n } from '@/shared/i18n';
import { createFormat } from '@/shared/i18n/format';

import { batteryCheck, contactChecks, ownPushCheck, positionCheck, shoreChecks } from './test-checks';

const t = i18n.getFixedT('en');
const wording = { t, format: createFormat(t, 'en') };
const raisedAt = Date.parse('2027-01-07T05:42:00Z');
const channel = (state: string | null, problem = null) => state && { state, problem, sent_at: null };

test.each([
  ['passed', { at: raisedAt - 5000, accuracyM: 6 }, true],
  ['problem', { at: raisedAt - 5000, accuracyM: 6 }, false],
  ['problem', { at: raisedAt - 3 * 3600_000, accuracyM: 6 }, true],
  ['problem', { at: raisedAt, accuracyM: 3000 }, true],
  ['problem', null, false],
])('the position is %s with the fix %j, on the server: %s', (verdict, fix, stored) => {
  const status: any = { fix: stored ? fix : null };
  expect(positionCheck(wording, { fix, raisedAt } as any, status).verdict).toBe(verdict);
});

test.each([
  ['passed', 30],
  ['problem', 29],
  ['unknown', null],
])('the battery is %s at %s%%', (verdict, batteryPct) => {
  expect(batteryCheck(wording, { batteryPct } as any).verdict).toBe(verdict);
});

test.each([
  ['Waiting for the notification', channel('sent'), 29],
  ['The notification has not arrived', channel('sent'), 31],
  ['Push not configured', channel('not_configured', 'unset'), 1],
  ['No phone registered for push', channel('failed', 'no_device'), 1],
])('a push that has not reached this phone reads "%s"', (detail, push, seconds) => {
  const status: any = {
    own_delivery: { push, opened_at: null },
    received_at: new Date(raisedAt).toISOString(),
    server_time: new Date(raisedAt + seconds * 1000).toISOString(),
  };
  expect(ownPushCheck(wording, status, false).detail).toBe(detail);
});

test.each([
  ['passed', 'sent', 'sent', 'sent'],
  ['passed', 'sent', null, 'sent'],
  ['waiting', 'sent', 'queued', 'sent'],
  ['problem', 'sent', 'failed', 'sent'],
  ['problem', 'opened', 'sent', 'failed'],
  ['problem', 'not_configured', 'not_configured', 'not_configured'],
])('a contact is %s when %s, by push %s and email %s', (verdict, state, push, mail) => {
  const status: any = { contacts: [{ delivery: { state, push: channel(push), mail: channel(mail) } }] };
  expect(contactChecks(wording, status)).toMatchObject([{ verdict }]);
});

test('having no contact, no console on watch, no sweep or no sender are all problems', () => {
  const health = { console_on_watch: false, sweep_running: false, push: 'unset', mail: 'failing' };
  const status: any = { contacts: [], health };
  const checks = [...contactChecks(wording, status), ...shoreChecks(wording, status)];
  expect(checks.map(({ verdict }) => verdict)).toEqual(Array(5).fill('problem'));
});
