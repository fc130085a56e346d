// Gives the owner login's gym its rules, a few days of reminders and three outreaches. Sets `demo.outreachIds`.
import { addDays, getInstant } from '../../../functions/domain/calendar.js';

const HISTORY_DAY_COUNT = 5;

const ENDS_SOON =
  'Hi {name}, your {plan} membership ends on {endDate}. Renew at the desk or in the app to keep your streak going.';
const LAST_CALL = '{name}, tomorrow is the last day of your {plan} membership.';
const ENDED = 'Hi {name}, your membership ended on {endDate}. Your rack is here whenever you are.';

const RULES_BY_PLAN = {
  monthly: [
    { trigger: 'before_end', offsetDays: 7, channel: 'email', template: ENDS_SOON, enabled: true },
    { trigger: 'before_end', offsetDays: 1, channel: 'sms', template: LAST_CALL, enabled: true },
    { trigger: 'after_end', offsetDays: 3, channel: 'email', template: ENDED, enabled: true },
  ],
  annual: [
    { trigger: 'before_end', offsetDays: 30, channel: 'email', template: ENDS_SOON, enabled: true },
    { trigger: 'before_end', offsetDays: 7, channel: 'push', template: ENDS_SOON, enabled: false },
  ],
};

const OUTREACHES = {
  news: {
    dayOffset: -4,
    audience: { type: 'expiring', days: 14 },
    channel: 'email',
    template:
      'Hi {name}, two new deadlift platforms open on Saturday. Renew by {endDate} and bring a friend for free.',
  },
  winBack: {
    dayOffset: -1,
    audience: { type: 'expired', days: 30 },
    channel: 'sms',
    template: 'We miss you, {name}! Come back this week and your first session is on us.',
  },
  scheduled: {
    dayOffset: 3,
    audience: { type: 'active' },
    channel: 'email',
    template: "Hi {name}, our members' meet is in two weeks. Sign up at the desk to lift, load or cheer.",
  },
};

export default async function seedReminders({ server, demo, now, today }) {
  const { id: gymId, ownerId, timeZone } = await server.read('gyms', demo.gymId);
  const callAsOwner = (name, input) => server.call(name, { gymId, ...input }, ownerId);
  const getInstantOnDay = (dayOffset, time) => getInstant(addDays(today, dayOffset), time, timeZone);

  server.clock.set(getInstantOnDay(-HISTORY_DAY_COUNT, '08:00'));
  for (const [planKey, rules] of Object.entries(RULES_BY_PLAN)) {
    await callAsOwner('createReminderRules', { planId: demo.planIds[planKey], rules });
  }
  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset < 0; dayOffset += 1) {
    server.clock.set(getInstantOnDay(dayOffset, '09:00'));
    await server.runJob('queueReminders');
    await server.runJob('sendDeliveries');
  }

  demo.outreachIds = {};
  for (const [key, { dayOffset, ...outreach }] of Object.entries(OUTREACHES)) {
    const scheduledAt = getInstantOnDay(dayOffset, '11:30');
    server.clock.set(Math.min(scheduledAt, now));
    demo.outreachIds[key] = (await callAsOwner('createOutreach', { ...outreach, scheduledAt })).outreachId;
  }
}
