// Keeps the account's passes, receipts, threads and saved gyms stored for offline use, whichever screens they open.
import { useEffect } from 'react';
import { DAY_MS } from '../../functions/domain/calendar';
import { isCharged } from '../../functions/domain/memberships/membershipState';
import { useLiveList } from '../hooks/useLiveQuery';
import { useMemberMemberships } from '../hooks/useMemberMemberships';
import { useThreadSync } from '../hooks/useThreadSync';
import { getGymQuery, getPublicPlansQuery, getSavedGymsQuery } from '../services/backend/discover';
import { getMembershipReceiptsQuery } from '../services/backend/passes';
import { useServices } from '../services/ServicesContext';
import { getQueryKey, prefetchUnlessObserved } from '../stores/queryCache';

const PREFETCHED_MEMBERSHIP_COUNT = 3;
const PREFETCHED_RECEIPT_COUNT = 10;
const PREFETCHED_GYM_COUNT = 10;

function useMembershipSync(userId) {
  const { backend } = useServices();
  const { data: memberships, isLive } = useMemberMemberships();

  useEffect(() => {
    if (!isLive) return;
    for (const { id } of memberships.filter(isCharged).slice(0, PREFETCHED_MEMBERSHIP_COUNT)) {
      const receiptsQuery = getMembershipReceiptsQuery(userId, id);
      prefetchUnlessObserved({
        queryKey: getQueryKey(userId, receiptsQuery),
        queryFn: () => backend.fetchFirstPage(receiptsQuery.build(backend.db), PREFETCHED_RECEIPT_COUNT),
        staleTime: DAY_MS,
      });
    }
  }, [backend, userId, memberships, isLive]);
}

function useSavedGymSync(userId) {
  const { backend } = useServices();
  const { data: savedGyms, isLive } = useLiveList(getSavedGymsQuery(userId));

  useEffect(() => {
    if (!isLive) return;
    // With an infinite staleTime only missing copies are read; the screens that show them refresh them.
    for (const { gymId } of savedGyms.slice(0, PREFETCHED_GYM_COUNT)) {
      const gymQuery = getGymQuery(gymId);
      const plansQuery = getPublicPlansQuery(gymId);
      prefetchUnlessObserved({
        queryKey: getQueryKey(userId, gymQuery),
        queryFn: () => backend.fetchDocument(gymQuery.build(backend.db)),
        staleTime: Infinity,
      });
      prefetchUnlessObserved({
        queryKey: getQueryKey(userId, plansQuery),
        queryFn: () => backend.fetchFirstPage(plansQuery.build(backend.db), plansQuery.pageSize),
        staleTime: Infinity,
      });
    }
  }, [backend, userId, savedGyms, isLive]);
}

export default function OfflineSync({ userId }) {
  useMembershipSync(userId);
  useThreadSync(userId, 'member');
  useThreadSync(userId, 'owner');
  useSavedGymSync(userId);
  return null;
}
