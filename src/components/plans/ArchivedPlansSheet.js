// The plans that are no longer sold, each of which can be edited and restored.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, PagedList, Sheet } from '..';
import { useOwnerPlans } from '../../hooks/useOwnerPlans';
import { usePlanArchive } from '../../hooks/usePlanArchive';
import { usePlanText } from '../../hooks/usePlanText';
import PlanSheet from './PlanSheet';

function ArchivedPlanRow({ plan, onEdit }) {
  const { t } = useTranslation();
  const { formatPrice, formatTerm } = usePlanText();
  const { restorePlan, isBusy } = usePlanArchive();
  const price = plan.needsPrice ? t('plans.noPrice') : formatPrice(plan.priceMinor, plan.currency);
  // Restoring an imported plan without a price would sell it for free.
  const buttonProps = plan.needsPrice
    ? { label: t('plans.setPrice'), onPress: onEdit }
    : {
        label: t('plans.restore'),
        accessibilityLabel: t('plans.restoreNamed', { name: plan.name }),
        onPress: () => restorePlan(plan),
      };

  return (
    <ListRow
      title={plan.name}
      hint={`${price} · ${formatTerm(plan)}`}
      isUserText
      onPress={onEdit}
      control={<Button variant="outlined" size="small" isBusy={isBusy} {...buttonProps} />}
    />
  );
}

export default function ArchivedPlansSheet({ onClose }) {
  const { t } = useTranslation();
  const query = useOwnerPlans('archived');
  const [editedPlan, setEditedPlan] = useState(null);

  return (
    <Sheet title={t('plans.archivedTitle')} isTall isScrollable={false} onClose={onClose}>
      <PagedList
        query={query}
        isGrouped
        renderItem={({ item }) => (
          <ArchivedPlanRow key={item.id} plan={item} onEdit={() => setEditedPlan(item)} />
        )}
        empty={{ icon: 'archive-outline', title: t('plans.noArchived'), message: t('plans.noArchivedHint') }}
      />
      {editedPlan && <PlanSheet plan={editedPlan} onClose={() => setEditedPlan(null)} />}
    </Sheet>
  );
}
