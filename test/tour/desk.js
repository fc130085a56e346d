import { waitUntilSettled } from '../support/tour/inspectPage.js';
import { createEmptyGymOwner, createLongNameOwner } from '../support/tour/ownerFixtures.js';

const CAMERA_ALLOWED = { permissions: ['camera'] };

function getRecordPath(customerKey) {
  return ({ demo }) => `/customers/${demo.customers[customerKey].customerId}`;
}

/** Returns an `open` step that checks the demo customer in by name, undoing an earlier layout's check-in. */
function checkInByName(customerKey) {
  return async (page, { server, demo }) => {
    const { name } = await server.read('customers', demo.customers[customerKey].customerId);
    const result = page.getByRole('group', { name: 'Check-in result' });

    async function selectCustomer() {
      await page.getByPlaceholder('Check in by name').fill(name);
      await page.getByText('Choose a person to check them in.').waitFor();
      await page.getByRole('button', { name }).first().click();
      await result.waitFor();
    }

    await selectCustomer();
    if (!(await result.getByText('Already checked in').isVisible())) return;
    await result.getByRole('button', { name: 'Undo check-in' }).click();
    await result.waitFor({ state: 'hidden' });
    await selectCustomer();
  };
}

async function openSection(page, name) {
  await waitUntilSettled(page);
  await page.getByRole('radio', { name }).click();
}

async function openDetailsAction(page, name) {
  await openSection(page, 'Details');
  await page.getByRole('button', { name }).click();
}

export default [
  { name: 'today', user: 'owner', path: '/operations' },
  {
    name: 'admitted',
    user: 'owner',
    path: '/scan',
    contextOptions: CAMERA_ALLOWED,
    open: checkInByName('owing'),
  },
  { name: 'refused', user: 'owner', path: '/operations', open: checkInByName('expired') },
  {
    name: 'search',
    user: 'owner',
    path: '/operations',
    open: (page) => page.getByPlaceholder('Check in by name').fill('ma'),
  },
  {
    name: 'camera-denied',
    user: 'owner',
    path: '/scan',
    contextOptions: { permissions: [] },
    open: (page) => page.getByRole('button', { name: 'Enable camera in settings' }).click(),
  },
  {
    name: 'visits',
    user: 'owner',
    path: getRecordPath('member'),
    async open(page) {
      await waitUntilSettled(page);
      // Wide screens show the calendar beside the history and have no such section.
      const visitsSection = page.getByRole('radio', { name: 'Visits' });
      if (await visitsSection.isVisible()) await visitsSection.click();
    },
  },
  {
    name: 'claim-code',
    user: 'owner',
    path: getRecordPath('pack'),
    open: (page) => openDetailsAction(page, 'Give a claim code'),
  },
  { name: 'today-empty', user: createEmptyGymOwner, path: '/operations' },
  {
    name: 'long-names',
    user: createLongNameOwner,
    path: '/operations',
    async open(page) {
      await page.getByPlaceholder('Check in by name').fill('max');
      await page.getByRole('button', { name: /Maximiliana.*Owes/ }).click();
      await page.getByRole('button', { name: 'Undo check-in' }).waitFor();
    },
  },
];
