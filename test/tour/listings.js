import { WIZARD_STEPS } from '../../functions/domain/listings/wizardSteps.js';
import { createEmptyGymOwner, createLongNameOwner } from '../support/tour/ownerFixtures.js';

const EDITOR_SECTIONS = ['basics', 'location', 'hours', 'amenities', 'contact', 'houseRules'];

function pressButton(name) {
  return (page) => page.getByRole('button', { name }).first().click();
}

function createDraftOwner({ gym, plan = null, status = 'draft' } = {}) {
  return async ({ server }) => {
    const { owner, gymId } = await server.createGym({
      gym: { name: 'Northside Barbell', ...gym },
      plan,
      hasPhoto: false,
      isPublished: false,
    });
    await server.db.doc(`gyms/${gymId}`).update({ status });
    return owner;
  };
}

async function openMissingList(page) {
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('dialog').waitFor();
}

async function openNewPrices(page) {
  await page.getByRole('button', { name: 'Your prices are in' }).click();
  await page.getByRole('radio', { name: 'AUD' }).click();
}

export default [
  { name: 'my-gym', user: 'owner', path: '/my-gym' },
  { name: 'plans', user: 'owner', path: '/plans' },
  { name: 'strength', user: 'owner', path: '/my-gym', open: pressButton('Listing strength') },
  { name: 'preview', user: 'owner', path: '/my-gym/preview' },
  ...EDITOR_SECTIONS.map((section) => ({
    name: `edit-${section}`,
    user: 'owner',
    path: `/my-gym/edit/${section}`,
  })),
  { name: 'day-hours', user: 'owner', path: '/my-gym/edit/hours', open: pressButton('Friday') },
  {
    name: 'special-hours',
    user: 'owner',
    path: '/my-gym/edit/hours',
    open: pressButton('Add special hours'),
  },
  { name: 'photos', user: 'owner', path: '/my-gym/photos' },
  { name: 'photo-sheet', user: 'owner', path: '/my-gym/photos', open: pressButton('Edit photo 2') },
  { name: 'plan-editor', user: 'owner', path: '/plans', open: pressButton('New plan') },
  { name: 'plan-menu', user: 'owner', path: '/plans', open: pressButton('Options for') },
  { name: 'plan-archive', user: 'owner', path: '/plans', open: pressButton('Archived plans') },
  { name: 'currency', user: 'owner', path: '/my-gym/currency' },
  {
    name: 'new-prices',
    user: createDraftOwner({ plan: { joiningFeeMinor: 2500 } }),
    path: '/my-gym/currency',
    open: openNewPrices,
  },
  { name: 'no-gym', user: 'newOwner', path: '/my-gym' },
  ...WIZARD_STEPS.map((wizardStep) => ({
    name: `wizard-${wizardStep}`,
    user: createDraftOwner({ gym: { wizardStep } }),
    path: '/my-gym/create',
  })),
  { name: 'draft', user: createDraftOwner({ gym: { wizardStep: 'photos' } }), path: '/my-gym' },
  { name: 'missing', user: createDraftOwner(), path: '/my-gym', open: openMissingList },
  { name: 'suspended', user: createDraftOwner({ status: 'suspended' }), path: '/my-gym' },
  { name: 'long-names', user: createLongNameOwner, path: '/my-gym' },
  { name: 'plans-empty', user: createEmptyGymOwner, path: '/plans' },
];
