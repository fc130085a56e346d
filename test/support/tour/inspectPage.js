import { AxeBuilder } from '@axe-core/playwright';
import { listModules } from '../../../dev/stack/files.js';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const QUIET_PERIOD_MS = 400;
const SETTLE_TIMEOUT_MS = 15_000;
const MAX_UNBROKEN_WORD_LENGTH = 20;

const namespaces = ['errors', ...listModules('src/i18n/locales/en', '.json').map(({ name }) => name)];
const UNTRANSLATED_PATTERN = new RegExp(
  `(?<![\\w@/.-])(${namespaces.join('|')})\\.(?!csv|xlsx|json)[a-z][\\w.]+|\\{\\{\\w+\\}\\}`,
  'g',
);

/** Waits until nothing is loading and the DOM has stopped changing, or until `timeoutMs`. */
export function waitUntilSettled(page, timeoutMs = SETTLE_TIMEOUT_MS) {
  return page.evaluate(
    async ([quietPeriodMs, maxWaitMs]) => {
      const deadline = performance.now() + maxWaitMs;
      const isLoading = () =>
        document.fonts.status === 'loading' ||
        document.body.innerText.trim() === '' ||
        [...document.querySelectorAll('[aria-busy="true"], [role="progressbar"]:not([aria-valuenow])')].some(
          // A paged list keeps a spinner below the viewport for as long as it has more rows.
          (element) => element.checkVisibility() && element.getBoundingClientRect().top < innerHeight,
        ) ||
        [...document.images].some((image) => !image.complete && image.loading !== 'lazy');
      let previousHtml;
      while ((isLoading() || document.body.innerHTML !== previousHtml) && performance.now() < deadline) {
        previousHtml = document.body.innerHTML;
        await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
      }
    },
    [QUIET_PERIOD_MS, timeoutMs],
  );
}

// Runs in the browser. Text inside a horizontal scroller or a map may extend past the viewport by design.
function findOverflowingText() {
  const isInHorizontalScroller = (element) =>
    Boolean(element) &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement));
  const crossesEdge = ({ left, right }) =>
    [0, innerWidth].some((edge) => left < edge - 1 && right > edge + 1);
  const texts = [...document.querySelectorAll('[dir="auto"], input')]
    .filter((element) => !element.closest('[aria-hidden="true"], [data-testid="map"]'))
    .filter((element) => crossesEdge(element.getBoundingClientRect()) && !isInHorizontalScroller(element))
    .map((element) => element.textContent.slice(0, 40));
  return document.documentElement.scrollWidth > innerWidth ? ['the page', ...texts] : texts;
}

// Runs in the browser. Returns the words and amounts of up to `maxLength` characters that span two lines.
function findBrokenWords(maxLength) {
  const brokenWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    for (const { 0: word, index } of walker.currentNode.data.matchAll(/[\p{L}\p{M}\p{N}\p{Sc}.,]+/gu)) {
      const range = new Range();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
      const spansLines = boxes.some(({ top }) => top > boxes[0].top + boxes[0].height / 2);
      if (spansLines && word.length <= maxLength) brokenWords.push(word);
    }
  }
  return brokenWords;
}

function readInterfaceText() {
  const labels = [...document.querySelectorAll('[aria-label], [placeholder]')].flatMap((element) => [
    element.ariaLabel,
    element.placeholder,
  ]);
  return [document.body.innerText, ...labels].join('\n');
}

export async function findLayoutProblems(page) {
  const overflowingTexts = await page.evaluate(findOverflowingText);
  const brokenWords = await page.evaluate(findBrokenWords, MAX_UNBROKEN_WORD_LENGTH);
  const untranslatedKeys = (await page.evaluate(readInterfaceText)).match(UNTRANSLATED_PATTERN) ?? [];
  return [
    ...overflowingTexts.map((text) => `horizontal overflow: ${text}`),
    ...brokenWords.map((word) => `word broken across lines: ${word}`),
    ...untranslatedKeys.map((key) => `untranslated: ${key}`),
  ];
}

export async function findAccessibilityProblems(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.map(({ id, nodes }) => {
    const summary = nodes[0].failureSummary.replace(/\s+/g, ' ').slice(0, 220);
    const html = nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
    return `axe ${id} (${nodes.length}): ${summary} ${html}`;
  });
}
