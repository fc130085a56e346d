// Loading and error states, reached by stalling or refusing the screen's requests.
const LISTEN_URL = /Firestore\/Listen\/channel/;

/** Opens the tab `tabName` after stalling every new Firestore listener. */
function defineLoadingStop(name, user, tabName) {
  return {
    name,
    user,
    path: '/profile',
    isLoading: true,
    async open(page) {
      await page.route(LISTEN_URL, () => {});
      await page.getByRole('tab', { name: tabName }).click();
    },
  };
}

export default [
  defineLoadingStop('discover-loading', 'newMember', 'Discover'),
  {
    name: 'deletion-error',
    user: 'member',
    path: '/profile',
    async open(page) {
      await page.route('**/previewAccountDeletion', (route) =>
        route.fulfill({
          status: 409,
          json: { error: { status: 'ABORTED', details: { reason: 'unexpected' } } },
        }),
      );
      await page.getByRole('button', { name: 'Delete my account' }).click();
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
  defineLoadingStop('customers-loading', 'owner', 'Customers'),
  defineLoadingStop('desk-loading', 'owner', 'Operations'),
  defineLoadingStop('my-gym-loading', 'owner', 'My Gym'),
];
