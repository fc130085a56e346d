// The active plans in the order that members see them, with everything that changes them.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sortable from 'react-native-sortables';
import { isQueryLoaded } from '../../utils/getQueryStatus';
import { ActionSheet, Notice, QueryState, Text } from '..';
import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOwnerPlans } from '../../hooks/useOwnerPlans';
import { usePlanArchive } from '../../hooks/usePlanArchive';
import { useReordering } from '../../hooks/useReordering';
import OwnerPlanCard from './OwnerPlanCard';
import PlanSheet from './PlanSheet';
import PlanTemplates from './PlanTemplates';

/** `scrollRef` is the animated ref of the enclosing scroll view, which scrolls during a drag. */
export default function PlanManager({ scrollRef }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useOwnerPlans();
  const { archivePlan } = usePlanArchive();
  const {
    items: plans,
    moveToIndex,
    isBusy,
    errorMessage,
  } = useReordering(query.data, 'reorderPlans', 'planIds');
  const [editedPlan, setEditedPlan] = useState(null);
  const [menuPlanId, setMenuPlanId] = useState(null);
  const menuPlan = plans.find((plan) => plan.id === menuPlanId);

  function listMenuActions(plan) {
    const index = plans.indexOf(plan);
    const copy = { ...plan, id: null, name: t('plans.copyName', { name: plan.name }), onlineSellable: false };
    return [
      { label: t('common.edit'), icon: 'create-outline', onPress: () => setEditedPlan(plan) },
      { label: t('plans.duplicate'), icon: 'copy-outline', onPress: () => setEditedPlan(copy) },
      index > 0 && {
        label: t('plans.moveUp'),
        icon: 'arrow-up',
        isDisabled: isBusy,
        onPress: () => moveToIndex(index, index - 1),
      },
      index < plans.length - 1 && {
        label: t('plans.moveDown'),
        icon: 'arrow-down',
        isDisabled: isBusy,
        onPress: () => moveToIndex(index, index + 1),
      },
      {
        label: t('plans.archive'),
        hint: t('plans.archiveHint'),
        icon: 'archive-outline',
        isDestructive: true,
        onPress: () => archivePlan(plan),
      },
    ];
  }

  return (
    <>
      <Notice message={errorMessage} />
      <QueryState query={query}>
        <Sortable.Grid
          data={plans}
          rowGap={SPACING.gap}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          overDrag="vertical"
          scrollableRef={scrollRef}
          sortEnabled={isOnline && !isBusy}
          hapticsEnabled
          onDragEnd={({ fromIndex, toIndex }) => moveToIndex(fromIndex, toIndex)}
          renderItem={({ item }) => (
            <OwnerPlanCard
              plan={item}
              onEdit={() => setEditedPlan(item)}
              onOpenMenu={() => setMenuPlanId(item.id)}
            />
          )}
        />
        {plans.length > 1 && (
          <Text variant="caption" tone="faint">
            {t('plans.orderHint')}
          </Text>
        )}
      </QueryState>
      {isQueryLoaded(query) && <PlanTemplates isCompact={plans.length > 0} onSelect={setEditedPlan} />}
      {menuPlan && (
        <ActionSheet
          title={menuPlan.name}
          actions={listMenuActions(menuPlan)}
          onClose={() => setMenuPlanId(null)}
        />
      )}
      {editedPlan && <PlanSheet plan={editedPlan} onClose={() => setEditedPlan(null)} />}
    </>
  );
}
