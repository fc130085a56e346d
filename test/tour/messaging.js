const getMemberThreadPath = ({ demo }) => `/threads/${demo.gymId}`;
const getEnquiryPath = ({ demo }) => `/threads/${demo.gymId}/${demo.enquirerId}`;

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await clickButton(page, 'Send');
}

export default [
  { name: 'inbox', user: 'owner', path: '/inbox', open: (page) => page.getByText('Expiring').waitFor() },
  { name: 'messages', user: 'member', path: '/messages' },
  { name: 'thread', user: 'member', path: getMemberThreadPath },
  { name: 'messages-empty', user: 'newMember', path: '/messages' },
  { name: 'thread-new', user: 'newMember', path: ({ demo }) => `/threads/${demo.gymId}?planName=Annual` },
  {
    name: 'thread-customer',
    user: 'owner',
    path: '/inbox',
    open: (page) => clickButton(page, /Camila Reyes/),
  },
  { name: 'thread-enquiry', user: 'owner', path: getEnquiryPath },
  {
    name: 'photo',
    user: 'member',
    path: getMemberThreadPath,
    open: (page) => clickButton(page, 'Open photo'),
  },
  {
    name: 'thread-offline',
    user: 'member',
    path: getMemberThreadPath,
    async open(page) {
      await page.getByRole('button', { name: 'Open photo' }).waitFor();
      await page.context().setOffline(true);
      await sendMessage(page, 'Great, we will be there at ten.');
    },
  },
  {
    name: 'thread-failed',
    user: 'member',
    path: getMemberThreadPath,
    async open(page) {
      await page.route('**/sendMessage', (route) => route.abort());
      await sendMessage(page, 'Great, we will be there at ten.');
      await page.getByText('failed – tap to retry').waitFor();
    },
  },
  {
    name: 'report-message',
    user: 'owner',
    path: getEnquiryPath,
    async open(page) {
      await clickButton(page, /Can I pause it/);
      await clickButton(page, 'Report message');
    },
  },
  { name: 'report-listing', user: 'member', path: ({ demo }) => `/gyms/${demo.gymId}/report` },
  {
    name: 'notifications',
    user: 'owner',
    path: '/notifications',
    async open(page) {
      await page.getByRole('switch', { name: /Push notifications/ }).click();
      await clickButton(page, 'Send a test notification');
      await page.getByRole('button', { name: 'Dismiss notification' }).waitFor();
    },
  },
];
