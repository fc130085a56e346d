import pMap from 'p-map';
import {
  buildCustomerDelivery,
  queueDelivery,
  requireUnchanged,
  tryConditionalWrite,
} from '../deliveries/deliveryRecords.js';
import { readDocumentsById } from '../deliveries/readDocumentsById.js';
import { HOUR_MS } from '../domain/calendar.js';
import { canGymSend } from '../domain/reminders/routing.js';
import { getDueEndDates, getNextSendInstant, isReminderApplicable } from '../domain/reminders/rules.js';
import { convertSnapshot, forEachPage } from '../runtime/documents.js';
import { tryJobStep } from '../runtime/jobSteps.js';
import { buildPlanCustomersQuery } from './audiences.js';

export const RULE_PAGE_SIZE = 100;
const RULE_CONCURRENCY = 10;
// A rule runs again during the day for memberships that were sold or changed since the morning.
const RULE_INTERVAL_MS = HOUR_MS;

async function queueRuleDeliveries(context, rule, gym, plan) {
  const { db, now } = context;
  const { id: ruleId, channel, template } = rule;
  const query = buildPlanCustomersQuery(db, plan, {
    filter: 'all',
    ...getDueEndDates(rule, now, gym.timeZone),
  });
  await forEachPage(query, async (customers) => {
    const memberships = await readDocumentsById(
      db,
      'memberships',
      customers.map((customer) => customer.lastMembershipId),
    );
    const dueCustomers = customers.filter((customer) => {
      const membership = memberships.get(customer.lastMembershipId);
      return membership && isReminderApplicable(rule, customer, membership, gym.timeZone);
    });
    await Promise.all(
      dueCustomers.map((customer) => {
        const delivery = buildCustomerDelivery(context, customer, {
          kind: 'reminder',
          ruleId,
          channel,
          template,
        });
        // The id makes it once per rule and term.
        return queueDelivery(context, `${ruleId}_${customer.lastMembershipId}`, delivery);
      }),
    );
  });
}

async function runRules(context, snapshots) {
  const { db, now } = context;
  const [gyms, plans] = await Promise.all([
    readDocumentsById(
      db,
      'gyms',
      snapshots.map((snapshot) => snapshot.get('gymId')),
    ),
    readDocumentsById(
      db,
      'plans',
      snapshots.map((snapshot) => snapshot.get('planId')),
    ),
  ]);

  async function runRule(snapshot) {
    const rule = convertSnapshot(snapshot);
    const gym = gyms.get(rule.gymId);
    const plan = plans.get(rule.planId);
    if (canGymSend(gym) && plan?.reminderEligible) await queueRuleDeliveries(context, rule, gym, plan);
    const nextRunAt = gym ? getNextSendInstant(now + RULE_INTERVAL_MS, gym.timeZone) : null;
    await tryConditionalWrite(snapshot.ref.update({ nextRunAt }, requireUnchanged(snapshot)));
  }

  await pMap(snapshots, (snapshot) => tryJobStep(context, snapshot.id, () => runRule(snapshot)), {
    concurrency: RULE_CONCURRENCY,
  });
}

/** Queues a delivery for each customer whom a due rule applies to. The sender holds them to the send window. */
export async function queueReminders(context) {
  const query = context.db
    .collection('reminderRules')
    .where('nextRunAt', '<=', context.now)
    .limit(RULE_PAGE_SIZE);
  let page = await query.get();
  while (!page.empty) {
    await runRules(context, page.docs);
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}
