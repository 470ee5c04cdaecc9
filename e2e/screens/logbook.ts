import { addPastTrips, addTrack, addWaypoints, everyDay } from '../../dev/stack/logbook';
import {
  button,
  capture,
  createOperator,
  createPerson,
  createPersonOn,
  field,
  row,
  rpc,
  sql,
  test,
  text,
} from '../support';
import { openSection, saveWaypointAs, tab } from '../support/logbook';
import { showLayer, tapTheSea } from '../support/sea';

const LONG_NAME = 'Baixo das Negras, ao oeste de Monteagudo';
const ON_THE_CHART = { mayTruncate: /^(Baixo|Mark)/ };

test('trips and alerts', async ({ openApp, t, language }) => {
  const account = await createPerson({ language });
  for (const id of await addPastTrips(account, everyDay(3))) await addTrack(id, 200);
  const { page, context } = await openApp({ as: account });
  const back = () => button(page, t('common.back')).click();
  await openSection(page, t, 'trips');
  await row(page, '6 h').first().waitFor();
  await capture(page, 'trips');
  await row(page, '6 h').first().click();
  await capture(page, 'trip');
  await back();

  await button(page, t('sos.button')).click();
  await button(page, t('sos.countdown.sendNow')).click();
  await text(page, t('sos.title.sent')).first().waitFor();
  const [alert] = await sql('select id as alert_id from alerts where user_id = $1', [account.id]);
  const operator = await createOperator();
  await rpc(operator, 'acknowledge_incident', { ...alert, message: 'Lifeboat leaving Baiona.' });
  await rpc(operator, 'close_incident', { ...alert, reason: 'rescued' });
  await button(page, t('common.done')).click();
  await openSection(page, t, 'alerts');
  await capture(page, 'alerts');
  await row(page, t('logbook.alert.phase.closed')).click();
  await capture(page, 'alert');
  await back();

  await context.setOffline(true);
  await openSection(page, t, 'trips');
  await row(page, '6 h').last().click();
  await text(page, t('logbook.trip.trackNotHere')).waitFor();
  await capture(page, 'trip-offline');
});

test('waypoints', async ({ openApp, t, language }) => {
  const account = await createPerson({ language });
  await addWaypoints(account, 10);
  const { page, context } = await openApp({ as: account });
  await button(page, 'Mark 1').waitFor();
  await context.setOffline(true);
  await openSection(page, t, 'waypoints');
  await button(page, t('waypoints.add')).click();
  await field(page, t('coordinates.label')).fill('42 14 N 8 58 W');
  await saveWaypointAs(page, t, '');
  await capture(page, 'new');
  await saveWaypointAs(page, t, LONG_NAME);
  await row(page, LONG_NAME).waitFor();
  await capture(page, 'waypoints');
  await row(page, LONG_NAME).click();
  await capture(page, 'waypoint');
  await row(page, t('waypoints.remove.action')).click();
  await capture(page, 'delete');
  await button(page, t('common.cancel')).click();
  await button(page, t('waypoints.navigate')).click();
  await capture(page, 'navigate', ON_THE_CHART);
  await showLayer(page, t, 'wind');
  await capture(page, 'navigate-layer', ON_THE_CHART);

  await addWaypoints(account, 40);
  await context.setOffline(false);
  await tab(page, t, 'logbook').click();
  await text(page, t('waypoints.refused')).waitFor();
  await capture(page, 'full');
  await row(page, LONG_NAME).click();
  await capture(page, 'refused');
});

test('an empty logbook on Free', async ({ openApp, t, language }) => {
  const { page } = await openApp({ as: await createPersonOn('free', { language }) });
  for (const section of ['trips', 'alerts', 'waypoints']) {
    await openSection(page, t, section);
    await capture(page, `free-${section}`);
  }
  await tab(page, t, 'map').click();
  await tapTheSea(page);
  await capture(page, 'free-point');
});
