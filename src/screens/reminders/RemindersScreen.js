// The Reminders tab: automatic rules and one-off outreach, each beside its history on wide screens.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, PagedList, Screen, SegmentedControl, SplitView } from '../../components';
import OutreachCard from '../../components/reminders/OutreachCard';
import OutreachView from '../../components/reminders/OutreachView';
import ReminderHistoryView from '../../components/reminders/ReminderHistoryView';
import RuleList from '../../components/reminders/RuleList';
import { SPACING } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useRouteRequest } from '../../hooks/useRouteRequest';
import { getOutreachesQuery } from '../../services/backend/reminders';

const SECTIONS = ['automatic', 'outreach'];

export default function RemindersScreen() {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const isWide = useIsWide();
  const openScreen = useOpenScreen();
  const [section, setSection] = useState(SECTIONS[0]);
  const [chosenId, setChosenId] = useState(null);
  useRouteRequest('rules', () => setSection('automatic'));
  const isOutreach = section === 'outreach';
  const outreaches = useLiveList(isOutreach ? getOutreachesQuery(gym.id) : null);
  const selectedId = isWide ? (chosenId ?? outreaches.data[0]?.id) : null;

  const newOutreachAction = {
    label: t('reminders.editor.title'),
    onPress: () => openScreen('OutreachEditor'),
  };
  const openOutreach = (outreachId) =>
    isWide ? setChosenId(outreachId) : openScreen('Outreach', { outreachId });

  const outreachList = (
    <PagedList
      query={outreaches}
      empty={{
        icon: 'megaphone-outline',
        title: t('reminders.outreach.emptyTitle'),
        message: t('reminders.outreach.emptyMessage'),
        action: newOutreachAction,
      }}
      renderItem={({ item }) => (
        <OutreachCard
          outreach={item}
          isSelected={item.id === selectedId}
          onPress={() => openOutreach(item.id)}
        />
      )}
    />
  );
  const outreachDetail = selectedId && <OutreachView key={selectedId} outreachId={selectedId} />;

  return (
    <SplitView
      list={
        <Screen
          title={t('common.tabs.Reminders')}
          isScrollable={false}
          actions={<IconButton icon="megaphone-outline" {...newOutreachAction} />}
        >
          <SegmentedControl
            label={t('common.tabs.Reminders')}
            options={SECTIONS.map((value) => ({ value, label: t(`reminders.sections.${value}`) }))}
            value={section}
            onChange={setSection}
            style={styles.sections}
          />
          {isOutreach ? outreachList : <RuleList />}
        </Screen>
      }
      detail={isOutreach ? outreachDetail : <ReminderHistoryView />}
      placeholder={{ icon: 'people-outline', tone: 'neutral', message: t('reminders.outreach.placeholder') }}
    />
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
