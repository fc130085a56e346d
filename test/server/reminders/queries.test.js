import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDocs } from 'firebase/firestore';
import {
  getDeliveriesQuery,
  getEligiblePlansQuery,
  getOutreachesQuery,
  getPlanMemberQuery,
  getPlanRulesQuery,
} from '../../../src/services/backend/reminders.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createReminderGym } from '../../support/reminderFixtures.js';

const server = await createTestServer();
const gym = await createReminderGym(server);
const member = await server.createUser();
await gym.addMember({ userId: member.uid });
await gym.addRule({ offsetDays: 30 });
await server.runJob('queueReminders');
await server.runJob('sendDeliveries');
const { id: outreachId, gymId } = await gym.createOutreach();

const QUERIES = {
  'eligible plans': getEligiblePlansQuery(gymId),
  'members of a plan': getPlanMemberQuery({ id: gym.planId, gymId }, '2027-03-01'),
  rules: getPlanRulesQuery(gymId, gym.planId),
  outreaches: getOutreachesQuery(gymId),
  reminders: getDeliveriesQuery(gymId, {}),
  'sent reminders': getDeliveriesQuery(gymId, { status: 'sent' }),
  'outreach deliveries': getDeliveriesQuery(gymId, { outreachId }),
  'sent outreach deliveries': getDeliveriesQuery(gymId, { outreachId, status: 'sent' }),
};

for (const [name, { build }] of Object.entries(QUERIES)) {
  test(`the owner lists the ${name}, and the member cannot`, async () => {
    assert.equal((await getDocs(build(server.getClientDb(gym.owner.uid)))).size, 1);
    await assert.rejects(getDocs(build(server.getClientDb(member.uid))), { code: 'permission-denied' });
  });
}
