// A gym with a document of every kind, created through the endpoints on 1 March 2027.
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../functions/domain/calendar.js';
import { createImageBase64 } from './createImage.js';
import { createPaymentFixtures } from './createPaymentFixtures.js';
import { createThreadFixture } from './createThreadFixture.js';
import { sellPass } from './deskFixtures.js';
import { createMemberCsv, importCsv } from './importHelpers.js';
import { DEFAULT_OUTREACH, DEFAULT_RULE } from './reminderFixtures.js';

/** A member who bought online and has a thread with a message from each side. */
async function addMember(server, gym, imageBase64) {
  const { member, sendAs } = await createThreadFixture(server, gym);
  const purchase = await createPaymentFixtures(server).buyPlan(gym, member);
  const { customerId, qrToken } = await server.read('memberships', purchase.membershipId);
  const pushToken = randomUUID();
  await server.call('setPushToken', { token: pushToken }, member.uid);
  await sendAs('member', 'Do you have a squat rack?');
  const { messageId } = await sendAs('owner', 'Yes, twelve.', { imageBase64 });
  const { photo } = await server.read('messages', messageId);
  return { ...member, ...purchase, customerId, qrToken, pushToken, messageId, photoId: photo.id };
}

/** A desk customer who has a debt, a visit, a note, a tag and a claim code. */
async function addDebtor(server, gym) {
  const sale = await sellPass(gym, 'Dana Debtor', { paidMinor: 1000 });
  const { customerId } = sale;
  const { visitId } = await gym.call('checkIn', { customerId });
  const { code: claimCode } = await gym.call('createClaimCode', { customerId });
  await gym.call('tagCustomers', { customerIds: [customerId], addedTags: ['Student'] });
  await gym.call('addCustomerNote', { customerId, note: 'Pays on Fridays' });
  const [{ id: noteId }] = await server.list('customerEvents', { customerId, type: 'note_added' });
  return { ...sale, visitId, claimCode, noteId };
}

async function addChangedSale(gym, name, endpointName, input) {
  const sale = await sellPass(gym, name);
  await gym.call(endpointName, { ...sale, ...input });
  return sale;
}

export async function createPopulatedGym(server) {
  const { createOnlineGym, startCheckout } = createPaymentFixtures(server);
  const gym = await createOnlineGym();
  const imageBase64 = await createImageBase64();
  const archivedPlanId = await gym.createPlan({ name: 'Founders' });
  await gym.call('archivePlan', { planId: archivedPlanId });
  const { photoId } = await gym.call('uploadGymPhoto', { imageBase64 });
  const { ruleIds } = await gym.call('createReminderRules', { planId: gym.planId, rules: [DEFAULT_RULE] });
  const scheduledAt = server.clock.now() + DAY_MS;
  const { outreachId } = await gym.call('createOutreach', { ...DEFAULT_OUTREACH, scheduledAt });
  const { code: transferCode } = await gym.call('offerGymTransfer');
  return {
    ...gym,
    archivedPlanId,
    photoId,
    ruleId: ruleIds[0],
    outreachId,
    transferCode,
    member: await addMember(server, gym, imageBase64),
    pendingBuyer: await startCheckout(gym, (await server.createUser({ displayName: 'Pat Pending' })).uid),
    debtor: await addDebtor(server, gym),
    frozenSale: await addChangedSale(gym, 'Fran Frozen', 'freezeMembership', {
      startDate: '2027-03-01',
      endDate: '2027-03-10',
    }),
    cancelledSale: await addChangedSale(gym, 'Cal Cancelled', 'cancelMembership', {
      lastDate: '2027-03-20',
      writeOff: false,
    }),
    importId: await importCsv(gym, createMemberCsv(1)),
  };
}
