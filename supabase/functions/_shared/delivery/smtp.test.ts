import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { smtpMailer } from './smtp.ts';

const PASSWORD = 'p@ss/word';
const REFUSALS = {
  unknown: [550, '5.1.1 No such mailbox'],
  greylisted: [451, '4.7.1 Try again later'],
  relayed: [550, '5.7.1 Relaying denied'],
};

const server = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ password }, _session, done) =>
    done(password === PASSWORD ? null : new Error('No'), { user: 'alerts' }),
  onRcptTo({ address }, _session, done) {
    const [responseCode, words] = REFUSALS[address.split('@')[0]] ?? [];
    done(responseCode && Object.assign(new Error(words), { responseCode }));
  },
  onData: (stream, _session, done) => stream.resume().on('end', done),
});

beforeAll(async () => {
  vi.spyOn(console, 'error').mockReturnValue();
  await once(server.listen(0, '127.0.0.1'), 'listening');
});
afterAll(() => server.close());

function mailerWith(password) {
  const url = `smtp://alerts:${encodeURIComponent(password)}@127.0.0.1:${server.server.address().port}`;
  const mailer = smtpMailer(url, 'alerts@example.org');
  onTestFinished(mailer.close);
  return mailer;
}
const send = (mailer, name) =>
  mailer.send('id', `${name}@example.org`, { subject: 'SOS', text: 'Help', html: 'Help' });

test.each([
  ['contact', 'sent'],
  ['unknown', 'rejected'],
  ['greylisted', 'deferred'],
  ['relayed', 'unreachable'],
])('mail to the %s address is %s', async (name, outcome) => {
  expect(await send(mailerWith(PASSWORD), name)).toBe(outcome);
});

test("a wrong password is the service's fault and not the recipient's, and the check names it", async () => {
  const mailer = mailerWith('wrong');
  expect([await send(mailer, 'contact'), await mailer.check()]).toEqual(['unreachable', 'login_refused']);
  expect(await mailerWith(PASSWORD).check()).toBe('ok');
});
