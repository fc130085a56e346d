import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { getButton } from '../support/browser/locators.js';
import { expect, test } from '../support/playwright.js';

/** Creates a gym whose customer has a monthly membership for 1–31 March. */
async function createMarchCustomer(server, { gymOptions, name = 'Amara Okafor', ...saleFields } = {}) {
  const gym = await server.createGym({ hasPhoto: false, isPublished: false, ...gymOptions });
  const input = {
    customer: { name },
    planId: gym.planId,
    qrToken: randomUUID(),
    method: 'cash',
    ...saleFields,
  };
  const sale = await gym.call('sellMembership', input);
  return { gym, sale, path: `/customers/${sale.customerId}` };
}

async function openMenuItem(page, planName, itemName) {
  await getButton(page, `More actions for ${planName}`).click();
  await getButton(page, itemName).click();
}

test('an owner renews in 2 taps', async ({ server, openApp }) => {
  const { gym, path } = await createMarchCustomer(server);
  const page = await openApp(gym.owner, path);

  await getButton(page, 'Renew').click();
  await getButton(page, 'Record sale').click();

  await expect(page.getByRole('group', { name: 'Monthly' }).last()).toContainText('1 Apr – 30 Apr');
  await expect(page.getByText('Monthly renewed')).toBeVisible();
});

test('an owner freezes in 3 taps, and sees the new end date first', async ({ server, openApp }) => {
  const { gym, path } = await createMarchCustomer(server);
  const page = await openApp(gym.owner, path);

  await getButton(page, 'Freeze').click();
  await getButton(page, '2 weeks').click();
  await page.getByLabel('First frozen day').fill('2027-03-20');
  await expect(page.getByText('Ends 14 Apr instead of 31 Mar.')).toBeVisible();
  await getButton(page, 'Freeze membership').click();

  await expect(page.getByRole('group', { name: 'Monthly' })).toContainText('Frozen 20 Mar – 2 Apr');
});

test('a sheet keeps its input when a tablet rotates to the narrow layout', async ({ server, openApp }) => {
  const { gym } = await createMarchCustomer(server);
  const page = await openApp(gym.owner, '/customers', { viewport: { width: 1180, height: 744 } });
  await page.getByRole('button', { name: /^Amara Okafor/ }).click();
  await getButton(page, 'Freeze').click();
  await page.getByLabel('Reason').fill('Knee surgery');

  await page.setViewportSize({ width: 744, height: 1180 });
  await getButton(page, 'Freeze membership').click();
  // The record's pane closes once the sheet has closed.
  await expect(page.getByText('History', { exact: true })).toHaveCount(0);
  await page.getByRole('button', { name: /^Amara Okafor/ }).click();

  await expect(page.getByText('Knee surgery')).toBeVisible();
});

test('an owner sells at a discount, takes part now and the rest later', async ({ server, openApp }) => {
  const gymOptions = { gym: { timeZone: 'Australia/Sydney' } };
  const { gym, path } = await createMarchCustomer(server, { gymOptions });
  const page = await openApp(gym.owner, path, { timezoneId: 'America/Los_Angeles' });

  await getButton(page, 'Sell a plan').click();
  await page.getByRole('button', { name: /^Starts/ }).click();
  await page.getByLabel('Start date').fill('2027-06-01');
  await getButton(page, 'Add a discount').click();
  await page.getByRole('textbox', { name: 'Discount' }).fill('10%');
  await expect(page.getByRole('radio', { name: 'Percentage' })).toBeChecked();
  await expect(page.getByText('$44.10 in all, valid until 30 Jun')).toBeVisible();
  await page.getByLabel('Paid now').fill('20');
  await expect(page.getByText('$24.10 will be left to pay.')).toBeVisible();
  await getButton(page, 'Record sale').click();
  await expect(page.getByText('1 Jun – 30 Jun')).toBeVisible();

  await getButton(page, 'Take payment').click();
  await page.getByLabel('Paid now').fill('70');
  await expect(page.getByRole('alert')).toHaveText(/more than the \$24\.10 owed/);
  await page.getByLabel('Paid now').fill('24,10');
  await getButton(page, 'Record payment').click();
  await expect(page.getByText('$44.10 paid')).toBeVisible();
});

