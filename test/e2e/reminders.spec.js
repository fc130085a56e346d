import { expect, test } from '../support/playwright.js';
import { createReminderGym } from '../support/reminderFixtures.js';

// The tests start on 1 March 2027, when a month from this date has three days left.
const EXPIRING_START_DATE = '2027-02-05';

test('check 9: an outreach to 3 expiring customers skips the one without consent', async ({
  server,
  openApp,
}) => {
  const gym = await createReminderGym(server);
  await gym.addMember({ name: 'Ana', startDate: EXPIRING_START_DATE });
  await gym.addMember({ name: 'Ben', startDate: EXPIRING_START_DATE });
  await gym.addMember({ name: 'Cleo', startDate: EXPIRING_START_DATE, marketingConsent: false });
  await gym.addMember({ name: 'Not expiring' });
  const page = await openApp(gym.owner, '/reminders');

  await page.getByRole('button', { name: 'New outreach' }).click();
  await expect(page.getByText('1 will be skipped')).toBeVisible();
  const messageField = page.getByRole('textbox', { name: 'Message' });
  await messageField.fill('Hi {firstName}');
  await page.getByRole('button', { name: 'Send to 2 people' }).click();
  await expect(page.getByText("{firstName} can't be filled in")).toBeVisible();

  await messageField.fill('Hi');
  await page.getByRole('button', { name: "Insert the customer's name" }).click();
  await page.keyboard.type(', renew by');
  await page.getByRole('button', { name: 'Insert the end date' }).click();
  await expect(page.getByText(/^Hi (Ana|Ben), renew by 4 March 2027$/)).toBeVisible();
  await page.getByRole('button', { name: 'Send to 2 people' }).click();
  await page.getByRole('button', { name: 'Send now' }).click();

  await expect(page.getByRole('button', { name: '2 sent' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Cleo.*Skipped.*No marketing consent/ })).toBeVisible();
  expect(await server.list('outreaches')).toMatchObject([
    { status: 'sent', recipientCount: 3, sentCount: 2 },
  ]);
  const emails = server.outbox.list('email');
  expect(emails.map(({ to, text }) => [to, text.split('\n')[0]]).sort()).toEqual([
    ['ana@example.com', 'Hi Ana, renew by 4 March 2027'],
    ['ben@example.com', 'Hi Ben, renew by 4 March 2027'],
  ]);
});

test('a member unsubscribes by the email link and consents again in the app', async ({ server, openApp }) => {
  const member = await server.createUser();
  const gym = await createReminderGym(server);
  const { customerId } = await gym.addMember({ userId: member.uid });
  await gym.createOutreach();
  const consentPath = `/gyms/${gym.gymId}/consent`;
  const page = await openApp(member, consentPath);
  const consentSwitch = page.getByRole('switch', { name: 'News and offers' });
  await expect(consentSwitch).toBeChecked();

  await page.goto(/Unsubscribe: (\S+)/.exec(server.outbox.list('email')[0].text)[1]);
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(page.getByRole('heading', { name: "You're unsubscribed" })).toBeVisible();

  await page.goto(consentPath);
  await expect(consentSwitch).not.toBeChecked();
  await consentSwitch.click();
  await expect(page.getByText('News and offers are on')).toBeVisible();
  expect(await server.read('customers', customerId)).toMatchObject({
    marketingConsent: true,
    optedOutAt: null,
  });
});

test("a suggested rule is edited, sends on its day and appears in the customer's history", async ({
  server,
  openApp,
  setClock,
}) => {
  const gym = await createReminderGym(server);
  await gym.addMember({ name: 'Ana', startDate: EXPIRING_START_DATE });
  const page = await openApp(gym.owner, '/reminders');

  await page.getByRole('button', { name: 'Turn on the suggested reminders for Monthly' }).click();
  await page.getByRole('button', { name: /7 days before the end/ }).click();
  await page.getByLabel('Days (0 to 60)').fill('2');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('switch', { name: '2 days before the end' })).toBeChecked();

  await setClock('2027-03-02T09:00:00-06:00');
  await server.runJob('queueReminders');
  await server.runJob('sendDeliveries');
  await page.getByRole('button', { name: '1 sent' }).click();
  await page.getByRole('button', { name: /Ana.*Sent/ }).click();
  await expect(page.getByText('Hi Ana, your Monthly membership ends on 4 March 2027.')).toBeVisible();
  await page.getByRole('button', { name: 'Open customer' }).click();
  await expect(page.getByText('Reminder sent')).toBeVisible();
});

test("an outreach is scheduled in the gym's time zone and then cancelled", async ({ server, openApp }) => {
  const gym = await createReminderGym(server);
  await gym.addMember();
  const page = await openApp(gym.owner, '/outreach/new?audienceType=active', { timezoneId: 'Asia/Tokyo' });

  await page.getByRole('radio', { name: 'Later' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2027-03-15');
  await page.getByRole('button', { name: 'Schedule' }).click();
  await page.getByRole('button', { name: 'Cancel outreach' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel outreach' }).click();

  await expect(page.getByText('This outreach was cancelled')).toBeVisible();
  expect(await server.list('outreaches')).toMatchObject([
    { scheduledAt: Date.parse('2027-03-15T10:00:00-05:00') },
  ]);
});
