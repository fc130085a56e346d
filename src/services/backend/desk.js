import { orderBy, where } from 'firebase/firestore';
import { addDuration, DAY_MS, getInstant } from '../../../functions/domain/calendar.js';
import { CHECK_IN_INTERVAL_MS } from '../../../functions/domain/memberships/admission.js';
import { buildGymQuery } from './buildGymQuery.js';
import { getCustomerListQuery } from './customers.js';

const EXPIRING_PAGE_SIZE = 3;
const ARRIVALS_PAGE_SIZE = 5;
const MAX_VISITS_PER_MONTH = (32 * DAY_MS) / CHECK_IN_INTERVAL_MS;

/** The few customers whose cover ends soonest. */
export function getExpiringQuery(gymId) {
  const { build } = getCustomerListQuery(gymId, { filter: 'expiring', sort: 'endDate' });
  return { key: ['expiringCustomers', gymId], build, pageSize: EXPIRING_PAGE_SIZE };
}

/** A different `revision` (any JSON value) counts again. */
export function getExpiringCountQuery(gymId, revision) {
  return {
    key: ['expiringCount', gymId, revision],
    fetch: (backend) => backend.fetchCount(getExpiringQuery(gymId).build(backend.db)),
    keepPrevious: true,
  };
}

/** The customers who checked in on `today`, latest first. */
export function getArrivalsQuery(gym, today) {
  return {
    key: ['arrivals', gym.id, today],
    build: (db) =>
      buildGymQuery(
        db,
        'customers',
        gym.id,
        where('filters', 'array-contains', 'all'),
        where('lastVisitAt', '>=', getInstant(today, '00:00', gym.timeZone)),
        orderBy('lastVisitAt', 'desc'),
      ),
    pageSize: ARRIVALS_PAGE_SIZE,
  };
}

/** One person's visits in a month, as one page. The owner passes `customerId`; a member passes `memberUserId`. */
export function getMonthVisitsQuery({ gymId, timeZone, customerId, memberUserId }, monthStart) {
  return {
    key: ['monthVisits', gymId, customerId ?? memberUserId, monthStart],
    build: (db) =>
      buildGymQuery(
        db,
        'visits',
        gymId,
        customerId ? where('customerId', '==', customerId) : where('memberUserId', '==', memberUserId),
        where('at', '>=', getInstant(monthStart, '00:00', timeZone)),
        where('at', '<', getInstant(addDuration(monthStart, 1, 'month'), '00:00', timeZone)),
        orderBy('at', 'desc'),
      ),
    pageSize: MAX_VISITS_PER_MONTH,
    persist: !customerId,
  };
}

/** Resolves to the customer's `{ code, expiresAt }`. Repeating a `requestId` never replaces the code twice. */
export function getClaimCodeQuery({ id: customerId, gymId }, { requestId, replace }) {
  return {
    key: ['claimCode', requestId],
    fetch: (backend) => backend.callEndpoint('createClaimCode', { gymId, customerId, requestId, replace }),
    staleTime: Infinity,
  };
}