test('an owner changes a plan with credit, then voids the change', async ({ server, openApp }) => {
  const { gym, path } = await createMarchCustomer(server, { startDate: '2027-02-15' });
  await gym.createPlan({ name: 'Annual', durationUnit: 'year', priceMinor: 50000 });
  await gym.createPlan({ name: 'Off-peak', priceMinor: 2000 });
  const page = await openApp(gym.owner, path);

  await openMenuItem(page, 'Monthly', 'Change plan');
  await page.getByRole('radio', { name: /Off-peak/ }).click();
  await expect(getButton(page, 'Change at the end of the term')).toBeVisible();
  await page.getByRole('radio', { name: /Annual/ }).click();
  await expect(page.getByLabel('Paid now')).toHaveValue('475.50');
  await getButton(page, 'Change plan now').click();

  await openMenuItem(page, 'Annual', 'Void sale');
  await expect(page.getByText('The earlier plan (Monthly) continues until 14 Mar.')).toBeVisible();
  await getButton(page, 'Void sale').click();
  await expect(page.getByRole('group', { name: 'Monthly' })).toContainText('15 Feb – 14 Mar');
});

test('a sale whose reply is lost is recorded once when it is sent again', async ({ server, openApp }) => {
  const { gym, path } = await createMarchCustomer(server);
  const page = await openApp(gym.owner, path);
  async function dropReply(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route('**/sellMembership', dropReply, { times: 1 });

  await getButton(page, 'Renew').click();
  await getButton(page, 'Record sale').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await getButton(page, 'Record sale').click();

  await expect(page.getByText('Sale recorded')).toBeVisible();
  expect(await server.list('transactions')).toHaveLength(2);
});

test('an owner extends everyone after a closure', async ({ server, openApp }) => {
  const { gym, sale } = await createMarchCustomer(server);
  const page = await openApp(gym.owner, '/customers');

  await getButton(page, 'Customer tools').click();
  await getButton(page, 'Extend everyone after a closure').click();
  await page.getByLabel('First closed day').fill('2027-03-20');
  await page.getByLabel('Last closed day').fill('2027-03-22');
  await getButton(page, 'Extend everyone').click();
  await getButton(page, 'Extend').click();

  await expect(page.getByText('1 customer extended')).toBeVisible();
  expect(await server.read('memberships', sale.membershipId)).toMatchObject({ endDate: '2027-04-03' });
});

test('a refund is disabled offline and keeps its amount until the connection returns', async ({
  server,
  openApp,
}) => {
  const { gym, sale } = await createMarchCustomer(server);
  const page = await openApp(gym.owner, `/transactions/${sale.transactionId}`);
  const sheet = page.getByRole('dialog', { name: 'Refund payment' });
  await getButton(page, 'Refund').click();
  await sheet.getByLabel('Amount to refund').fill('20');
  await expect(sheet).toContainText('Your takings go down by $20.00.');

  // After a failed request, the Firestore SDK tests connectivity by loading this image.
  await page.route(/cleardot\.gif/, (route) => route.abort());
  await page.context().setOffline(true);
  await expect(sheet).toContainText("You're offline");
  await expect(getButton(sheet, 'Refund')).toBeDisabled();
  await page.context().setOffline(false);
  await getButton(sheet, 'Refund').click();

  await expect(page.getByText('Payment refunded')).toBeVisible();
  expect(await server.read('transactions', sale.transactionId)).toMatchObject({ refundedMinor: 2000 });
});

test('a receipt prints and downloads with the name as typed', async ({ server, openApp }) => {
  const name = 'Al <b>& Co</b>';
  const { gym, sale } = await createMarchCustomer(server, { name });
  const page = await openApp(gym.owner, `/receipts/${sale.transactionId}`);
  await expect(page.getByRole('heading', { name: 'Receipt 1' })).toBeVisible();

  await getButton(page, 'Print').click();
  await expect(page.frameLocator('#print-frame').locator('body')).toContainText(name);

  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  const download = await downloadPromise;
  expect(await readFile(await download.path(), 'utf8')).toContain('Al &lt;b&gt;&amp; Co&lt;/b&gt;');
});
