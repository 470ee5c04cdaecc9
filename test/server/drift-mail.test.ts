import { decode } from 'fast-png';
import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';

import { SHARE_LIMITS } from '@domain/drift-share';
import { formatPosition } from '@domain/notation';

import { createOperator, mailTo, pushesTo } from '../../dev/stack';
import { personWithPhone } from '../support/alerts';
import { readKmz } from '../support/kmz';
import { SAMPLE_START_AT, sampleDrift, strandedDrift } from '../support/sample-drift';
import { shareDrift, storeDrift } from '../support/shares';

const MARKUP = '<img src=x onerror="alert(1)"> ]]></description> & \'quoted\'';

let operator;
beforeAll(async () => {
  operator = await createOperator({ display_name: 'Watch <b>officer</b>' });
});

async function received(drift, message, profile) {
  const reader = await personWithPhone(profile);
  await shareDrift(operator, drift, [reader], message);
  const [[mail], [push]] = await Promise.all([mailTo(reader.email), pushesTo(reader.phone)]);
  const file = (ending) => mail.attachments.find(({ filename }) => filename.endsWith(ending));
  return { mail, push, picture: file('.png'), kmz: file('.kmz') };
}

test('the mail is enough to start searching from, in text and in HTML', async () => {
  const imported_at = new Date(Date.now() - 5 * 3_600_000).toISOString();
  const drift = await storeDrift(operator, {
    start_at: SAMPLE_START_AT,
    data: [{ field: 'wind', name: 'Agency wind', imported_at, demo: false }],
  });
  const { mail, picture, kmz } = await received(drift, 'Orange jacket');

  for (const form of [mail.text, mail.html.replaceAll('<br>', ' ')]) {
    for (const part of [
      'Orange jacket',
      'Person in water',
      'Ends at sea',
      'Thu 7 Jan 05:42 (Thu 04:42 UTC)',
      '900 202 202',
      'Thu 05:42',
      'Thu 04:42 UTC',
      'Fri 02:42',
      'Fri 01:42 UTC',
      ...[0, 3, 6, 9, 12, 15, 18, 21, 24].map((hour) => formatPosition(drift.path[hour])),
      'Agency wind',
      '5 hours ago',
      'The person may be outside the shaded area',
      'does not replace VHF radio',
      `/drift/${drift.id}`,
    ]) {
      expect(form).toContain(part);
    }
    expect(form).not.toMatch(/DEMO|misses the coast/);
  }
  expect(mail.html).toContain(`src="cid:${picture.cid}"`);
  expect(decode(picture.content, { checkCrc: true })).toMatchObject({ width: 1080, height: 1365 });
  expect(kmz.contentType).toBe('application/vnd.google-earth.kmz');
  expect(readKmz(kmz.content).lines.map(({ geometry }) => geometry.coordinates.length)).toEqual([25]);
});

test('each reader of one drift gets their own language and clock', async () => {
  const drift = await storeDrift(operator, { start_at: SAMPLE_START_AT }, strandedDrift);
  const caracas = await received(drift, '', { language: 'es', time_zone: 'America/Caracas' });
  const madrid = await received(drift, '', { language: 'es' });

  expect(caracas.mail.subject).toBe('Deriva del equipo de rescate: Persona en el agua · 24 h');
  expect(caracas.mail.text).toContain(`Llega a la costa: ${formatPosition(drift.path.at(-1))}`);
  expect(caracas.mail.text).toContain('Hora local (UTC-4)');
  expect(caracas.mail.text).toContain('jue 11:12 (jue 15:12 UTC)');
  expect(madrid.mail.text).toContain('jue 16:12 (jue 15:12 UTC)');
  expect(caracas.picture.checksum).not.toBe(madrid.picture.checksum);
});

test('past a landfall, and across 180°, the text alone still says where to search', async () => {
  const start = { start_lat: -17, start_lon: -179.93, start_at: SAMPLE_START_AT };
  const { mail } = await received(await storeDrift(operator, start, strandedDrift));
  const [, afloat] = mail.text.split('If it misses the coast');

  expect(afloat.match(/^\w{3} \d\d:\d\d/gm)).toEqual([
    'Thu 17:42',
    'Thu 20:42',
    'Thu 23:42',
    'Fri 02:42',
    'Fri 05:42',
  ]);
  expect(afloat).toContain(`${formatPosition(sampleDrift(start).path[24])} | 5.6 NM`);
  expect(afloat).toMatch(
    /North: 16° 59.\d\d′ S\nSouth: 17° 14.52′ S\nWest: 179° 51.10′ E\nEast: 179° 55.\d\d′ W/,
  );
});

test('demo data is marked in the push, the subject, both bodies and the files', async () => {
  const { mail, push, picture, kmz } = await received(await storeDrift(operator, { demo: true }));
  const { name, lines, areas, marks } = readKmz(kmz.content);
  const placemarks = [...lines, ...areas, ...marks].map(({ properties }) => properties.Name);
  for (const title of [push.title, mail.subject, picture.filename, kmz.filename, name, ...placemarks]) {
    expect(title).toMatch(/^DEMO/);
  }
  for (const body of [mail.text, mail.html]) expect(body).toContain('Do not use it for a real search');
});

test('markup and line breaks stay text in the mail, its headers and its KML', async () => {
  const data = [{ field: 'wind', name: MARKUP, imported_at: new Date().toISOString(), demo: false }];
  const message = `${MARKUP}\r\nBcc: other@example.org\n.\n\u0007\uffff`;
  const { mail, kmz } = await received(await storeDrift(operator, { data }), message);

  expect(mail.text).toContain(`> ${MARKUP}\n> Bcc: other@example.org\n> .\n`);
  expect(mail.html).toContain('&#39;quoted&#39;<br>Bcc: other@example.org');
  expect(mail.html).toContain('Watch &lt;b&gt;officer&lt;/b&gt;');
  expect(mail.html.match(/<img/g)).toHaveLength(1);
  expect(JSON.stringify(mail.headerLines)).not.toMatch(/other@example|onerror/);
  expect(await mailTo('other@example.org')).toEqual([]);

  expect(readKmz(kmz.content).lines).toHaveLength(1);
  const kml = strFromU8(unzipSync(kmz.content)['doc.kml']);
  expect(kml.match(/&amp;lt;img src=x/g)).toHaveLength(2);
  expect(kml).not.toMatch(/<img|[^;]&lt;img|]]>/);
});

test('the longest drift with the longest message fits in 300 kB of mail and 4 kB of push', async () => {
  const message = '🛟'.repeat(SHARE_LIMITS.messageCharacters);
  const { mail, push } = await received(await storeDrift(operator, { hours: 72 }), message);
  expect(mail.text).toContain(message);
  expect(Buffer.byteLength(mail.source)).toBeLessThan(300_000);
  expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4096);
});
