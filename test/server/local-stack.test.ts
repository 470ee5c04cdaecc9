import { createTransport } from 'nodemailer';
import { expect, test } from 'vitest';

import {
  anonymousClient,
  breakSender,
  createAccount,
  mailTo,
  PUSH_GATEWAY_SECRET,
  pushesTo,
  signInCode,
  uniqueEmail,
} from '../../dev/stack';
import { localUrl, LOOPBACK, ports } from '../../dev/stack/ports';

const sendMail = (to) =>
  createTransport({ host: LOOPBACK, port: ports().smtp }).sendMail({
    from: 'alerts@example.org',
    to,
    subject: 'Señal de socorro',
    text: '42° 13.4′ N',
  });

const sendPush = (tokens, secret = PUSH_GATEWAY_SECRET) =>
  fetch(`${localUrl(ports().senders)}/api/push`, {
    method: 'POST',
    headers: { authorization: `Bearer ${secret}` },
    body: JSON.stringify({ notifications: [{ platform: 2, tokens, message: 'SOS' }] }),
  });

test('a test account can sign in again with each new code', async () => {
  const { id, email } = await createAccount();
  const { auth } = anonymousClient();
  const token = await signInCode(email, () => auth.signInWithOtp({ email }));
  expect((await auth.verifyOtp({ email, token, type: 'email' })).data.user?.id).toBe(id);
});

test('the SMTP server can refuse one address, or be down until it is mended', async () => {
  const [refused, other] = [uniqueEmail(), uniqueEmail()];
  await breakSender('mail', { mode: 'refuse', only: refused });
  await expect(sendMail(refused)).rejects.toMatchObject({ responseCode: 550 });

  const mend = await breakSender('mail', { mode: 'down' });
  await expect(sendMail(other)).rejects.toMatchObject({ responseCode: 421 });
  await mend();
  await sendMail(other);

  expect(await mailTo(refused)).toEqual([]);
  expect(await mailTo(other)).toMatchObject([{ subject: 'Señal de socorro' }]);
});

test('the push fake wants its secret, and reports a refused token only in its log', async () => {
  const [refused, other] = [crypto.randomUUID(), crypto.randomUUID()];
  await breakSender('push', { mode: 'refuse', only: refused });
  expect((await sendPush([other], 'wrong')).status).toBe(401);

  const reply = await (await sendPush([refused, other])).json();
  expect(reply).toMatchObject({ success: 'ok', counts: 2, logs: [{ type: 'failed-push', token: refused }] });
  expect(await pushesTo(refused)).toEqual([]);
  expect(await pushesTo(other)).toMatchObject([{ message: 'SOS' }]);
});
