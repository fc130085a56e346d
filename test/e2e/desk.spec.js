import QRCode from 'qrcode';
import { setCameraImage } from '../support/browser/fakeCamera.js';
import { createPaymentFixtures } from '../support/createPaymentFixtures.js';
import { linkAccount, sellPass } from '../support/deskFixtures.js';
import { expect, test } from '../support/playwright.js';

const CAMERA_ALLOWED = { permissions: ['camera'] };

function getResult(page) {
  return page.getByRole('group', { name: 'Check-in result' });
}

function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

async function openDetails(page) {
  // The segments move when the membership card replaces its skeleton.
  await page.getByRole('group', { name: 'Monthly' }).waitFor();
  await page.getByRole('radio', { name: 'Details' }).click();
}

/** The only two taps of a check-in by name. */
async function checkInByName(page, name) {
  await page.getByPlaceholder('Check in by name').filter({ visible: true }).last().click();
  await page.keyboard.type(name.slice(0, 3));
  await page.getByRole('button', { name }).click();
}

test("check 8: a member's pass is admitted once and then already checked in", async ({
  server,
  openApp,
  setClock,
}) => {
  const [gym, member] = await Promise.all([server.createGym(), server.createUser()]);
  const { customerId } = await sellPass(gym, 'Camila Reyes');
  await linkAccount(server, gym, customerId, member);

  const memberPage = await openApp(member, '/memberships');
  await expect(memberPage.getByText('31 days left')).toBeVisible();
  await memberPage.context().setOffline(true);
  await memberPage.getByRole('button', { name: 'Foundry Strength' }).click();
  const qrCode = memberPage.getByRole('img', { name: 'Pass QR code' });
  await expect(qrCode.locator('svg')).toBeVisible();
  await setCameraImage(await qrCode.screenshot());

  const page = await openApp(gym.owner, '/operations', CAMERA_ALLOWED);
  await getButton(page, 'Scan').click();
  await expect(getResult(page)).toContainText(/Checked in.*Camila Reyes.*Monthly.*31 days left/);
  await getButton(page, 'Back').click();

  await setClock('2027-03-01T18:09:00Z');
  await getButton(page, 'Scan').click();
  await expect(getResult(page)).toContainText('Already checked in');
  expect(await server.list('visits', { customerId })).toHaveLength(1);
});

test('any other QR code is refused without being sent', async ({ server, openApp }) => {
  const gym = await server.createGym();
  await setCameraImage(await QRCode.toBuffer('WIFI:S:Foundry;T:WPA;P:secret;;', { width: 480 }));
  const page = await openApp(gym.owner, '/operations', CAMERA_ALLOWED);
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await getButton(page, 'Scan').click();
  await expect(getResult(page)).toContainText("This code isn't a valid pass for your gym.");
  expect(requestUrls.filter((url) => url.endsWith('/checkIn'))).toEqual([]);
});

test('check-in by name takes 2 taps, shows the debt and the alert, and can be undone', async ({
  server,
  openApp,
}) => {
  const gym = await server.createGym();
  const { customerId } = await gym.call('createCustomer', {
    customer: { name: 'Dev Patel', alert: 'Knee injury' },
  });
  await sellPass(gym, null, { customer: undefined, customerId, paidMinor: 900 });
  const page = await openApp(gym.owner, '/operations');

  await checkInByName(page, 'Dev Patel');
  await expect(getResult(page)).toContainText(/Checked in.*Owes \$40.*Knee injury/);
  await expect(page.getByRole('img', { name: /Check-ins by hour\. 12\sPM: 1/ })).toBeVisible();

  await getButton(page, 'Undo check-in').click();
  await expect(page.getByText('Nobody has checked in yet today.')).toBeVisible();
  expect(await server.list('visits')).toEqual([]);
});

test('with the camera denied, each refusal is resolved by its button', async ({ server, openApp }) => {
  const gym = await server.createGym();
  await sellPass(gym, 'Haruto Sato', { startDate: '2027-01-01' });
  await sellPass(gym, 'Noah Brandt', { startDate: '2027-03-05' });
  const { customerId, membershipId } = await sellPass(gym, 'Erin Walsh');
  await gym.call('freezeMembership', {
    customerId,
    membershipId,
    startDate: '2027-03-01',
    endDate: '2027-03-10',
  });
  const page = await openApp(gym.owner, '/scan', { permissions: [] });
  await expect(getButton(page, 'Enable camera in settings')).toBeVisible();

  for (const [name, cause, remedy, submitLabel] of [
    ['Haruto Sato', 'Ended on 31 Jan', 'Renew', 'Record sale'],
    ['Noah Brandt', 'Starts on 5 Mar', 'Start today', 'Save dates'],
    ['Erin Walsh', 'Frozen until 10 Mar', 'Resume', 'Resume today'],
  ]) {
    await checkInByName(page, name);
    await expect(getResult(page)).toContainText(new RegExp(`No active membership.*${name}`));
    await expect(getResult(page)).toContainText(cause);
    await getButton(getResult(page), remedy).click();
    await getButton(page, submitLabel).click();
    await expect(getResult(page)).toContainText(new RegExp(`Checked in.*${name}`));
  }
});

