// Threads, reports, push tokens, reminders and outreach.
import { DEFAULT_OUTREACH, DEFAULT_RULE } from '../../../support/reminderFixtures.js';

function buildReminderRows({ planId, ruleId, outreachId, member }) {
  const audience = { type: 'expiring', days: 40, planId };
  return {
    createReminderRules: { input: { planId, rules: [{ ...DEFAULT_RULE, offsetDays: 1 }] } },
    updateReminderRule: {
      input: { ruleId, changes: {} },
      optionalInput: { changes: { ...DEFAULT_RULE, offsetDays: 1 } },
    },
    deleteReminderRule: { input: { ruleId } },
    previewOutreach: {
      input: { audience: DEFAULT_OUTREACH.audience, channel: 'email' },
      optionalInput: { audience, date: '2027-03-05' },
    },
    createOutreach: {
      input: DEFAULT_OUTREACH,
      optionalInput: { audience, scheduledAt: Date.parse('2027-03-05T18:00:00Z') },
    },
    cancelOutreach: { input: { outreachId } },
    getGymConsent: { caller: member, isOpenToAnyUser: true },
    setGymConsent: { caller: member, input: { marketingConsent: true } },
  };
}

export function buildMessagingRows(data) {
  const { member, imageBase64 } = data;
  const report = { reason: 'scam' };
  const reportNote = { note: 'Asked for my card number' };
  const buildThreadRows = (input, optionalInput) => [
    { caller: member, input: { memberId: member.uid, role: 'member', ...input }, optionalInput },
    { input: { memberId: member.uid, role: 'owner', ...input }, optionalInput },
  ];
  return {
    sendMessage: buildThreadRows({ text: 'Hello' }, { imageBase64 }),
    markThreadRead: buildThreadRows({ sequence: 2 }),
    setThreadBlocked: buildThreadRows({ isBlocked: true }),
    addThreadCustomer: { input: { memberId: member.uid } },
    getPrivatePhoto: { caller: member, input: { photoId: member.photoId }, optionalInput: { size: 'full' } },
    reportMessage: {
      caller: member,
      input: { ...report, messageId: member.messageId },
      optionalInput: reportNote,
    },
    reportListing: { caller: member, isOpenToAnyUser: true, input: report, optionalInput: reportNote },
    setPushToken: { caller: member, isOpenToAnyUser: true, input: { token: 'the-token-of-a-new-device' } },
    detachPushToken: { caller: null, isOpenToAnyUser: true, input: { token: member.pushToken } },
    ...buildReminderRows(data),
  };
}
