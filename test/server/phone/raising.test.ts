import { expect, test } from 'vitest';

import { waitForPush } from '../../../dev/stack';
import { family, SPOT } from '../../support/alerts';
import { MINUTE, phoneOf, recordsOf, SECOND } from '../../support/phone';

test('an SOS pressed with no signal reaches the family when coverage returns', async () => {
  const { mariner, contact } = await family();
  const phone = await phoneOf(mariner, { airplaneMode: true, position: SPOT });

  phone.app.sos.press();
  await phone.advance(20 * SECOND - 1);
  expect(phone.phase()).toBe('countdown');
  await phone.advance(5 * MINUTE);
  expect(phone.phase()).toBe('queued');
  expect(await recordsOf(mariner)).toEqual([]);

  phone.setAirplaneMode(false);
  await phone.advance(0);
  expect(phone.phase()).toBe('sent');
  expect(await recordsOf(mariner)).toMatchObject([{ state: 'sent', ...SPOT, battery_pct: 64 }]);
  expect((await waitForPush(contact.phone)).message).toContain('42° 10.84′ N 009° 02.31′ W');
});
