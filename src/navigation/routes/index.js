// Every screen, as { name, path, access: 'guest' | 'user' | 'owner' }.
// A guest's entry screens have a `component`. The others are listed in src/deferredComponents.js.
import accounts from './accounts';
import books from './books';
import customers from './customers';
import desk from './desk';
import discover from './discover';
import listings from './listings';
import memberships from './memberships';
import messaging from './messaging';
import payments from './payments';
import reminders from './reminders';

export const ROUTES = [
  accounts,
  books,
  customers,
  desk,
  discover,
  listings,
  memberships,
  messaging,
  payments,
  reminders,
].flat();
