// Warns that a renewal defaults to another plan because the customer's last plan is archived, and restores it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '..';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useOwnerPlans } from '../../hooks/useOwnerPlans';
import { usePlanArchive } from '../../hooks/usePlanArchive';
import { getPlanQuery } from '../../services/backend/listings';
import PlanSheet from '../plans/PlanSheet';

export default function ArchivedPlanNotice({ customer: { lastPlanId, lastPlanName } }) {
  const { t } = useTranslation();
  const activePlans = useOwnerPlans();
  const { restorePlan, isBusy } = usePlanArchive();
  const [isPricing, setIsPricing] = useState(false);
  const isArchived = activePlans.isLive && !activePlans.data.some(({ id }) => id === lastPlanId);
  const { data: plan } = useLiveDocument(isArchived || isPricing ? getPlanQuery(lastPlanId) : null);

  // Restoring an imported plan without a price would sell it for free.
  const action = plan?.needsPrice
    ? { label: t('plans.setPrice'), onPress: () => setIsPricing(true) }
    : { label: t('plans.restore'), isDisabled: !plan || isBusy, onPress: () => restorePlan(plan) };
  const name = plan?.name ?? lastPlanName;
  const message = plan?.needsPrice
    ? t('memberships.sale.lastPlanUnpriced', { name })
    : t('memberships.sale.lastPlanArchived', { name });

  return (
    <>
      {isArchived && <Notice tone="warning" message={message} action={action} />}
      {isPricing && <PlanSheet plan={plan} onClose={() => setIsPricing(false)} />}
    </>
  );
}
