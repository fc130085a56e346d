import { getButton } from '../support/browser/locators.js';
import { createThreadFixture } from '../support/createThreadFixture.js';
import { restartOffline } from '../support/browser/restartOffline.js';
import { submitSignIn } from '../support/browser/submitSignIn.js';
import { createImage } from '../support/createImage.js';
import { expect, test } from '../support/playwright.js';

const getInput = (page) => page.getByRole('textbox', { name: 'Message' });

async function sendMessage(page, text) {
  await getInput(page).fill(text);
  await getButton(page, 'Send').click();
  await expect(getButton(page, text)).toBeVisible();
}

async function attachPhoto(page) {
  await getButton(page, 'Add a photo').click();
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  const buffer = await createImage({ width: 800, height: 600 }).jpeg().toBuffer();
  await (await chooserPromise).setFiles({ name: 'belt.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(page, 'Remove photo')).toBeVisible();
}

async function createThread(server) {
  const gym = await server.createGym();
  return { gym, path: `/threads/${gym.gymId}`, ...(await createThreadFixture(server, gym)) };
}

test('check 7: a message sent offline shows "sending", then arrives and raises the badge', async ({
  server,
  openApp,
}) => {
  const { gym, member, path } = await createThread(server);
  const ownerPage = await openApp(gym.owner, '/inbox');
  await getButton(ownerPage, 'Turn on').click();
  const memberPage = await openApp(member, path);
  await expect(memberPage.getByText('Start the conversation')).toBeVisible();

  await memberPage.context().setOffline(true);
  await sendMessage(memberPage, 'Are you open on Sunday?');
  await expect(memberPage.getByText('sending', { exact: true })).toBeVisible();
  await expect(ownerPage.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();

  await memberPage.context().setOffline(false);
  await expect(ownerPage.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();

  await test.step('the notice opens the thread, and the reply arrives live', async () => {
    await getButton(ownerPage, /Message from Camila Reyes/).click();
    await sendMessage(ownerPage, 'Yes, from 5 AM.');
    await expect(getButton(memberPage, 'Yes, from 5 AM.')).toBeVisible();
    await expect(memberPage.getByText('sending', { exact: true })).toBeHidden();
  });

  await test.step('the owner adds the person as a customer and has nothing unread', async () => {
    await getButton(ownerPage, 'Add as customer').click();
    await expect(ownerPage.getByRole('link', { name: /Open customer record/ })).toBeVisible();
    await getButton(ownerPage, 'Back').click();
    await expect(ownerPage.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
  });
});

test('queued messages, their photo and the draft survive a restart', async ({ server, openApp }) => {
  const { member, path, listMessages } = await createThread(server);
  const page = await openApp(member, path);
  await expect(page.getByText('Start the conversation')).toBeVisible();
  await page.context().setOffline(true);
  await attachPhoto(page);
  await sendMessage(page, 'First');
  await sendMessage(page, 'Second');
  await getInput(page).fill('Unfinished');

  await restartOffline(page);
  await expect(page.getByText('sending', { exact: true })).toBeVisible();
  await expect(getInput(page)).toHaveValue('Unfinished');

  await page.context().setOffline(false);
  await expect(page.getByText('sending', { exact: true })).toBeHidden();
  const messages = await listMessages();
  expect(messages.map(({ text, photo }) => [text, photo?.width])).toEqual([
    ['First', 800],
    ['Second', undefined],
  ]);
});

test('a message fails after repeated errors, and arrives once although its reply is lost', async ({
  server,
  openApp,
}) => {
  const { member, path, listMessages } = await createThread(server);
  const page = await openApp(member, path);
  await page.route('**/sendMessage', (route) => route.abort());
  await sendMessage(page, 'Hello');
  await expect(getButton(page, 'failed – tap to retry')).toBeVisible();

  await page.unrouteAll();
  await page.route('**/sendMessage', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const repeatPromise = page.waitForResponse('**/sendMessage');
  await getButton(page, 'failed – tap to retry').click();
  await repeatPromise;

  await expect(getButton(page, 'Hello')).toHaveCount(1);
  expect(await listMessages()).toHaveLength(1);
});

test('a guest asks about a plan, signs in and lands in the thread', async ({ server, openApp }) => {
  const { gym, member } = await createThread(server);
  const page = await openApp(null, `/gyms/${gym.gymId}`);
  await page.getByText('Ask about this plan').click();
  await page.getByLabel('Email').fill(member.email);
  await page.getByLabel('Password', { exact: true }).fill(member.password);
  await getButton(page, 'Sign in').click();

  await expect(getInput(page)).toHaveValue("Hi! I'd like to know more about the Monthly plan.");
});

test('an owner scrolls to older messages, reports one, blocks and unblocks', async ({ server, openApp }) => {
  const { gym, member, path, sendAs } = await createThread(server);
  for (let number = 1; number <= 34; number += 1)
    await sendAs(number % 2 ? 'member' : 'owner', `Message ${number}`);
  const page = await openApp(gym.owner, `${path}/${member.uid}`);
  await getButton(page, 'Message 33').hover();
  await expect(getButton(page, 'Message 1')).toHaveCount(0);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getButton(page, 'Message 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });

  await getButton(page, 'Message 1').click();
  await getButton(page, 'Report message').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Thank you. Your report was sent.')).toBeVisible();

  await getButton(page, 'Conversation options').click();
  await getButton(page, 'Block').click();
  await expect(page.getByText('Block Camila Reyes?')).toBeVisible();
  await getButton(page, 'Block').click();
  await expect(page.getByText('You blocked this conversation.')).toBeVisible();
  await getButton(page, 'Unblock').click();
  await expect(getInput(page)).toBeVisible();
});

test('denying push hides its toggle and offers email and SMS', async ({ server, openApp }) => {
  const member = await server.createUser();
  const page = await openApp(member, '/notifications');
  await expect(page.getByRole('switch', { name: /Push notifications/ })).toBeVisible();
  await page.evaluate(() => localStorage.setItem('gymnook.dev.pushPermission', 'denied'));
  await page.reload();

  await expect(page.getByText('Push notifications are off on this device')).toBeVisible();
  await expect(page.getByRole('switch', { name: /Push notifications/ })).toBeHidden();
  await expect(page.getByRole('switch', { name: /SMS/ })).toBeVisible();
  await page.getByRole('switch', { name: /Email/ }).click();
  await expect.poll(async () => (await server.read('users', member.uid)).notifications.email).toBe(false);
});

test('a listing report is refused offline, keeps its note and is sent after reconnecting', async ({
  server,
  openApp,
}) => {
  const { gym, member } = await createThread(server);
  const page = await openApp(member, `/gyms/${gym.gymId}/report`);
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await page.getByLabel('Details (optional)').fill('This is a car park.');
  await page.context().setOffline(true);
  await getButton(page, 'Send report').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");

  await page.context().setOffline(false);
  await expect(page.getByRole('status')).toBeHidden();
  await getButton(page, 'Send report').click();
  await expect
    .poll(() => server.list('reports'))
    .toMatchObject([{ reason: 'scam', note: 'This is a car park.' }]);
});

test('an owner who signs in from a link to a thread lands in it', async ({ server, openApp }) => {
  const { gym, path, member, sendAs } = await createThread(server);
  await sendAs('member', 'Are you open on Sunday?');
  const page = await openApp(null, `${path}/${member.uid}`);
  await submitSignIn(page, gym.owner);
  await expect(page.getByText('Are you open on Sunday?').first()).toBeVisible();
  await expect(getInput(page)).toBeVisible();
});
