// The automatic reminders of every eligible plan.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Text } from '..';
import { SEND_WINDOW } from '../../../functions/domain/reminders/rules';
import { useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../hooks/useIsWide';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getEligiblePlansQuery } from '../../services/backend/reminders';
import PlanRules from './PlanRules';
import ReminderSummary from './ReminderSummary';
import RuleSheet from './RuleSheet';

export default function RuleList() {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const gym = useOwnerGym();
  const isWide = useIsWide();
  const openScreen = useOpenScreen();
  const plans = useLiveList(getEligiblePlansQuery(gym.id));
  const [editorProps, setEditorProps] = useState(null);

  return (
    <>
      <PagedList
        query={plans}
        header={
          plans.status === 'ready' && (
            <>
              <Text variant="caption" tone="secondary">
                {t('reminders.rules.intro', {
                  start: formatTime(SEND_WINDOW.start),
                  end: formatTime(SEND_WINDOW.end),
                })}
              </Text>
              {!isWide && <ReminderSummary />}
            </>
          )
        }
        empty={{
          icon: 'notifications-outline',
          title: t('reminders.rules.emptyTitle'),
          message: t('reminders.rules.emptyMessage'),
          action: { label: t('reminders.rules.openPlans'), onPress: () => openScreen('Plans') },
        }}
        renderItem={({ item }) => <PlanRules key={item.id} plan={item} onEdit={setEditorProps} />}
      />
      {editorProps && <RuleSheet {...editorProps} onClose={() => setEditorProps(null)} />}
    </>
  );
}
