import { createPaymentFixtures } from '../support/createPaymentFixtures.js';
import { expect, test } from '../support/playwright.js';
import { submitSignIn } from '../support/browser/submitSignIn.js';

async function payWithTestCard(page, cardLabel) {
  await page.getByRole('button', { name: /^Pay / }).click();
  await page.getByRole('radio', { name: cardLabel }).check();
  await page.getByRole('button', { name: /^Pay / }).click();
}

function getCheckoutPath({ gymId, planId }) {
  return `/checkout/${gymId}/${planId}`;
}

for (const [year, lastDay] of [
  [2027, 27],
  [2028, 28],
]) {
  test(`check 5: a month bought on 31 January ${year} ends on ${lastDay} February`, async ({
    server,
    openApp,
    setClock,
  }) => {
    await setClock(`${year}-01-31T18:00:00Z`);
    const gym = await createPaymentFixtures(server).createOnlineGym();
    const member = await server.createUser({ displayName: 'Camila Reyes' });
    const page = await openApp(null, `/gyms/${gym.gymId}`);
    await page.getByRole('button', { name: 'Buy Monthly' }).click();
    await submitSignIn(page, member);
    await expect(page.getByText(`${lastDay} Feb ${year}`)).toBeVisible();
    await payWithTestCard(page, 'Succeeds');

    await expect(page.getByRole('heading', { name: 'Your pass' })).toBeVisible();
    expect(await server.list('memberships')).toMatchObject([
      { status: 'active', endDate: `${year}-02-${lastDay}` },
    ]);
    const ownerPage = await openApp(gym.owner, '/transactions');
    await expect(ownerPage.getByRole('button', { name: /Camila Reyes/ })).toContainText('Succeeded');
  });
}

test('check 6: a declined card shows the error and gives no pass', async ({ server, openApp }) => {
  const gym = await createPaymentFixtures(server).createOnlineGym();
  const page = await openApp(await server.createUser(), getCheckoutPath(gym));
  await page.getByLabel('Start date').fill('2027-03-10');
  await payWithTestCard(page, 'Is declined');

  await expect(page.getByText('Your card was declined')).toBeVisible();
  await expect(page.getByLabel('Start date')).toHaveValue('2027-03-10');
  expect(await server.list('memberships')).toMatchObject([{ status: 'cancelled' }]);
  await page.goto('/memberships');
  await expect(page.getByText('No memberships yet')).toBeVisible();
});

test('a payment left open is offered again, and closing its sheet cancels it', async ({
  server,
  openApp,
}) => {
  const { createOnlineGym, startCheckout } = createPaymentFixtures(server);
  const gym = await createOnlineGym();
  const member = await server.createUser();
  await startCheckout(gym, member.uid);
  const page = await openApp(member, getCheckoutPath(gym));
  await page.getByRole('button', { name: 'Continue to payment' }).click();
  await page.getByRole('link', { name: 'Cancel' }).click();
  await expect(page.getByText('The payment was cancelled')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pay $49.00' })).toBeEnabled();
});

test('Checkout is disabled offline', async ({ server, openApp }) => {
  const gym = await createPaymentFixtures(server).createOnlineGym();
  const page = await openApp(await server.createUser(), getCheckoutPath(gym));
  await expect(page.getByRole('button', { name: 'Pay $49.00' })).toBeEnabled();
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline", { exact: true }).last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pay $49.00' })).toBeDisabled();
});

test('an owner turns on online payments from My Gym', async ({ server, openApp }) => {
  const page = await openApp((await server.createGym()).owner, '/');
  await page.getByRole('button', { name: /Request online payments/ }).click();
  await page.getByRole('button', { name: 'Request online payments', exact: true }).click();
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('Online payments are on')).toBeVisible();
});

test('an owner refunds part of an online payment', async ({ server, openApp }) => {
  const { createOnlineGym, buyPlan, listRefundedAmounts } = createPaymentFixtures(server);
  const gym = await createOnlineGym();
  const checkout = await buyPlan(gym);
  const page = await openApp(gym.owner, `/transactions/${checkout.transactionId}`);
  await page.getByRole('button', { name: 'Refund' }).click();
  await page
    .getByRole('dialog')
    .getByLabel(/Amount/)
    .fill('20');
  await page.getByRole('dialog').getByRole('button', { name: 'Refund' }).click();
  await expect.poll(() => listRefundedAmounts(checkout)).toEqual([2000]);
});
