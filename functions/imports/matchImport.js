import { EXISTING_MATCH, matchPeople } from '../domain/imports/matching.js';
import { forEachPage, readDocuments } from '../runtime/documents.js';
import { hashWithSecret } from '../runtime/hashWithSecret.js';
import { queryGymImports } from './importDocuments.js';

const CUSTOMER_PAGE_SIZE = 5000;

export function getFingerprint(context, people) {
  const identities = people.map(({ name, phone, email }) => JSON.stringify([name, phone, email]));
  return hashWithSecret(context, 'import', identities.sort().join());
}

async function readCustomerIdentities({ db, gym }) {
  const customers = [];
  const query = db.collection('customers').where('gymId', '==', gym.id).select('name', 'phone', 'email');
  await forEachPage(query, (page) => customers.push(...page), CUSTOMER_PAGE_SIZE);
  return customers;
}

/** Returns one match per person, as matchPeople does, against the gym's current customers. */
export async function matchImport(context, people) {
  // Recognising the whole file also covers its people who have no contact, or were renamed or erased since.
  const sameFileQuery = queryGymImports(context)
    .where('fingerprint', '==', getFingerprint(context, people))
    .where('status', '==', 'completed');
  const [sameFileImport] = await readDocuments(sameFileQuery.limit(1));
  if (sameFileImport) return people.map(() => EXISTING_MATCH);
  return matchPeople(people, await readCustomerIdentities(context));
}
