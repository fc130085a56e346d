import { createThreadFixture } from '../support/createThreadFixture.js';
import { expect, test } from '../support/playwright.js';

test('the dev page shows sent notices as text, moves the clock and runs a job', async ({ server, page }) => {
  const thread = await createThreadFixture(server, await server.createGym());
  await thread.sendAs('member', 'Is <b>chalk</b> allowed?');
  await server.db.doc('photos/unattached').set({ sweepAt: Date.parse('2027-04-01T00:00Z') });

  await page.goto(`${server.devServerUrl}/dev`);
  await expect(page.getByText('Is <b>chalk</b> allowed?')).toBeVisible();

  await page.getByLabel('ISO time').fill('2027-04-02T00:00Z');
  await page.getByRole('button', { name: 'Set', exact: true }).click();
  await page.getByRole('button', { name: 'sweepPhotos' }).click();
  await expect.poll(() => server.read('photos', 'unattached')).toBeNull();
});
