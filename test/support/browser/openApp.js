// Drives the dev entry through `gymnookAutomation`, which dev/app/createDevServices.js reads and extends.

// The browser and the SDK log these when a test goes offline or the server refuses a request on purpose.
const EXPECTED_ERROR_PATTERNS = [
  /net::ERR_(INTERNET_DISCONNECTED|NETWORK_CHANGED|FAILED)/,
  /the server responded with a status of 4\d\d/,
  /Could not reach Cloud Firestore backend/,
  // The SDK's connectivity probe, which the browser's resolver rules block.
  /ERR_NAME_NOT_RESOLVED.*\/cleardot\.gif/,
];

function installAutomation({ credentials, usesDeviceLocation }) {
  if (location.protocol !== 'http:') return;
  // Only the first load signs in, so a reload shows whether the app itself kept the session.
  const isFirstLoad = !localStorage.getItem('automation.hasLoaded');
  localStorage.setItem('automation.hasLoaded', 'true');
  globalThis.gymnookAutomation = { credentials: isFirstLoad ? credentials : null, usesDeviceLocation };
}

/** Appends each console error and uncaught exception of the browser `context` to `errors`. */
export function collectErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? String(webError.error())));
  context.on('console', (message) => {
    const text = `${message.text()} (${message.location().url})`;
    const isExpected = EXPECTED_ERROR_PATTERNS.some((pattern) => pattern.test(text));
    if (message.type() === 'error' && !isExpected) errors.push(text);
  });
}

/** Opens `path` in `page`, signed in as `user` (`{ email, password }`) or signed out if it is null. */
export async function openApp(page, user, path, { usesDeviceLocation = true } = {}) {
  const credentials = user && { email: user.email, password: user.password };
  await page.context().addInitScript(installAutomation, { credentials, usesDeviceLocation });
  await page.goto(path);
  await page.locator('#root > *').first().waitFor({ state: 'attached' });
}

/** Closes `context` after ending its listeners, which the emulator would keep evaluating on every write. */
export async function closeApp(context, { timeoutMs = 1000 } = {}) {
  await Promise.allSettled(
    context
      .pages()
      .map((page) => page.evaluate((ms) => globalThis.gymnookAutomation?.disconnect?.(ms), timeoutMs)),
  );
  await context.close();
}

/** Applies the stack clock's `offsetMs` in `page` and makes mounted screens read the time again. */
export function applyClockOffset(page, offsetMs) {
  return page.evaluate((offset) => {
    globalThis.gymnookAutomation?.clock?.setOffset(offset);
    document.dispatchEvent(new Event('visibilitychange'));
  }, offsetMs);
}

/** `preferences` is any of `{ theme, language }`. */
export function applyPreferences(page, preferences) {
  return page.evaluate((values) => globalThis.gymnookAutomation.preferences.setState(values), preferences);
}
