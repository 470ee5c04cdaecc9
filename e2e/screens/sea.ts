import { publishDemoSea } from '../../dev/sea/demo';
import { button, capture, createPersonOn, serviceClient, test, text } from '../support';
import { closeSheet, expectDrawn, showLayer, tapTheSea } from '../support/sea';

test.beforeAll(() => publishDemoSea(serviceClient()));

test('layers and point data', async ({ openApp, t }) => {
  const { page, context } = await openApp();
  await showLayer(page, t, 'wind');
  await expectDrawn(page, 'wind');
  await capture(page, 'wind');

  await button(page, t('sea.title')).click();
  await page.getByRole('checkbox').click();
  await capture(page, 'layers');
  await closeSheet(page, t);
  await showLayer(page, t, 'none');
  await expectDrawn(page, 'depth');
  await capture(page, 'depth');

  await showLayer(page, t, 'temperature');
  await expectDrawn(page, 'temperature');
  await tapTheSea(page);
  await page.getByRole('table').first().waitFor();
  await capture(page, 'point');
  await closeSheet(page, t);

  await context.setOffline(true);
  await text(page, t('sea.dataFrom', { time: '' })).waitFor();
  await capture(page, 'offline');
  await tapTheSea(page);
  await page.getByRole('table').first().waitFor();
  await capture(page, 'point-offline');
  await closeSheet(page, t);
  await showLayer(page, t, 'tide');
  await text(page, t('sea.notSaved')).waitFor();
  await capture(page, 'not-saved');

  await button(page, t('settings.title')).click();
  await button(page, t('sea.saved.clear')).click();
  await capture(page, 'clear');
});

test('the Free plan, where there is no data', async ({ openApp, t, language }) => {
  const { page, context } = await openApp({
    as: await createPersonOn('free', { language }),
    position: { lat: -33, lon: -71.7 },
  });
  await showLayer(page, t, 'wave_height');
  await text(page, t('sea.coverage.none')).waitFor();
  await capture(page, 'no-data');
  for (const [name, opener] of [
    ['layers-locked', 'sea.title'],
    ['more-days', 'sea.moreDays'],
  ]) {
    await button(page, t(opener)).click();
    await capture(page, name);
    await closeSheet(page, t);
  }

  await context.setOffline(true);
  await tapTheSea(page);
  await text(page, t('errors.no_answer')).waitFor();
  await capture(page, 'point-failed');
  await context.setOffline(false);
  await text(page, t('sea.point.noData')).waitFor();
  await capture(page, 'point-no-data');
});
