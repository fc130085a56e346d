import { getButton, getField, getRow } from '../support/browser/locators.js';
import { expect, test } from '../support/playwright.js';

test('an owner adds, reorders, archives and restores plans', async ({ server, openApp }) => {
  const { owner } = await server.createGym();
  const page = await openApp(owner, '/plans');
  async function chooseAction(planName, action) {
    await getButton(page, `Options for ${planName}`).click();
    await getRow(page.getByRole('dialog'), action).click();
  }

  await chooseAction('Monthly', 'Archive');
  await expect(page.getByText('unpublish your gym first')).toBeVisible();

  await getButton(page, 'Add a plan: 10-visit pack').click();
  await expect(page.getByRole('switch', { name: 'Sell online' })).toBeDisabled();
  await getField(page, 'Price').fill('$1,200');
  await getButton(page, 'Save plan').click();
  await chooseAction('10-visit pack', 'Move up');
  await expect
    .poll(() => server.list('plans', { sortOrder: 0 }))
    .toMatchObject([{ priceMinor: 120_000, visitLimit: 10 }]);

  await chooseAction('Monthly', 'Archive');
  await getButton(page, 'Archived plans').click();
  await getButton(page, 'Restore Monthly').click();
  await expect(page.getByText('Monthly restored')).toBeVisible();
});

test('changing the currency asks for new prices', async ({ server, openApp }) => {
  const { owner, planId } = await server.createGym();
  const page = await openApp(owner, '/my-gym/currency');
  await getRow(page, 'Your prices are in').click();
  await page.getByLabel('Search', { exact: true }).fill('yen');
  await page.getByRole('radio', { name: 'JPY' }).click();
  await getField(page, 'Monthly').fill('7,000');
  await getButton(page, 'Change currency').click();

  await expect(page.getByText('Your prices are now in JPY')).toBeVisible();
  expect(await server.read('plans', planId)).toMatchObject({ currency: 'JPY', priceMinor: 7000 });
});
