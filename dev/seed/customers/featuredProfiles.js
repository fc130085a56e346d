// Scripted customers, one for each state that a record can be in. simulateCustomer() describes the fields.
import { addEvent, updateCustomer } from '../../../functions/domain/memberships/account.js';
import { giftDays } from '../../../functions/domain/memberships/adjustments.js';
import { cancelMembership } from '../../../functions/domain/memberships/cancellation.js';
import { refundDeskPayment } from '../../../functions/domain/memberships/refunds.js';
import { voidSale } from '../../../functions/domain/memberships/voids.js';
import { LOGINS } from '../logins.js';

function archiveCustomer(account, _input, ruleContext) {
  return addEvent(
    updateCustomer(account, { archivedAt: ruleContext.now }),
    { type: 'archived' },
    ruleContext,
  );
}

const renewMonthly = (desk) => desk.sellPlan('monthly');

export const FEATURED_PROFILES = {
  member: {
    details: { name: LOGINS.member.displayName, email: LOGINS.member.email, tags: ['Powerlifting'] },
    userId: LOGINS.member.uid,
    planKey: 'quarterly',
    joinedDaysAgo: 205,
    visitsPerWeek: 3,
    actions: { 117: (desk) => desk.sellPlan('annual') },
  },
  expiring: {
    details: { name: 'Amara Okafor', tags: ['Mornings', 'Student'], marketingConsent: true },
    planKey: 'monthly',
    joinedDaysAgo: 118,
    visitsPerWeek: 3.5,
    actions: {
      90: renewMonthly,
      60: renewMonthly,
      30: renewMonthly,
      5: (desk) => desk.applyRule(addEvent, { type: 'note_added', note: 'Asked about the annual plan' }),
    },
  },
  frozen: {
    details: { name: 'Bjørn Lund' },
    planKey: 'annual',
    joinedDaysAgo: 160,
    actions: { 10: (desk) => desk.freezeDays(21, 'Visiting family in Bergen') },
  },
  owing: {
    details: { name: 'Dev Patel', alert: 'Left a lifting belt at the desk.' },
    joinedDaysAgo: 12,
    visitsPerWeek: 4,
    actions: { 12: (desk) => desk.sellPlan('quarterly', { paidMinor: 7500 }) },
  },
  pack: { details: { name: 'Erin Walsh' }, planKey: 'pack', joinedDaysAgo: 8, visitsPerWeek: 4 },
  expired: { details: { name: 'Haruto Sato' }, planKey: 'monthly', joinedDaysAgo: 41 },
  absent: { details: { name: 'José Márquez' }, planKey: 'annual', joinedDaysAgo: 140, absentDays: 19 },
  renewed: {
    details: { name: 'Lena Kowalski' },
    planKey: 'monthly',
    joinedDaysAgo: 24,
    actions: { 1: renewMonthly },
  },
  renewedToday: {
    details: { name: 'Colette Marchand', tags: ['Mornings'] },
    planKey: 'quarterly',
    joinedDaysAgo: 87,
    usualHour: 6,
    actions: { 0: (desk) => desk.sellPlan('annual') },
  },
  upcoming: {
    details: { name: 'Noah Brandt' },
    joinedDaysAgo: 1,
    actions: { 1: (desk) => desk.sellPlan('monthly', { startDate: desk.getDateAfter(6) }) },
  },
  trial: { details: { name: 'Ines Duarte' }, planKey: 'trial', joinedDaysAgo: 2 },
  usedUp: { details: { name: 'Tomás Ferreira' }, planKey: 'pack', joinedDaysAgo: 40, visitsPerWeek: 5 },
  noPlan: { details: { name: 'Ruth Adler', notes: 'Toured the gym with a friend.' }, joinedDaysAgo: 3 },
  changedPlan: {
    details: { name: 'Malik Turner' },
    planKey: 'monthly',
    joinedDaysAgo: 55,
    actions: {
      44: (desk) => desk.changePlan('annual'),
      9: (desk) => desk.applyToLastSale(giftDays, { dayCount: 14, note: 'Brought a friend' }),
    },
  },
  cancelling: {
    details: { name: 'Sienna Cole' },
    planKey: 'annual',
    joinedDaysAgo: 150,
    actions: {
      4: (desk) =>
        desk.applyToLastSale(cancelMembership, { lastDate: desk.getDateAfter(24), note: 'Moving to Denver' }),
      3: (desk) => desk.applyToLastSale(refundDeskPayment, { amountMinor: 15000 }),
    },
  },
  refunded: {
    details: { name: 'Owen Price' },
    planKey: 'monthly',
    joinedDaysAgo: 17,
    actions: { 15: (desk) => desk.applyToLastSale(refundDeskPayment, { note: 'Hurt his back at work' }) },
  },
  voided: {
    details: { name: 'Farida Karimi', tags: ['Student'] },
    planKey: 'monthly',
    joinedDaysAgo: 7,
    actions: {
      6(desk) {
        desk.applyToLastSale(voidSale, { note: 'Should have been the student price' });
        desk.sellPlan('student');
      },
    },
  },
  archived: {
    details: { name: 'Walter Hayes' },
    planKey: 'quarterly',
    joinedDaysAgo: 330,
    actions: { 120: (desk) => desk.applyRule(archiveCustomer) },
  },
};
