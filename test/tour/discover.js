const SAVED_GYM_NAMES = ['Foundry Strength', 'Lakeside Athletic', 'Juniper Yoga House'];

const getButton = (page, name) => page.getByRole('button', { name });
const getGymPath =
  (name) =>
  ({ demo }) =>
    `/gyms/${demo.gyms[name].gymId}`;
const waitForCards = (page) => page.getByTestId('gym-name').first().waitFor();

async function pressAfterCards(page, buttonName) {
  await waitForCards(page);
  await page.getByRole('button', { name: buttonName, exact: true }).click();
}

async function scrollToHeading(page, name) {
  await page.getByText('Best value').waitFor();
  await page.getByRole('heading', { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = '72px';
    heading.scrollIntoView();
  });
}

async function createMemberWithSavedGyms({ server, demo }) {
  const member = await server.createUser();
  const gymIds = [...SAVED_GYM_NAMES.map((name) => demo.gyms[name].gymId), 'removedGym'];
  for (const [index, gymId] of gymIds.entries()) {
    const savedGym = { userId: member.uid, gymId, savedAt: server.clock.now() - index * 60_000 };
    await server.db.doc(`savedGyms/${member.uid}_${gymId}`).set(savedGym);
  }
  return member;
}

const DISCOVER = { user: null, path: '/discover' };
const GYM_DETAIL = { user: null, path: getGymPath('Foundry Strength') };

export default [
  { ...DISCOVER, name: 'list', open: waitForCards },
  { ...GYM_DETAIL, name: 'gym', open: (page) => page.getByText('Best value').waitFor() },
  { ...DISCOVER, name: 'map', open: (page) => pressAfterCards(page, 'Open the full map') },
  { ...DISCOVER, name: 'filters', open: (page) => pressAfterCards(page, 'Filters') },
  {
    ...DISCOVER,
    name: 'no-match',
    async open(page) {
      await pressAfterCards(page, 'Price');
      await page.getByLabel('Maximum price').fill('3');
      await getButton(page, 'No gyms match').click();
    },
  },
  {
    ...DISCOVER,
    name: 'places',
    async open(page) {
      await pressAfterCards(page, 'Gyms near Austin. Change place');
      await page.getByLabel('City or postcode').fill('Berl');
      await page.getByText('Germany').first().waitFor();
    },
  },
  {
    ...DISCOVER,
    name: 'names',
    async open(page) {
      await pressAfterCards(page, 'Search by name');
      await page.getByLabel('Gym name').fill('yoga');
      await page.getByText('Lindenlicht Yoga').waitFor();
    },
  },
  {
    ...DISCOVER,
    name: 'location-off',
    usesDeviceLocation: true,
    open: (page) => page.getByLabel('City or postcode').waitFor(),
  },
  { ...GYM_DETAIL, name: 'gym-hours', open: (page) => scrollToHeading(page, 'Opening hours') },
  { ...GYM_DETAIL, name: 'gym-contact', open: (page) => scrollToHeading(page, 'Location and contact') },
  {
    ...GYM_DETAIL,
    name: 'gym-desk-sales',
    path: getGymPath('Juniper Yoga House'),
    open: (page) => page.getByText('Buy at the gym').first().waitFor(),
  },
  { ...GYM_DETAIL, name: 'gallery', open: (page) => getButton(page, 'Open photo 1 of').click() },
  {
    ...GYM_DETAIL,
    name: 'unlisted',
    path: '/gyms/removedGym',
    open: (page) => getButton(page, 'Find gyms').waitFor(),
  },
  {
    name: 'saved-empty',
    user: 'newMember',
    path: '/saved',
    open: (page) => getButton(page, 'Find gyms').waitFor(),
  },
  {
    name: 'saved-gyms',
    user: createMemberWithSavedGyms,
    path: '/saved',
    async open(page) {
      await page.getByRole('checkbox', { name: 'Compare Lakeside Athletic' }).click();
      await page.getByRole('checkbox', { name: 'Compare Foundry Strength' }).click();
    },
  },
  {
    name: 'compare',
    user: null,
    path: ({ demo }) => `/compare/${SAVED_GYM_NAMES.map((name) => demo.gyms[name].gymId).join(',')}`,
    open: (page) => page.getByText('Juniper Yoga House').waitFor(),
  },
];
