import { beforeEach, describe, expect, test } from 'vitest';

import { createOperator, mailTo, pushesTo, rpc, sql, sweep, uniqueEmail } from '../../dev/stack';
import { clearTheSea, family, fixAt, onIncident, raise, SPOT, vesselAt } from '../support/alerts';

beforeEach(clearTheSea);

test("users' text stays text in every mail and its headers", async () => {
  const typed = '<img src=x>"&\r\nBcc: other@example.org\r\n.\r\nñ';
  const [{ mariner, contact }, operator] = await Promise.all([
    family({ display_name: typed, vessel_name: typed }),
    createOperator({ display_name: typed }),
  ]);
  const invited = uniqueEmail();
  await raise(mariner, { kind: 'report', target_type: 'person', note: typed });
  await onIncident(operator, 'close_incident', await raise(mariner), { reason: 'other', note: typed });
  await rpc(mariner, 'invite_contact', { email: invited });
  await sweep();

  const mails = (await Promise.all([contact.email, operator.email, invited].map((to) => mailTo(to)))).flat();
  expect(mails).toHaveLength(6);
  for (const { html, text, headers, to, recipient } of mails) {
    expect(html).not.toContain('<img');
    expect(text).toContain('<img src=x>"& Bcc: other@example.org . ñ');
    expect([headers.has('bcc'), to.text]).toEqual([false, recipient]);
  }
  expect(mails[0].subject).toContain('SOS from <img src=x>"& Bcc: other@example.org . ñ');
  expect(mails[1].text).toContain('> <img src=x>"&\n> Bcc: other@example.org\n> .\n> ñ');
  expect(await mailTo('other@example.org')).toEqual([]);
});

test('a name that looks like an encoded header is not decoded', async () => {
  const display_name = '=?utf-8?Q?TEST?=';
  const { mariner, pending } = await family({ display_name });
  await raise(mariner);
  expect(await mailTo(pending)).toMatchObject([{ subject: 'SOS from = ?utf-8?Q?TEST?= (Test vessel)' }]);
});

test("the longest push fits the platforms' 4 kB", async () => {
  const longest = '🛟'.repeat(60);
  const [{ mariner, contact }, operator] = await Promise.all([
    family({ display_name: longest, vessel_name: longest }, { language: 'pt' }),
    createOperator({ display_name: longest }),
  ]);
  const sos = await raise(mariner);
  await onIncident(operator, 'close_incident', sos, { reason: 'handed_over', note: '🛟'.repeat(280) });
  await sweep();
  expect(Buffer.byteLength(JSON.stringify((await pushesTo(contact.phone))[1]))).toBeLessThan(4096);
});

test("times are in the reader's zone, the mariner's for someone with no account, and UTC for an unknown one", async () => {
  const [{ mariner, contact, pending }, vessel] = await Promise.all([
    family({ time_zone: 'America/Lima' }, { time_zone: 'Asia/Kolkata' }),
    vesselAt(SPOT),
  ]);
  await sql(`update profiles set time_zone = 'America/Not_Yet' where id = $1`, [vessel.id]);
  await raise(mariner, { raised_at: '2026-07-01T12:00:00Z' });

  expect((await mailTo(contact.email))[0].text).toMatch(/Raised: 1 July.* 17:30 \(12:00 UTC\)/);
  expect((await mailTo(pending))[0].text).toMatch(/Raised: 1 July.* 07:00 \(12:00 UTC\)/);
  expect((await pushesTo(vessel.phone))[0].message).toMatch(/1 July.* 12:00/);
});

describe("a contact's mail says whom to call", () => {
  test('with the line from abroad beside a national number', async () => {
    const { mariner, pending } = await family();
    await raise(mariner);
    const [{ text, html }] = await mailTo(pending);
    expect(text).toMatch(
      /Call maritime emergency: 900 202 202\n.*MRCC Madrid.* within Spain\. From elsewhere: \+34 /,
    );
    expect(html).toContain('href="tel:900202202"');
  });

  test.each([
    ['outside every region', fixAt({ lat: -40, lon: 100 }), 'Call the rescue centre: +'],
    ['with no position', null, 'Call the general emergency number: 112'],
  ])('%s', async (_where, fix, advice) => {
    const { mariner, pending } = await family();
    await raise(mariner, { fix });
    expect((await mailTo(pending))[0].text).toContain(advice);
  });
});