test('a desk customer claims their record from a link, and the owner undoes the link', async ({
  server,
  openApp,
}) => {
  const [gym, member] = await Promise.all([server.createGym(), server.createUser()]);
  const { customerId } = await sellPass(gym, 'Amara Okafor');
  const ownerPage = await openApp(gym.owner, `/customers/${customerId}`);
  await openDetails(ownerPage);
  await ownerPage.getByRole('button', { name: 'Give a claim code' }).click();
  const code = await ownerPage.getByText(/^\w{5}-\w{5}$/).innerText();

  const memberPage = await openApp(member, `/claim/${code}`);
  await getButton(memberPage, 'Continue').click();
  await expect(memberPage.getByText('Are you Amara Okafor?')).toBeVisible();
  await getButton(memberPage, 'Link my account').click();
  await memberPage.getByRole('button', { name: /Foundry Strength.*Monthly/ }).click();
  await expect(memberPage.getByRole('img', { name: 'Pass QR code' })).toBeVisible();

  await expect(ownerPage.getByText('Account linked', { exact: true })).toBeVisible();
  await getButton(ownerPage, 'Done').click();
  await ownerPage.getByRole('button', { name: 'Unlink app account' }).click();
  await getButton(ownerPage, 'Unlink').click();
  await expect(memberPage.getByText('No pass here')).toBeVisible();
});

test('a printed pass scans until it is reissued', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const { customerId } = await sellPass(gym, 'Lena Kowalski');
  const page = await openApp(gym.owner, `/customers/${customerId}`, CAMERA_ALLOWED);
  await openDetails(page);
  await page.getByRole('button', { name: 'Print a pass' }).click();
  const paper = await page.context().newPage();
  await paper.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
  await setCameraImage(await paper.getByRole('main').screenshot());
  await paper.close();

  await page.goto('/scan');
  await expect(getResult(page)).toContainText(/Checked in.*Lena Kowalski/);
  await getResult(page).getByRole('button', { name: 'Lena Kowalski' }).click();
  await openDetails(page);
  await page.getByRole('button', { name: 'Reissue the pass' }).click();
  await getButton(page, 'Reissue').click();
  await expect(page.getByText('Pass reissued')).toBeVisible();

  await page.goto('/scan');
  await expect(getResult(page)).toContainText("This code isn't a valid pass for your gym.");
});

test("renewing from Today takes 2 taps and updates the day's figures", async ({ server, openApp }) => {
  const gym = await server.createGym();
  await sellPass(gym, 'Noah Brandt', { startDate: '2027-02-03' });
  const page = await openApp(gym.owner, '/operations');
  await expect(page.getByText('Ends tomorrow')).toBeVisible();
  await expect(page.getByRole('button', { name: '1 expiring' })).toBeVisible();

  await getButton(page, 'Renew Noah Brandt').click();
  await getButton(page, 'Record sale').click();
  await expect(page.getByRole('button', { name: '0 expiring' })).toBeVisible();
  await expect(page.getByRole('button', { name: '$98 taken today' })).toBeVisible();
});

test("today's takings open the day's totals by method", async ({ server, openApp }) => {
  const page = await openApp((await server.createGym()).owner, '/operations');

  await page.getByRole('button', { name: 'taken today' }).click();

  await expect(page.getByText('By method · Today')).toBeInViewport();
});

test('a pass leads to its receipt and to online renewal', async ({ server, openApp }) => {
  const gym = await createPaymentFixtures(server).createOnlineGym();
  const member = await server.createUser();
  const { customerId, membershipId } = await sellPass(gym, 'Camila Reyes', { startDate: '2027-02-05' });
  await linkAccount(server, gym, customerId, member);
  const page = await openApp(member, `/pass/${membershipId}`);

  await getButton(page, 'Receipts').click();
  await expect(page.getByText('This payment')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Renew').click();
  await expect(page).toHaveURL(`/checkout/${gym.gymId}/${gym.planId}`);
});
