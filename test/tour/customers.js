import { createLongNameOwner, LONG_CUSTOMER_NAME } from '../support/tour/ownerFixtures.js';

const clickButton = (page, name) => page.getByRole('button', { name }).first().click();
const clickRadio = (page, name) => page.getByRole('radio', { name }).click();

function defineListStop(name, open) {
  return { name, user: 'owner', path: '/customers', open };
}

/** `profileKey` names one of the seed's featured customers. */
function defineRecordStop(name, profileKey, open) {
  return {
    name,
    user: 'owner',
    path: ({ demo }) => `/customers/${demo.customers[profileKey].customerId}`,
    open,
  };
}

async function startSelection(page) {
  await clickButton(page, 'Customer tools');
  await clickButton(page, 'Tag several customers');
  for (const index of [0, 2, 3]) await page.getByRole('checkbox').nth(index).click();
}

async function searchForMerge(page) {
  await clickButton(page, 'More for this customer');
  await clickButton(page, 'Merge with another record');
  await page.getByLabel('Name or phone').fill('de');
  await page.getByText('Dev Patel').waitFor();
}

export default [
  defineListStop('list'),
  defineListStop('record', async (page) => {
    await clickButton(page, /^Expiring/);
    await clickButton(page, 'Amara Okafor');
  }),
  defineListStop('expiring', (page) => clickButton(page, /^Expiring/)),
  defineListStop('search-empty', async (page) => {
    await page.getByLabel('Name or phone').fill('xq');
    await page.getByText('No customer matches').waitFor();
  }),
  defineListStop('offline', async (page) => {
    await page.getByRole('button', { name: /^Student \d+/ }).waitFor();
    await page.context().setOffline(true);
    await clickButton(page, /^Owing/);
  }),
  defineListStop('sort', (page) => clickButton(page, 'Sort and filter')),
  defineListStop('menu', (page) => clickButton(page, 'Customer tools')),
  defineListStop('selection', startSelection),
  defineListStop('tags', async (page) => {
    await startSelection(page);
    await clickButton(page, 'Choose tags');
  }),
  defineListStop('duplicate', async (page) => {
    await clickButton(page, 'Add a customer');
    await page.getByLabel('Name', { exact: true }).fill('jose marquez');
    await page.getByText('is already a customer').waitFor();
  }),
  defineRecordStop('owing', 'owing'),
  defineRecordStop('archived', 'archived'),
  defineRecordStop('details', 'noPlan', async (page) => {
    await clickRadio(page, 'Details');
    await page.getByText('Toured the gym').scrollIntoViewIfNeeded();
  }),
  defineRecordStop('edit', 'expiring', (page) => clickButton(page, 'Edit details')),
  defineRecordStop('discard', 'noPlan', async (page) => {
    await clickButton(page, 'Add a note');
    await page.getByLabel('Note', { exact: true }).fill('Asked about the annual plan');
    await clickButton(page, 'Close');
  }),
  defineRecordStop('photo', 'expiring', (page) => clickButton(page, 'Customer photo')),
  defineRecordStop('merge-picker', 'expiring', searchForMerge),
  defineRecordStop('merge-preview', 'expiring', async (page) => {
    await searchForMerge(page);
    await clickButton(page, 'Dev Patel');
  }),
  defineRecordStop('erase', 'owing', async (page) => {
    await clickButton(page, 'More for this customer');
    await clickButton(page, 'Erase personal data');
  }),
  {
    name: 'empty',
    user: async ({ server }) => (await server.createGym({ hasPhoto: false, isPublished: false })).owner,
    path: '/customers',
  },
  {
    name: 'long-names',
    user: createLongNameOwner,
    path: '/customers',
    open: (page) => clickButton(page, LONG_CUSTOMER_NAME),
  },
];
