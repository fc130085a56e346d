/**
 * Starts the app at `path` with no network. A phone has the app's own files installed, so the test process
 * serves those; Auth, Firestore and Functions stay unreachable.
 */
export async function restartOffline(page, path = page.url()) {
  const context = page.context();
  const { origin } = new URL(page.url());
  const isAppFile = (url) => url.origin === origin && !/^\/dev\/(outbox|clock)/.test(url.pathname);

  await page.goto('about:blank');
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  // Chromium does not count a fulfilled document as a loopback page, so the HTML is really loaded and the
  // network goes off before its first script.
  await context.setOffline(false);
  await context.route(isAppFile, async (route) => {
    if (route.request().isNavigationRequest()) return route.continue();
    await context.setOffline(true);
    return route.fulfill({ response: await route.fetch() });
  });
  await page.goto(path);
}
