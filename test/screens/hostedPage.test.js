import { createLinking } from '../../src/navigation/createLinking';
import { openHostedPage } from '../../src/services/device/hostedPage';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: async () => ({ type: 'dismiss' }) }));
jest.mock('../../src/navigation/routes', () => ({ ROUTES: [] }));

const PAGE_URL = 'https://pay.example/session';
const RETURN_URL = 'gymnook://checkout/gym/plan';
const RETURN_LINK = `${RETURN_URL}?outcome=submitted`;
const { filter: shouldNavigate } = createLinking('https://gymnook.example');

test('the navigator ignores the return link of an open payment page', async () => {
  const outcomePromise = openHostedPage(PAGE_URL, RETURN_URL);

  expect(shouldNavigate(RETURN_LINK)).toBe(false);
  await outcomePromise;
});

test('the navigator follows a return link that arrives after the page was dismissed', async () => {
  await openHostedPage(PAGE_URL, RETURN_URL);

  expect(shouldNavigate(RETURN_LINK)).toBe(true);
});
