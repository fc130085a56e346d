import { doc, orderBy, where } from 'firebase/firestore';
import { MAX_ACTIVE_PLANS } from '../../../functions/domain/listings/plans.js';
import { buildGymQuery } from './buildGymQuery.js';

export const DELIVERY_OUTCOMES = ['sent', 'skipped', 'failed'];

/** Includes archived plans, because their memberships still run. */
export function getEligiblePlansQuery(gymId) {
  return {
    key: ['eligiblePlans', gymId],
    build: (db) =>
      buildGymQuery(db, 'plans', gymId, where('reminderEligible', '==', true), orderBy('sortOrder')),
    pageSize: MAX_ACTIVE_PLANS,
  };
}

/** Selects one customer whose last term is on `plan` and has not ended before `today`. */
export function getPlanMemberQuery(plan, today) {
  return {
    key: ['planMember', plan.id, today],
    build: (db) =>
      buildGymQuery(
        db,
        'customers',
        plan.gymId,
        where('lastPlanId', '==', plan.id),
        where('filters', 'array-contains', 'all'),
        where('lastCoveredDate', '>=', today),
        orderBy('lastCoveredDate'),
      ),
    pageSize: 1,
  };
}

export function getPlanRulesQuery(gymId, planId) {
  return {
    key: ['reminderRules', gymId, planId],
    build: (db) => buildGymQuery(db, 'reminderRules', gymId, where('planId', '==', planId)),
  };
}

export function getOutreachesQuery(gymId) {
  return {
    key: ['outreaches', gymId],
    build: (db) => buildGymQuery(db, 'outreaches', gymId, orderBy('scheduledAt', 'desc')),
  };
}

export function getOutreachQuery(outreachId) {
  return { key: ['outreach', outreachId], build: (db) => doc(db, 'outreaches', outreachId) };
}

/** Selects the deliveries of `outreachId`, or without it those of all the gym's rules. */
export function getDeliveriesQuery(gymId, { outreachId = null, status = null }) {
  const constraints = [
    outreachId ? where('outreachId', '==', outreachId) : where('kind', '==', 'reminder'),
    ...(status ? [where('status', '==', status)] : []),
    orderBy('createdAt', 'desc'),
  ];
  return {
    key: ['deliveries', gymId, outreachId, status],
    build: (db) => buildGymQuery(db, 'deliveries', gymId, ...constraints),
  };
}

export function getLatestRemindersQuery(gymId) {
  return { ...getDeliveriesQuery(gymId, {}), key: ['latestReminders', gymId], pageSize: 10 };
}

/** Fetches `{ sentCount, skippedCount, failedCount }` for all the gym's rules. `version` forces a new count. */
export function getReminderCountsQuery(gymId, version) {
  return {
    key: ['reminderCounts', gymId, version],
    keepPrevious: true,
    async fetch(backend) {
      const [sentCount, skippedCount, failedCount] = await Promise.all(
        DELIVERY_OUTCOMES.map((status) =>
          backend.fetchCount(getDeliveriesQuery(gymId, { status }).build(backend.db)),
        ),
      );
      return { sentCount, skippedCount, failedCount };
    },
  };
}

export function getOutreachPreviewQuery(input) {
  return {
    key: ['outreachPreview', input],
    fetch: async (backend) => ({ ...(await backend.callEndpoint('previewOutreach', input)), input }),
    keepPrevious: true,
  };
}

export function getGymConsentQuery(gymId) {
  return { key: ['gymConsent', gymId], fetch: (backend) => backend.callEndpoint('getGymConsent', { gymId }) };
}
