import {
  clearTheSea,
  family,
  fixAt,
  minutesAgo,
  northOf,
  raise,
  sendAlert,
  SPOT,
  statusOf,
  vesselAt,
} from '../test/support/alerts';
import { storm } from '../test/support/storm';
import { ALONE, button, createOperator, createPerson, expect, test } from './support';
import { expectSiren, incidentPath, longHidden, pollNow, withSpeaker } from './support/desk';

const MESSAGE = 'Message to the mariner (optional)';
const SEARCH = 'Find by name, vessel or phone';

const queueOf = (page, name = 'Open incidents') => page.getByRole('region', { name });

/** The cards from the top down, which in a recycled list is not their order in the page. */
function cardsShown(page) {
  return queueOf(page)
    .getByRole('button', { name: /SOS|Report|safe/ })
    .evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((card) => card.innerText.split('\n')[1]),
    );
}

test('an SOS sounds in a hidden tab until it is acknowledged', { tag: ALONE }, async ({ openConsole }) => {
  await clearTheSea();
  const { page } = await openConsole({ prepare: (tab) => Promise.all([withSpeaker(tab), longHidden(tab)]) });
  await expect(page.getByText('No open incidents')).toBeVisible();
  await expectSiren(page, false);

  const { mariner, contact, pending } = await family();
  const skipper = await vesselAt(northOf(SPOT, 5));
  const sos = await raise(mariner, { aboard: 2, raised_at: minutesAgo(21), fix: fixAt(SPOT, 3) });
  await expectSiren(page, true);
  await expect(page).toHaveTitle(/^1 WAITING/);
  // As a keyboard's pause key does.
  await page.evaluate('speaker.pause()');
  await expectSiren(page, true);

  const panel = page.getByRole('region', { name: 'Test vessel' });
  await expect(panel).toContainText('Last position · 3 min ago · ±6 m');
  await expect(panel).toContainText('42° 10.84′ N 009° 02.31′ W');
  await expect(panel).toContainText('Battery 64% · 2 aboard');
  await expect(panel).toContainText('+34 600 000 001');
  await expect(panel).toContainText('MRCC Madrid');
  const { raised_at, received_at } = await statusOf(mariner, sos);
  for (const [label, at] of [
    ['Raised', raised_at],
    ['Received', received_at],
  ]) {
    const clock = (timeZone) => new Date(at).toLocaleTimeString('en-GB', { timeZone });
    await expect(panel).toContainText(
      new RegExp(`${label}${clock('UTC')} UTC · [^·]*${clock('Europe/Madrid').slice(0, 5)} local`),
    );
  }
  await expect(panel.getByRole('group', { name: 'Test contact' })).toContainText(
    `Push and email sent${contact.email}`,
  );
  await expect(panel.getByRole('group', { name: pending })).toContainText('Email sentNo account');
  await expect(panel.getByRole('group', { name: 'Nearby skipper' })).toContainText(
    '5.0 NM, 000° from the scene',
  );
  await expect(page.getByTestId(`chart-marker-${sos.id}`)).toBeInViewport();
  await expect(page.getByTestId(`chart-marker-${skipper.id}`)).toBeInViewport();

  await page.getByLabel(MESSAGE).fill('Lifeboat on its way');
  await button(page, 'Acknowledge').click();
  await expect(panel).toContainText('You acknowledged this');
  await expect(panel).not.toContainText('Your message was not sent');
  await expectSiren(page, false);
  expect((await statusOf(mariner, sos)).acknowledgement.message).toBe('Lifeboat on its way');
});

test('an incident is closed only with a reason, and can be reopened', async ({ openConsole }) => {
  const mariner = await createPerson({ vessel_name: `Vessel ${Date.now()}` });
  const sos = await raise(mariner, { fix: null });
  const { page } = await openConsole({ path: incidentPath(sos) });
  const dialog = page.getByRole('dialog');

  await button(page, 'Close incident…').click();
  await button(dialog, 'Close incident').click();
  await expect(dialog).toContainText('Choose a reason.');
  await dialog.getByRole('radio', { name: 'Other' }).click();
  await button(dialog, 'Close incident').click();
  await expect(dialog).toContainText('Say what the reason is.');
  await dialog.getByLabel('Note').fill('Towed in by a friend');
  await button(dialog, 'Cancel').click();
  await button(page, 'Close incident…').click();
  await button(dialog, 'Close incident').click();
  await expect(dialog).toBeHidden();
  const closed = await statusOf(mariner, sos);
  expect(closed.ending).toMatchObject({ reason: 'other', note: 'Towed in by a friend' });

  await page.goto('/console');
  await button(page, 'Closed incidents').click();
  await page.getByLabel(SEARCH).fill('no such vessel');
  await expect(page.getByText('No match')).toBeVisible();
  await page.getByLabel(SEARCH).fill(closed.vessel_name.toUpperCase());
  await queueOf(page, 'Closed incidents').getByText(closed.vessel_name).click();
  await button(page, 'Reopen…').click();
  await button(dialog, 'Reopen incident').click();
  await expect(button(page, 'Acknowledge')).toBeVisible();
  expect((await statusOf(mariner, sos)).state).toBe('sent');
  await expect(page).toHaveURL(incidentPath(sos));
});

