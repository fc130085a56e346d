// Sets `demo.enquirerId`, an account that wrote to the owner login's gym and is not its customer.
import { readFile } from 'node:fs/promises';
import { HOUR_MS } from '../../../functions/domain/calendar.js';
import { updateCustomer } from '../../../functions/domain/memberships/account.js';
import { commitCustomer } from '../../../functions/memberships/commitCustomer.js';
import { INBOX_CONVERSATIONS, MEMBER_CONVERSATIONS } from '../conversations.js';
import { LOGINS } from '../logins.js';

async function seedThread({ server, now }, { gymId, ownerId }, memberId, messages) {
  for (const [hoursAgo, role, text, photoName] of messages) {
    server.clock.set(now - Math.round(hoursAgo * HOUR_MS));
    const senderId = role === 'owner' ? ownerId : memberId;
    const imageBase64 =
      photoName && (await readFile(new URL(`../photos/${photoName}`, import.meta.url), 'base64'));
    const { sequence } = await server.call(
      'sendMessage',
      { gymId, memberId, role, text, imageBase64 },
      senderId,
    );
    await server.call('markThreadRead', { gymId, memberId, role, sequence }, senderId);
  }
  server.clock.set(now);
}

async function createCustomerUser({ server, demo }, gym, standing) {
  const candidates = await server.list('customers', { gymId: gym.id, standing, userId: null, owedMinor: 0 });
  // The customers in demo.customers stay unlinked, because the screen tour relies on their state.
  const reservedIds = Object.values(demo.customers).map(({ customerId }) => customerId);
  const customer = candidates.find(({ id }) => !reservedIds.includes(id));
  const user = await server.createUser({ displayName: customer.name });
  await server.db.runTransaction((transaction) =>
    commitCustomer(server.createContext({ gym }), transaction, customer.id, (account) =>
      updateCustomer(account, { userId: user.uid }),
    ),
  );
  return user;
}

export default async function seedMessaging(seed) {
  const { server, demo } = seed;
  for (const [gymName, messages] of Object.entries(MEMBER_CONVERSATIONS)) {
    await seedThread(seed, demo.gyms[gymName], LOGINS.member.uid, messages);
  }

  const gym = await server.read('gyms', demo.gymId);
  for (const { name, standing, messages } of INBOX_CONVERSATIONS) {
    const { uid } = await (name
      ? server.createUser({ displayName: name })
      : createCustomerUser(seed, gym, standing));
    if (name) demo.enquirerId ??= uid;
    await seedThread(seed, { gymId: gym.id, ownerId: gym.ownerId }, uid, messages);
  }
}
