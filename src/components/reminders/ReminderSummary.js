// The counts of the gym's rules on a phone, which lead to the history screen.
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '..';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useReminderCounts } from '../../hooks/useReminderCounts';
import OutcomeTiles from './OutcomeTiles';

export default function ReminderSummary() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const counts = useReminderCounts();

  return (
    <>
      <SectionHeader
        title={t('reminders.history.title')}
        action={{ label: t('common.seeAll'), onPress: () => openScreen('ReminderHistory') }}
      />
      <OutcomeTiles counts={counts} onSelect={(status) => openScreen('ReminderHistory', { status })} />
    </>
  );
}
