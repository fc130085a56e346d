import { z } from 'zod';
import { assertReason } from '../domain/ReasonError.js';
import {
  areRulesEquivalent,
  getNextSendInstant,
  MAX_RULES_PER_PLAN,
  ruleSchema,
} from '../domain/reminders/rules.js';
import { gymInputSchema, gymRequestSchema, idSchema } from '../domain/schemas.js';
import { readDocuments, readGymDocument } from '../runtime/documents.js';
import { runOnce } from '../runtime/runOnce.js';
import { assertChannelAvailable } from './assertChannelAvailable.js';

const ruleInputSchema = gymInputSchema.extend({ ruleId: idSchema });

function readPlanRules({ db, gym }, planId, transaction) {
  const query = db.collection('reminderRules').where('gymId', '==', gym.id).where('planId', '==', planId);
  return readDocuments(query, transaction);
}

function assertNoEquivalentRule(rule, otherRules) {
  assertReason(!otherRules.some((other) => areRulesEquivalent(rule, other)), 'duplicate_rule');
}

export const createReminderRules = {
  access: 'owner',
  schema: gymRequestSchema.extend({
    planId: idSchema,
    rules: z.array(ruleSchema).min(1).max(MAX_RULES_PER_PLAN),
  }),
  handle: (context, { requestId, planId, rules }) =>
    runOnce(context, requestId, async (transaction) => {
      const { db, gym, now } = context;
      const plan = await readGymDocument(context, 'plans', planId, transaction);
      assertReason(plan.reminderEligible, 'plan_not_reminder_eligible');
      const storedRules = await readPlanRules(context, planId, transaction);
      assertReason(storedRules.length + rules.length <= MAX_RULES_PER_PLAN, 'too_many_rules', {
        max: MAX_RULES_PER_PLAN,
      });

      const nextRunAt = getNextSendInstant(now, gym.timeZone);
      const ruleIds = rules.map((rule, index) => {
        assertChannelAvailable(context, rule.channel);
        assertNoEquivalentRule(rule, [...storedRules, ...rules.slice(0, index)]);
        const reference = db.collection('reminderRules').doc();
        transaction.create(reference, {
          ...rule,
          gymId: gym.id,
          planId,
          nextRunAt: rule.enabled ? nextRunAt : null,
          createdAt: now,
        });
        return reference.id;
      });
      return { ruleIds };
    }),
};

/** A rule that is switched on or moved to another day starts afresh, so that it has no missed days to catch up. */
function getNextRunAt({ gym, now }, storedRule, rule) {
  if (!rule.enabled) return null;
  const isUnchanged = storedRule.enabled && areRulesEquivalent(storedRule, rule);
  return isUnchanged ? storedRule.nextRunAt : getNextSendInstant(now, gym.timeZone);
}

export const updateReminderRule = {
  access: 'owner',
  schema: ruleInputSchema.extend({ changes: ruleSchema.partial() }),
  handle: (context, { ruleId, changes }) =>
    context.db.runTransaction(async (transaction) => {
      const storedRule = await readGymDocument(context, 'reminderRules', ruleId, transaction);
      const planRules = await readPlanRules(context, storedRule.planId, transaction);
      const rule = { ...storedRule, ...changes };
      if (rule.enabled) assertChannelAvailable(context, rule.channel);
      assertNoEquivalentRule(
        rule,
        planRules.filter(({ id }) => id !== ruleId),
      );
      const nextRunAt = getNextRunAt(context, storedRule, rule);
      transaction.update(context.db.collection('reminderRules').doc(ruleId), { ...changes, nextRunAt });
    }),
};

export const deleteReminderRule = {
  access: 'owner',
  schema: gymRequestSchema.extend({ ruleId: idSchema }),
  handle: (context, { requestId, ruleId }) =>
    runOnce(context, requestId, async (transaction) => {
      await readGymDocument(context, 'reminderRules', ruleId, transaction);
      transaction.delete(context.db.collection('reminderRules').doc(ruleId));
    }),
};
