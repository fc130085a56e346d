// The owner's plans.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedRef } from 'react-native-reanimated';
import { PLAN_TEMPLATES } from '../../../functions/domain/listings/planForm';
import { IconButton, Screen } from '../../components';
import ArchivedPlansSheet from '../../components/plans/ArchivedPlansSheet';
import PlanManager from '../../components/plans/PlanManager';
import PlanSheet from '../../components/plans/PlanSheet';
import { useRouteRequest } from '../../hooks/useRouteRequest';

const BLANK_PLAN = { ...PLAN_TEMPLATES.monthly, name: '' };

export default function PlansScreen() {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  useRouteRequest('archive', () => setOpenSheet('archive'));

  const actions = (
    <>
      <IconButton
        icon="archive-outline"
        label={t('plans.archivedTitle')}
        onPress={() => setOpenSheet('archive')}
      />
      <IconButton
        variant="filled"
        icon="add"
        label={t('plans.new')}
        onPress={() => setOpenSheet('newPlan')}
      />
    </>
  );

  return (
    <Screen title={t('common.tabs.Plans')} actions={actions} scrollRef={scrollRef}>
      <PlanManager scrollRef={scrollRef} />
      {openSheet === 'newPlan' && <PlanSheet plan={BLANK_PLAN} onClose={closeSheet} />}
      {openSheet === 'archive' && <ArchivedPlansSheet onClose={closeSheet} />}
    </Screen>
  );
}
