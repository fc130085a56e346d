import { randomUUID } from 'node:crypto';

/** Sells `gym`'s plan to a new customer called `name`. Returns the sale's ids and its `qrToken`. */
export async function sellPass(gym, name, saleOverrides) {
  const qrToken = randomUUID();
  const sale = { customer: { name }, planId: gym.planId, method: 'cash', qrToken, ...saleOverrides };
  return { ...(await gym.call('sellMembership', sale)), qrToken };
}

export async function linkAccount(server, gym, customerId, user) {
  const { code } = await gym.call('createClaimCode', { customerId });
  await server.call('redeemClaimCode', { code }, user.uid);
}
