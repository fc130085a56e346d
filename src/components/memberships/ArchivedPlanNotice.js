// Warns that a renewal defaults to another plan, because the customer's last plan is archived.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '..';
import { useOwnerPlans } from '../../hooks/useOwnerPlans';
import ArchivedPlansSheet from '../plans/ArchivedPlansSheet';

export default function ArchivedPlanNotice({ lastPlanId }) {
  const { t } = useTranslation();
  const activePlans = useOwnerPlans();
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  if (!activePlans.isLive || activePlans.data.some(({ id }) => id === lastPlanId)) return null;

  return (
    <>
      <Notice
        tone="warning"
        message={t('memberships.sale.lastPlanArchived')}
        action={{ label: t('plans.archivedTitle'), onPress: () => setIsArchiveOpen(true) }}
      />
      {isArchiveOpen && <ArchivedPlansSheet onClose={() => setIsArchiveOpen(false)} />}
    </>
  );
}
