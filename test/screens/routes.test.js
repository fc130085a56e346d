import { format } from 'node:util';
import { screen, waitFor } from '@testing-library/react-native';
import { getTabRole, isTab } from '../../src/constants/tabs';
import deferredComponents from '../../src/deferredComponents';
import { i18n } from '../../src/i18n';
import { ROUTES } from '../../src/navigation/routes';
import { fixture, renderApp } from './support/renderApp';

const MAX_ERROR_LENGTH = 700;
const WAIT_OPTIONS = { timeout: 30_000, interval: 100 };

function fillParameters(path) {
  return path.replace(/\/:(\w+)(\?)?/g, (_match, name, isOptional) => {
    if (isOptional) return '';
    if (!fixture.routeParams[name]) throw new Error(`Add "${name}" to routeParams in runScreenTests.js`);
    return `/${fixture.routeParams[name]}`;
  });
}

function selectLogin({ name, access }) {
  if (name === 'CreateGym') return fixture.logins.newOwner;
  const isOwnerScreen = access === 'owner' || (isTab(name) && getTabRole(name) === 'owner');
  return isOwnerScreen ? fixture.logins.owner : fixture.logins.member;
}

function loadComponent(route) {
  return route.component ?? deferredComponents[route.name]();
}

// Transpiling a screen blocks the event loop for long enough to break an idle connection, so it goes first.
beforeAll(() => ROUTES.forEach(loadComponent));
afterEach(() => console.error.mockRestore());

test.each(ROUTES)('$name renders the demo data', async (route) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const ScreenComponent = loadComponent(route);
  await renderApp(fillParameters(route.path), selectLogin(route));

  await waitFor(() => {
    // After a crash the screen never appears, and the last assertion reports why.
    if (console.error.mock.calls.length > 0) return;
    expect(screen.UNSAFE_queryAllByType(ScreenComponent).length).toBeGreaterThan(0);
    expect(screen.queryAllByLabelText(i18n.t('kit.loading')).length).toBe(0);
  }, WAIT_OPTIONS);
  expect(screen.queryAllByText(i18n.t('kit.error.title')).length).toBe(0);
  expect(console.error.mock.calls.map((values) => format(...values).slice(0, MAX_ERROR_LENGTH))).toEqual([]);
});
