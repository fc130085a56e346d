import { FieldValue } from 'firebase-admin/firestore';
import { listAvailableChannels, readRecipients } from '../deliveries/recipients.js';
import { sendDueDeliveries } from '../deliveries/sendDeliveries.js';
import { DAY_MS, getLocalDate, MINUTE_MS } from '../domain/calendar.js';
import { assertReason } from '../domain/ReasonError.js';
import {
  audienceSchema,
  MAX_OUTREACHES_PER_DAY,
  MAX_RECIPIENT_COUNT,
  MAX_SCHEDULE_DAYS,
  outreachSchema,
} from '../domain/reminders/outreach.js';
import { channelSchema, routeDelivery } from '../domain/reminders/routing.js';
import { getTemplateValues } from '../domain/reminders/template.js';
import { dateSchema, gymInputSchema, gymRequestSchema, idSchema } from '../domain/schemas.js';
import { readDocument, readGymDocument } from '../runtime/documents.js';
import { getTranslator } from '../runtime/getTranslator.js';
import { runOnce } from '../runtime/runOnce.js';
import { assertChannelAvailable } from './assertChannelAvailable.js';
import { findAudience } from './audiences.js';
import { refreshOutreach, startOutreach } from './runOutreach.js';

// The owner waits for about this long at most; the delivery job sends the rest.
const IMMEDIATE_SEND_LIMIT_MS = 8000;

/** The counter of the outreaches that are sent on the gym's `date`. */
function getDailyCounterReference({ db, gym }, date) {
  return db.collection('outreachCounters').doc(`${gym.id}_${date}`);
}

async function countRemainingOutreaches(context, date, transaction) {
  const counter = await readDocument(getDailyCounterReference(context, date), transaction);
  return MAX_OUTREACHES_PER_DAY - (counter?.count ?? 0);
}

function getSample({ customer, language }) {
  return {
    values: getTemplateValues(customer, language),
    smsFooter: getTranslator(language)('deliveries.smsOptOut'),
  };
}

export const previewOutreach = {
  access: 'owner',
  schema: gymInputSchema.extend({
    audience: audienceSchema,
    channel: channelSchema,
    date: dateSchema.nullish(),
  }),
  async handle(context, { audience, channel, date }) {
    if (audience.planId) await readGymDocument(context, 'plans', audience.planId);
    const sendDate = date ?? getLocalDate(context.now, context.gym.timeZone);
    const [{ count, isTooLarge, readCustomers }, remainingOutreachCount] = await Promise.all([
      findAudience(context, audience, sendDate),
      countRemainingOutreaches(context, sendDate),
    ]);
    const customers = isTooLarge ? [] : await readCustomers();
    const recipients = await readRecipients(
      context,
      customers.map((customer) => ({ customer, gym: context.gym })),
    );

    const reachableRecipients = [];
    const skippedCounts = {};
    for (const recipient of recipients) {
      const { reason } = routeDelivery(
        { kind: 'outreach', channel },
        recipient,
        listAvailableChannels(context),
      );
      if (reason) skippedCounts[reason] = (skippedCounts[reason] ?? 0) + 1;
      else reachableRecipients.push(recipient);
    }
    return {
      recipientCount: count,
      reachableCount: reachableRecipients.length,
      skippedCounts,
      remainingOutreachCount,
      sample: reachableRecipients.length > 0 ? getSample(reachableRecipients[0]) : null,
    };
  },
};

function assertSendTime({ now }, scheduledAt) {
  assertReason(scheduledAt >= now - MINUTE_MS, 'send_time_passed');
  assertReason(scheduledAt <= now + (MAX_SCHEDULE_DAYS + 1) * DAY_MS, 'send_time_too_late', {
    max: MAX_SCHEDULE_DAYS,
  });
}

async function scheduleOutreach(context, transaction, { audience, channel, template, scheduledAt }) {
  const { db, gym, now } = context;
  assertChannelAvailable(context, channel);
  assertReason(gym.status !== 'suspended', 'outreach_suspended');
  assertSendTime(context, scheduledAt);

  const plan = audience.planId && (await readGymDocument(context, 'plans', audience.planId));
  const date = getLocalDate(scheduledAt, gym.timeZone);
  const { count, isTooLarge } = await findAudience(context, audience, date);
  assertReason(!isTooLarge, 'too_many_recipients', { recipientCount: count, max: MAX_RECIPIENT_COUNT });
  assertReason(count > 0 || scheduledAt > now, 'no_recipients');
  const remainingCount = await countRemainingOutreaches(context, date, transaction);
  assertReason(remainingCount > 0, 'outreach_limit_reached', { max: MAX_OUTREACHES_PER_DAY });

  const counter = { count: FieldValue.increment(1), deleteAfter: new Date(scheduledAt + 7 * DAY_MS) };
  transaction.set(getDailyCounterReference(context, date), counter, { merge: true });
  const reference = db.collection('outreaches').doc();
  transaction.create(reference, {
    gymId: gym.id,
    audience,
    planName: plan?.name ?? null,
    channel,
    template,
    scheduledAt,
    date,
    dueAt: scheduledAt,
    status: 'scheduled',
    failureReason: null,
    recipientCount: count,
    sentCount: 0,
    skippedCount: 0,
    failedCount: 0,
    createdAt: now,
    cancelledAt: null,
  });
  return reference.id;
}

export const createOutreach = {
  access: 'owner',
  schema: gymRequestSchema.extend(outreachSchema.shape),
  options: { timeoutSeconds: 300 },
  async handle(context, { requestId, ...input }) {
    const outreachId = await runOnce(context, requestId, (transaction) =>
      scheduleOutreach(context, transaction, { ...input, scheduledAt: input.scheduledAt ?? context.now }),
    );
    const outreach = await readGymDocument(context, 'outreaches', outreachId);
    if (outreach.scheduledAt <= context.now) {
      await startOutreach(context, outreach);
      await sendDueDeliveries(context, { outreachId, timeLimitMs: IMMEDIATE_SEND_LIMIT_MS });
      await refreshOutreach(context, outreachId);
    }
    return { outreachId };
  },
};

export const cancelOutreach = {
  access: 'owner',
  schema: gymInputSchema.extend({ outreachId: idSchema }),
  handle: (context, { outreachId }) =>
    context.db.runTransaction(async (transaction) => {
      const { status, cancelledAt, date } = await readGymDocument(
        context,
        'outreaches',
        outreachId,
        transaction,
      );
      if (cancelledAt) return;
      assertReason(status === 'scheduled', 'outreach_already_started');
      transaction.update(context.db.collection('outreaches').doc(outreachId), {
        cancelledAt: context.now,
        dueAt: null,
      });
      transaction.set(
        getDailyCounterReference(context, date),
        { count: FieldValue.increment(-1) },
        { merge: true },
      );
    }),
};
