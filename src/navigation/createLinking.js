import { createURL } from 'expo-linking';
import { isTab } from '../constants/tabs';
import { isPendingReturnLink } from '../services/device/hostedPage';
import { ROUTES } from './routes';

function mapPathsByName(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

/** Returns React Navigation's linking configuration: one path per screen. */
export function createLinking(appUrl) {
  const tabPaths = mapPathsByName(ROUTES.filter(({ name }) => isTab(name)));
  const stackPaths = mapPathsByName(ROUTES.filter(({ name }) => !isTab(name)));
  return {
    prefixes: [createURL('/'), appUrl],
    // The purchase may have opened its pass already, and the return link would open Checkout over it.
    filter: (url) => !isPendingReturnLink(url),
    config: { screens: { Tabs: { screens: tabPaths }, ...stackPaths } },
  };
}
