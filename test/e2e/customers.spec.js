import { randomUUID } from 'node:crypto';
import { getButton } from '../support/browser/locators.js';
import { createImageBase64 } from '../support/createImage.js';
import { expect, test } from '../support/playwright.js';

async function addCustomer(gym, name, details) {
  return (await gym.call('createCustomer', { customer: { name, ...details } })).customerId;
}

function sellPlan(gym, customerId, input) {
  return gym.call('sellMembership', {
    customerId,
    planId: gym.planId,
    qrToken: randomUUID(),
    method: 'cash',
    ...input,
  });
}

test('check 10: an owner records a cash sale for a new customer in 3 taps', async ({ server, openApp }) => {
  const gym = await server.createGym();
  await gym.createPlan({ name: 'Annual', durationUnit: 'year', priceMinor: 46800 });
  const page = await openApp(gym.owner, '/customers');

  await getButton(page, 'Add a customer').click();
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
  await page.keyboard.type('Dev Patel\n');
  await expect(page.getByLabel('Phone', { exact: true })).toBeFocused();
  await page.keyboard.type('(202) 555-0143');
  await page.getByRole('radio', { name: /Annual/ }).click();
  await getButton(page, 'Record sale').click();

  await expect(page.getByRole('heading', { name: 'Dev Patel' })).toBeVisible();
  const [customer] = await server.list('customers');
  expect(customer).toMatchObject({ name: 'Dev Patel', phone: '+12025550143' });
  expect(await server.list('memberships')).toMatchObject([{ customerId: customer.id, status: 'active' }]);
  expect(await server.list('transactions')).toMatchObject([
    { customerId: customer.id, method: 'cash', amountMinor: 46800 },
  ]);
});

test('an owner filters, searches and tags several customers', async ({ server, openApp }) => {
  const gym = await server.createGym();
  await sellPlan(gym, await addCustomer(gym, 'Dev Patel'), { paidMinor: 900 });
  await addCustomer(gym, 'José Márquez');
  await addCustomer(gym, 'Bjørn Lund');
  const page = await openApp(gym.owner, '/customers');

  await getButton(page, 'Owing 1').click();
  await expect(getButton(page, /Dev Patel.*Owes \$40/)).toBeVisible();
  await expect(page.getByText('José Márquez')).toBeHidden();

  await page.getByLabel('Name or phone').fill('marq');
  await expect(page.getByText('José Márquez')).toBeVisible();
  await expect(page.getByText('Dev Patel')).toBeHidden();

  await getButton(page, 'All 3').click();
  await getButton(page, 'Customer tools').click();
  await getButton(page, 'Tag several customers').click();
  await page.getByRole('checkbox', { name: /Dev Patel/ }).click();
  await page.getByRole('checkbox', { name: /Bjørn Lund/ }).click();
  await getButton(page, 'Choose tags').click();
  await page.getByLabel('New tag').fill('Mornings');
  await getButton(page, 'Save').click();

  await getButton(page, 'Mornings 2').click();
  await expect(page.getByText('Bjørn Lund')).toBeVisible();
  await expect(page.getByText('José Márquez')).toBeHidden();
});

test('an owner is warned of a duplicate, adds it anyway and merges it', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const originalId = await addCustomer(gym, 'Amara Okafor', { email: 'family@example.com' });
  await sellPlan(gym, originalId);
  const page = await openApp(gym.owner, '/customers');

  await getButton(page, 'Add a customer').click();
  await page.getByLabel('Name', { exact: true }).fill('Ama O.');
  await page.getByLabel('Email').fill('Family@Example.com');
  await getButton(page, 'Add without a plan').click();
  await expect(page.getByText('Amara Okafor has the same email address')).toBeVisible();
  await page.getByLabel('Birth date').fill('1990-05-17');
  await getButton(page, 'Add customer').click();

  await getButton(page, 'More for this customer').click();
  await getButton(page, /Merge with another record/).click();
  await getButton(page.getByRole('dialog'), /Amara Okafor/).click();
  await page.getByRole('radio', { name: /Amara Okafor/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Paid in all$49');
  await getButton(page, 'Merge').click();

  await expect(page.getByRole('heading', { name: 'Amara Okafor' })).toBeVisible();
  expect(await server.list('customers')).toMatchObject([{ id: originalId, birthDate: '1990-05-17' }]);
});

test("an edit keeps both the typed text and another device's changes", async ({ server, openApp }) => {
  const gym = await server.createGym();
  const customerId = await addCustomer(gym, 'Erin Walsh');
  const page = await openApp(gym.owner, `/customers/${customerId}`);

  await getButton(page, 'Edit details').click();
  await page.getByLabel('Notes').fill('Locker 4');
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();
  await gym.call('editCustomer', {
    customerId,
    changes: { notes: 'Knee injury', alert: 'Bring ID' },
    previousValues: { notes: '', alert: null },
  });
  await getButton(page, 'Save').click();

  await expect(page.getByText('Another device changed this to “Knee injury”.')).toBeVisible();
  await expect(page.getByLabel('Notes')).toHaveValue('Locker 4');
  await page.getByLabel('Notes').fill('Knee injury. Locker 4');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Details saved')).toBeVisible();
  expect(await server.read('customers', customerId)).toMatchObject({
    notes: 'Knee injury. Locker 4',
    alert: 'Bring ID',
  });
});

test('an owner adds a photo and a note, archives, restores and erases a customer', async ({
  server,
  openApp,
}) => {
  const gym = await server.createGym();
  const page = await openApp(gym.owner, `/customers/${await addCustomer(gym, 'Haruto Sato')}`);

  await getButton(page, 'Customer photo').click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a photo').click(),
  ]);
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await createImageBase64(), 'base64'),
  });
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Customer photo').locator('img')).toBeVisible();

  await getButton(page, 'Add a note').click();
  await page.getByLabel('Note', { exact: true }).fill('Asked about the annual plan');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Delete note')).toBeVisible();

  await getButton(page, 'More for this customer').click();
  await getButton(page, /^Archive/).click();
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Haruto Sato restored')).toBeVisible();

  await getButton(page, 'More for this customer').click();
  await getButton(page, /Erase personal data/).click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Erase for good').click();
  await expect(page.getByText('No customers yet')).toBeVisible();
});
