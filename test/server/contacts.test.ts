import { beforeAll, describe, expect, test } from 'vitest';

import { contactListSchema, emailSchema } from '@domain/contacts';

import {
  anonymousClient,
  breakSender,
  createPerson,
  mailTo,
  pushesTo,
  rpc,
  signInCode,
  sql,
  sweep,
  uniqueEmail,
} from '../../dev/stack';
import { clearTheSea, family, inboxOf, raise, refusalOf, statusOf, sweepAfter } from '../support/alerts';

beforeAll(clearTheSea);

const listOf = async (account) => contactListSchema.strict().parse(await rpc(account, 'list_contacts'));
const invite = (mariner, email) => rpc(mariner, 'invite_contact', { email });

describe('an invitation', () => {
  test("is mailed once, in the mariner's language, however the address is typed", async () => {
    const mariner = await createPerson({ language: 'pt' });
    const email = uniqueEmail();
    await Promise.all(
      [` ${email.toUpperCase()}\n`, email, `\t${email}`].map((typed) => invite(mariner, typed)),
    );
    await sweep();

    expect((await listOf(mariner)).contacts).toMatchObject([
      { email, status: 'pending', name: null, invitation: { state: 'sent' } },
    ]);
    expect(await mailTo(email)).toMatchObject([
      {
        subject: 'Passou a ser contacto de emergência de Test mariner',
        text: expect.stringContaining(mariner.email),
      },
    ]);
  });

  test('takes the same addresses as the form', async () => {
    const mariner = await createPerson();
    const good = ["o'hara+boat@example.org", 'first.last@mail.example.org'];
    const bad = [
      '',
      'boat',
      'a@example',
      'a b@example.org',
      'a..b@example.org',
      'a@example.org,b@example.org',
    ];
    for (const typed of [
      ...good,
      ...bad,
      'a@example.org\nBcc: b@example.org',
      `${'a'.repeat(250)}@example.org`,
    ]) {
      const refusal = await refusalOf(invite(mariner, typed));
      expect([refusal?.code, emailSchema.safeParse(typed).success], typed).toEqual(
        good.includes(typed) ? [undefined, true] : ['invalid_email', false],
      );
    }
    expect(await refusalOf(invite(mariner, mariner.email.toUpperCase()))).toMatchObject({
      code: 'own_email',
    });
  });

  test('becomes active once its code is entered, and not when one is asked for', async () => {
    const mariner = await createPerson();
    const email = uniqueEmail();
    await invite(mariner, email);
    const sos = await raise(mariner);

    const client = anonymousClient();
    const token = await signInCode(email, () => client.auth.signInWithOtp({ email }));
    const second = await createPerson();
    await invite(second, email);
    for (const inviter of [mariner, second])
      expect((await listOf(inviter)).contacts).toMatchObject([{ status: 'pending', user_id: null }]);

    await client.auth.verifyOtp({ email, token, type: 'email' });
    await rpc({ client }, 'load_profile');
    expect((await listOf(mariner)).contacts).toMatchObject([{ status: 'active' }]);
    expect((await listOf({ client })).mariners).toMatchObject([
      { user_id: mariner.id },
      { user_id: second.id },
    ]);
    expect(await inboxOf({ client })).toMatchObject([{ id: sos.id }]);
  });

  test('stays pending for a signed-in account whose address is not confirmed', async () => {
    const [mariner, other] = await Promise.all([createPerson(), createPerson()]);
    await sql(`update auth.users set email_confirmed_at = null where id = $1`, [other.id]);
    await invite(mariner, other.email);
    await rpc(other, 'load_profile');
    expect((await listOf(mariner)).contacts).toMatchObject([{ status: 'pending' }]);
  });

  test('to someone who uses the app is active at once, and tells them of an SOS that is open', async () => {
    const [mariner, other] = await Promise.all([createPerson(), createPerson({ language: 'es' })]);
    await rpc(other, 'load_profile');
    await raise(mariner);
    expect((await invite(mariner, other.email)).contacts).toMatchObject([{ status: 'active' }]);

    await sweep();
    expect((await mailTo(other.email)).map(({ subject }) => subject).sort()).toEqual([
      'SOS de Test mariner',
      'Test mariner te ha añadido como contacto de emergencia',
    ]);
  });
});

test.each(['mariner', 'contact'])(
  'a link that the %s ends gives nothing more, not even what waited',
  async (side) => {
    const people = await family();
    const { mariner, contact } = people;
    const heal = await breakSender('mail', { mode: 'down', only: contact.email });
    const sos = await raise(mariner);
    const [{ link_id }] = (await listOf(contact)).mariners;

    await rpc(people[side], 'end_contact_link', { link_id });
    expect(await inboxOf(contact)).toEqual([]);
    expect((await listOf(contact)).mariners).toEqual([]);

    await heal();
    await sweepAfter(sos, '2 minutes');
    expect(await mailTo(contact.email)).toEqual([]);
    expect(await pushesTo(contact.phone)).toHaveLength(1);
    expect((await statusOf(mariner, sos)).contacts).toMatchObject([{ email: people.pending }]);
  },
);
