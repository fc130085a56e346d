import { sendDueDeliveries } from '../deliveries/sendDeliveries.js';
import { MINUTE_MS } from '../domain/calendar.js';
import { runJobSteps } from '../runtime/jobSteps.js';
import { getGymConsent, setGymConsent } from './consent.js';
import { smsInbound, unsubscribe } from './optOutRoutes.js';
import { cancelOutreach, createOutreach, previewOutreach } from './outreachEndpoints.js';
import { queueReminders } from './queueReminders.js';
import { createReminderRules, deleteReminderRule, updateReminderRule } from './ruleEndpoints.js';
import { refreshOutreach, startOutreach } from './runOutreach.js';

// Ends well before the function's timeout, which would leave claimed deliveries with an unknown outcome.
const SEND_LIMIT_MS = 3 * MINUTE_MS;

function forEachDueOutreach(context, handleOutreach) {
  const query = context.db.collection('outreaches').where('dueAt', '<=', context.now).orderBy('dueAt');
  return runJobSteps(context, query, handleOutreach);
}

async function sendDeliveries(context) {
  await forEachDueOutreach(context, (outreach) => startOutreach(context, outreach));
  await sendDueDeliveries(context, { timeLimitMs: SEND_LIMIT_MS });
  await forEachDueOutreach(context, ({ id }) => refreshOutreach(context, id));
}

export const endpoints = {
  cancelOutreach,
  createOutreach,
  createReminderRules,
  deleteReminderRule,
  getGymConsent,
  previewOutreach,
  setGymConsent,
  updateReminderRule,
};

export const routes = { smsInbound, unsubscribe };

export const jobs = {
  queueReminders: { intervalMinutes: 15, run: queueReminders },
  sendDeliveries: { intervalMinutes: 1, run: sendDeliveries },
};