test('of two operators who acknowledge at once, one owns it and the other is told who', async ({
  openConsole,
}) => {
  const mariner = await createPerson();
  const sos = await raise(mariner, { fix: null });
  const names = ['Day watch', 'Night watch'];
  const held = [];
  const desks = await Promise.all(
    names.map(async (name) => {
      const { page } = await openConsole({ path: incidentPath(sos), profile: { display_name: name } });
      await page.route(/acknowledge_incident/, (route) => void held.push(route));
      await page.getByLabel(MESSAGE).fill(`From ${name}`);
      return page;
    }),
  );
  await Promise.all(desks.map((page) => button(page, 'Acknowledge').click()));
  await expect.poll(() => held.length).toBe(2);
  await Promise.all(held.map((route) => route.continue()));
  await expect(button(desks[0], 'Acknowledge')).toBeHidden();

  const { operator_name: owner, message } = (await statusOf(mariner, sos)).acknowledgement;
  const won = names.indexOf(owner);
  expect(message).toBe(`From ${owner}`);
  await expect(desks[won].getByText('You acknowledged this')).toBeVisible();
  await expect(desks[1 - won].getByText(`${owner} acknowledged first`)).toBeVisible();
  await expect(desks[1 - won].getByText(`Your message was not sent: “From ${names[1 - won]}”`)).toBeVisible();
});

test(
  'a poll reorders the queue, and moves neither the incident in hand nor its text',
  { tag: ALONE },
  async ({ openConsole }) => {
    await clearTheSea();
    const [safe, reporter, late] = await Promise.all(
      ['Safe', 'Witness', 'Late'].map((vessel_name) => createPerson({ vessel_name })),
    );
    const cancelled = await raise(safe);
    await sendAlert(safe, { ...cancelled, state: 'cancelled' });
    await raise(reporter, { kind: 'report', target_type: 'person', note: '<b>Red</b> jacket' });
    const { page } = await openConsole();
    await expect(page.getByText('<b>Red</b> jacket')).toBeVisible();
    const toReporter = page.getByLabel('Message to the reporter (optional)');
    await toReporter.fill('Keep them in sight');

    await raise(late);
    await pollNow(page);
    await expect.poll(() => cardsShown(page)).toEqual(['Late', 'Person in the water', 'Safe']);
    await expect(queueOf(page)).toContainText('Reported by Witness');
    await expect(toReporter).toBeFocused();

    await button(page, 'Waiting: Late').click();
    await expect(page.getByLabel(MESSAGE)).toHaveValue('');
    await button(page, 'Waiting: Person in the water').click();
    await expect(toReporter).toHaveValue('Keep them in sight');

    await queueOf(page).getByText('Says “I’m safe”').click();
    await button(page, 'Confirm and close').click();
    await expect.poll(() => cardsShown(page)).toEqual(['Late', 'Person in the water']);
  },
);

test(
  'among 200 open incidents one is found by its phone, and no search hides a new SOS',
  { tag: ALONE },
  async ({ openConsole }) => {
    await clearTheSea();
    await storm(200, await createOperator({ display_name: 'Night watch' }));
    const { page } = await openConsole();
    await page.getByLabel(SEARCH).fill('600 00 01 23');
    await expect(queueOf(page)).toContainText(/Showing 1 of 200.*Vessel 123.*Handled by Night watch/);

    await raise(await createPerson({ vessel_name: 'Newest' }));
    await pollNow(page);
    await button(page, 'Waiting: Newest').click();
    await expect(page.getByText('Open incidents · 201')).toBeVisible();
    await expect(queueOf(page).getByText('Vessel 199')).toBeInViewport();
    const cards = await cardsShown(page);
    expect(cards[0]).toBe('Newest');
    expect(cards.length).toBeLessThan(40);

    const markers = page.getByTestId(/^chart-marker-/);
    expect(await markers.count()).toBeLessThan(40);
    await button(page, 'Show all incidents').click();
    await expect.poll(() => markers.count()).toBeGreaterThan(100);
    await clearTheSea();
  },
);

test('the waiting button scrolls a long queue back to the top', { tag: ALONE }, async ({ openConsole }) => {
  await clearTheSea();
  await storm(30);
  const { page } = await openConsole();
  const firstCard = queueOf(page).getByText('Vessel 29');
  await firstCard.hover();
  await page.mouse.wheel(0, 2000);
  await expect(firstCard).not.toBeInViewport();

  await page.getByRole('button', { name: /^Waiting: / }).click();
  await expect(firstCard).toBeInViewport();
  await clearTheSea();
});

test(
  'an incident lists its six nearest vessels, and the rest on request',
  { tag: ALONE },
  async ({ openConsole }) => {
    await clearTheSea();
    for (const distanceNm of [8, 3, 1, 7, 5, 2, 6, 4]) await vesselAt(northOf(SPOT, distanceNm));
    const sos = await raise(await createPerson(), { fix: fixAt(SPOT) });
    const { page } = await openConsole({ path: incidentPath(sos) });
    const rows = page.getByRole('group', { name: 'Nearby skipper' });
    await expect(rows).toHaveText([/1\.0 NM/, /2\.0 NM/, /3\.0 NM/, /4\.0 NM/, /5\.0 NM/, /6\.0 NM/]);

    await button(page, 'Show 2 more').click();
    await expect(rows).toHaveCount(8);
  },
);

test('the chart shows 10 NM around an incident, however near its vessels are', async ({ openConsole }) => {
  const position = { lat: 30, lon: -30 };
  await vesselAt(northOf(position, 1));
  const neighbour = await raise(await createPerson(), { fix: fixAt(northOf(position, -9.5)) });
  const sos = await raise(await createPerson(), { fix: fixAt(position) });
  const { page } = await openConsole({ path: incidentPath(sos) });
  await expect(page.getByText('Timeline')).toBeVisible();
  await expect(page.getByTestId(`chart-marker-${neighbour.id}`)).toBeInViewport();
});
