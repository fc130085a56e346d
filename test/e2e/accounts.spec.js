import { randomUUID } from 'node:crypto';
import { submitSignIn } from '../support/browser/submitSignIn.js';
import { expect, test } from '../support/playwright.js';

async function confirmIdentity(page, { password }) {
  await page.getByLabel('Current password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Confirm' }).click();
}

test('a new owner signs up, and is still signed in after a restart', async ({ openApp }) => {
  const page = await openApp(null, '/welcome');
  await page.getByRole('radio', { name: 'Create account' }).click();
  await page.getByRole('radio', { name: 'Run my gym' }).click();
  await page.getByLabel('Your name').fill('Dana Whitfield');
  await page.getByRole('textbox', { name: 'Email' }).fill(' Dana@Example.com ');
  await page.getByLabel('Password', { exact: true }).fill('correct horse');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('button', { name: 'Create your gym' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Create your gym' })).toBeVisible();
});

test('a wrong password shows an inline error, and the password can be reset', async ({ server, openApp }) => {
  const { email } = await server.createUser();
  const page = await openApp(null, '/welcome');
  await submitSignIn(page, { email, password: 'not the password' });
  await expect(page.getByText('Wrong email or password.')).toBeVisible();

  await test.step('the typed email carries over between the forms', async () => {
    await page.getByRole('radio', { name: 'Create account' }).click();
    await expect(page.getByLabel('Your name')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
    await page.getByRole('radio', { name: 'Sign in' }).click();
  });

  await page.getByText('Forgot your password?').click();
  await page.getByRole('button', { name: 'Send the link' }).click();
  await expect(page.getByText(`If ${email} has an account`)).toBeVisible();
});

test('a new user signs in by phone, pasting the whole SMS', async ({ server, openApp }) => {
  const page = await openApp(null, '/welcome');
  await page.getByRole('button', { name: 'Use my phone number' }).click();
  await page.getByLabel('Phone number').fill('(202) 555-0143');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText(/New code in \d+ s/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(server.outbox.list('sms')[0].text);
  await page.getByLabel('Your name').fill('Priya Nair');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  expect(await server.list('users')).toMatchObject([{ displayName: 'Priya Nair', phone: '+12025550143' }]);
});

test('the role switch changes the tab set', async ({ server, openApp }) => {
  const member = await server.createUser();
  const page = await openApp(member, '/profile');
  await page.getByRole('radio', { name: 'Owner' }).click();
  await expect(page.getByRole('tab', { name: 'My Gym' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeHidden();

  await test.step('without a gym, the next sign-in opens the member tabs', async () => {
    const otherPage = await openApp(null, '/welcome');
    await submitSignIn(otherPage, member);
    await expect(otherPage.getByRole('tab', { name: 'Discover' })).toBeVisible();
  });
});

test("a failed read of the owner's gym can be retried", async ({ server, openApp }) => {
  const { gymId, owner } = await server.createGym({ hasPhoto: false, isPublished: false });
  const gymReference = server.db.collection('gyms').doc(gymId);
  await gymReference.update({ ownerId: 'anotherOwner' });
  const page = await openApp(owner, '/plans');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();

  await gymReference.update({ ownerId: owner.uid });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Monthly').first()).toBeVisible();
});

test('a changed password signs in', async ({ server, openApp }) => {
  const member = await server.createUser();
  const page = await openApp(member, '/profile');
  await page.getByRole('button', { name: 'Change password' }).click();
  await confirmIdentity(page, member);
  await page.getByLabel('New password', { exact: true }).fill('another password');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await submitSignIn(page, { ...member, password: 'another password' });
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});

test('check 11: switching the language changes every label at once', async ({ server, openApp }) => {
  const member = await server.createUser();
  const page = await openApp(member, '/profile');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('tab', { name: 'Entdecken' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Abmelden' })).toBeVisible();
  await expect.poll(async () => (await server.read('users', member.uid)).language).toBe('de');

  await test.step('a choice made offline survives a restart', async () => {
    await page.getByRole('button', { name: 'Sprache' }).click();
    await page.context().setOffline(true);
    await page.getByRole('radio', { name: 'English' }).click();
    await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
    await page.goto('about:blank');
    await page.context().setOffline(false);
    await page.goto('/profile');
    await expect.poll(async () => (await server.read('users', member.uid)).language).toBe('en');
  });
});

test('Arabic mirrors the layout without a restart', async ({ openApp }) => {
  const page = await openApp(null, '/profile');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  const readFirstTabOffset = async () => (await page.getByRole('tab').first().boundingBox()).x;
  await expect.poll(readFirstTabOffset).toBeGreaterThan(page.viewportSize().width / 2);
});

test('check 12: a deleted member shows as "Deleted user" and cannot sign in', async ({ server, openApp }) => {
  const { gymId, owner } = await server.createGym();
  const member = await server.createUser({ displayName: 'Camila Reyes' });
  const message = { gymId, memberId: member.uid, role: 'member', messageId: randomUUID(), text: 'Hello' };
  await server.call('sendMessage', message, member.uid);

  const page = await openApp(member, '/profile');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('What gyms keep')).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await confirmIdentity(page, member);
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await submitSignIn(page, member);
  await expect(page.getByText('Wrong email or password.')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.uid);

  const ownerPage = await openApp(owner, '/inbox');
  await expect(ownerPage.getByText('Deleted user')).toBeVisible();
});

test('deleting the Auth user directly also removes the profile', async ({ server }) => {
  const { uid } = await server.createUser();
  await server.auth.deleteUser(uid);
  await expect.poll(() => server.read('deletedUsers', uid)).toMatchObject({ isComplete: true });
  expect(await server.read('users', uid)).toBeNull();
});
