import {
  button,
  createPerson,
  expect,
  linkContact,
  registerPhone,
  test,
  text,
  waitForMail,
  waitForPush,
} from '../../e2e/support';
import { incidentPath } from '../../e2e/support/desk';
import { alertsOf, heading, sendSosNow } from '../../e2e/support/sos';

test('an SOS pressed with no signal reaches the contact and the console, and is acknowledged', async ({
  openApp,
  openConsole,
  t,
}) => {
  const [{ page, context, account }, contact] = await Promise.all([openApp(), createPerson()]);
  await linkContact(account, contact);
  const phone = await registerPhone(contact);
  await expect(button(page, 'SOS')).toBeVisible();

  await context.setOffline(true);
  await sendSosNow(page, t);
  await expect(heading(page, 'SOS not sent yet')).toBeVisible();
  await context.setOffline(false);
  await expect(heading(page, 'SOS sent')).toBeVisible();

  const [alert] = await alertsOf(account);
  await waitForPush(phone, ({ data }) => data.body.alert?.id === alert.id);
  await waitForMail(contact.email, ({ text: body }) => body.includes('42° 12.00′ N'));
  const desk = await openConsole({ path: incidentPath(alert) });
  await button(desk.page, 'Acknowledge').click();
  await expect(heading(page, 'Rescue team has it')).toBeVisible();
});

test('with no billing adapter, Plans shows the plan and sells nothing', async ({ openApp }) => {
  const { page } = await openApp({ path: '/plans' });

  await expect(text(page, '14 days left')).toBeVisible();
  await expect(text(page, 'Purchases are unavailable')).toBeVisible();
  await expect(page.getByRole('button', { name: /a month|a year|Restore/ })).toHaveCount(0);
});
