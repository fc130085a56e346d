import { z } from 'zod';
import { readDocuments } from '../runtime/documents.js';
import { readProfile } from './profiles.js';
import { readLinkedCustomers } from './readLinkedCustomer.js';

// Each collection that a user may read, with the field that names them.
const USER_FIELDS = {
  savedGyms: 'userId',
  memberships: 'memberUserId',
  transactions: 'memberUserId',
  visits: 'memberUserId',
  messages: 'memberId',
};

// A downloaded file gets passed around, so it holds nothing that opens a door.
function omitTokens({ qrToken, pushToken, ...fields }) {
  return fields;
}

// Notes, tags and alerts are the owner's words, not the user's data.
function selectPersonalFields(customer) {
  const { gymId, name, phone, email, birthDate, emergencyName, emergencyPhone, marketingConsent, consentAt } =
    customer;
  return { gymId, name, phone, email, birthDate, emergencyName, emergencyPhone, marketingConsent, consentAt };
}

export const exportMyData = {
  access: 'user',
  schema: z.object({}),
  rateLimit: { maxCount: 5, windowMinutes: 60 },
  async handle(context) {
    const profile = await readProfile(context);
    const customers = await readLinkedCustomers(context, profile.id);
    const data = {
      exportedAt: context.now,
      profile: omitTokens(profile),
      gymRecords: customers.map(selectPersonalFields),
    };
    for (const [name, field] of Object.entries(USER_FIELDS)) {
      const documents = await readDocuments(context.db.collection(name).where(field, '==', profile.id));
      data[name] = documents.map(omitTokens);
    }
    return data;
  },
};
