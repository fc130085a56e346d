import { LOGINS } from '../../../dev/seed/logins.js';
import { resolveFromRoot } from '../../../dev/stack/paths.js';
import { CONTEXT_OPTIONS } from '../browser/chromium.js';
import { applyPreferences, closeApp, collectErrors, openApp } from '../browser/openApp.js';
import { findAccessibilityProblems, findLayoutProblems, waitUntilSettled } from './inspectPage.js';

const VIEWPORT_HEIGHTS = { 360: 740, 390: 844 };
const DEFAULT_VIEWPORT_HEIGHT = 800;
const LOADING_STOP_TIMEOUT_MS = 1000;

function getViewport(width) {
  return { width, height: VIEWPORT_HEIGHTS[width] ?? DEFAULT_VIEWPORT_HEIGHT };
}

function saveScreenshot(page, stop, variant) {
  return page.screenshot({ path: resolveFromRoot('screenshots', `${stop.id}-${variant}.png`) });
}

async function switchLanguage(page, language) {
  await applyPreferences(page, { language });
  await page.waitForFunction(
    (expected) => globalThis.gymnookAutomation.activeLanguage.getState().language === expected,
    language,
  );
}

async function captureVariants(page, stop, { widths, themes, language }) {
  const problems = [];
  // The language changes after `open`, so that every stop can find its controls by their English names.
  if (language) await switchLanguage(page, language);
  for (const width of widths) {
    await page.setViewportSize(getViewport(width));
    for (const theme of themes) {
      await applyPreferences(page, { theme });
      await waitUntilSettled(page, stop.isLoading ? LOADING_STOP_TIMEOUT_MS : undefined);
      const variant = [width, theme, language].filter(Boolean).join('-');
      await saveScreenshot(page, stop, variant);
      const layoutProblems = await findLayoutProblems(page);
      const accessibilityProblems = width === widths[0] ? await findAccessibilityProblems(page) : [];
      problems.push(...[...layoutProblems, ...accessibilityProblems].map((text) => `${variant}: ${text}`));
    }
  }
  return problems;
}

/** Loads `stop` once and captures it in `variants`, whose widths share one layout. Returns the problems. */
export async function visitStop({ browser, server, demo }, stop, variants) {
  const resolveValue = (value) => (typeof value === 'function' ? value({ server, demo }) : value);
  const context = await browser.newContext({
    ...CONTEXT_OPTIONS,
    baseURL: server.devServerUrl,
    viewport: getViewport(variants.widths[0]),
    ...stop.contextOptions,
  });
  const problems = [];
  collectErrors(context, problems);
  const page = await context.newPage();
  try {
    const user = typeof stop.user === 'string' ? LOGINS[stop.user] : await resolveValue(stop.user);
    const usesDeviceLocation = Boolean(stop.usesDeviceLocation);
    await openApp(page, user, await resolveValue(stop.path), { usesDeviceLocation });
    // Until the profile loads, a tab shows the sign-in prompt; when it does, its language is applied.
    if (user) {
      await page.waitForFunction(() => globalThis.gymnookAutomation.session.getState().profile);
      await waitUntilSettled(page);
    }
    // Downloads the language now, because `open` may go offline.
    if (variants.language) {
      await switchLanguage(page, variants.language);
      await switchLanguage(page, 'en');
    }
    await stop.open?.(page, { server, demo });
    problems.push(...(await captureVariants(page, stop, variants)));
  } catch (error) {
    problems.push(error.message);
    await saveScreenshot(page, stop, `${variants.widths[0]}-failed`);
  }
  await page.unrouteAll();
  await closeApp(context);
  return problems;
}
