import { BUNDLED_CENTRES } from '@domain/centres/bundled';

import { ALONE, button, expect, serviceClient, sql, test, text } from './support';
import { loseSignal } from './support/sea';
import { sendSosNow } from './support/sos';

test.afterEach(() => sql('delete from rescue_centres'));

test(
  "the operator's corrected number reaches the phone in harbour, and is there for an SOS with no signal",
  { tag: ALONE },
  async ({ openApp, t }) => {
    const centres = BUNDLED_CENTRES.map((centre) => ({ ...centre, emergency_number: '900111222' }));
    await serviceClient().rpc('replace_rescue_centres', { centres }).throwOnError();
    const { page } = await openApp();
    await page.waitForFunction(() => localStorage.getItem('vigiamar.rescue-centres'));
    await button(page, t('sos.button')).waitFor();

    await loseSignal(page);
    await page.reload();
    await sendSosNow(page, t);
    await expect(text(page, '900 111 222')).toBeVisible();
  },
);
