import { expect, test } from '../support/playwright.js';

async function openLanguageSheet(page) {
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click({ trial: true });
  // The sheet downloads the fonts of the language names.
  await page.evaluate(() => document.fonts.ready);
}

test("the first start is in the device's language", async ({ openApp }) => {
  const page = await openApp(null, '/profile', { locale: 'es-MX' });
  await expect(page.getByRole('tab', { name: 'Descubrir' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});

test('a language that failed to download is applied on reconnect', async ({ openApp }) => {
  const page = await openApp(null, '/profile');
  await openLanguageSheet(page);
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByText("That language couldn't be downloaded")).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Discover' })).toHaveCSS('direction', 'ltr');

  await page.context().setOffline(false);
  await expect(page.getByRole('tab', { name: 'استكشاف' })).toHaveCSS('direction', 'rtl');
});

test('a slow download does not override a later choice', async ({ openApp }) => {
  const page = await openApp(null, '/profile');
  await openLanguageSheet(page);
  const heldRoutes = [];
  await page.route('**/index-*.js', (route) =>
    heldRoutes.length === 0 ? heldRoutes.push(route) : route.continue(),
  );
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await openLanguageSheet(page);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('tab', { name: 'Entdecken' })).toBeVisible();

  await heldRoutes[0].continue();
  await (await heldRoutes[0].request().response()).finished();
  await page.getByRole('tab', { name: 'Gemerkt' }).click();
  await expect(page.getByText('Merke dir Studios')).toHaveCSS('direction', 'ltr');
});
