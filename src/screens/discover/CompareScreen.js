// Compares the gyms in the comma-separated `gymIds` parameter. Their names stay above the scrolling table.
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MIN_COMPARED_GYMS } from '../../../functions/domain/discover/compareGyms';
import { QueryState, Screen, Text, Touchable } from '../../components';
import ComparisonRow from '../../components/discover/ComparisonRow';
import ComparisonTable from '../../components/discover/ComparisonTable';
import GymPhoto from '../../components/photos/GymPhoto';
import { RADII, SPACING } from '../../constants/theme';
import { useGym, useOpenGym } from '../../hooks/useGym';
import { useIsWide } from '../../hooks/useIsWide';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { isQueryLoaded } from '../../utils/getQueryStatus';

export default function CompareScreen({ route }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const openScreen = useOpenScreen();
  const openGym = useOpenGym();
  const [firstId, secondId, thirdId] = new Set(route.params.gymIds.split(','));
  const queries = [useGym(firstId), useGym(secondId), useGym(thirdId)];
  const gyms = queries.map((query) => query.data).filter(Boolean);

  if (gyms.length < MIN_COMPARED_GYMS) {
    const unsettledQuery = queries.find((query) => !isQueryLoaded(query));
    const emptyState = {
      icon: 'git-compare-outline',
      title: t('discover.compare.tooFewTitle'),
      message: t('discover.compare.choose'),
      action: { label: t('discover.compare.openSaved'), onPress: () => openScreen('Saved') },
    };
    return (
      <Screen title={t('discover.compare.title')}>
        <QueryState query={unsettledQuery ?? { status: 'empty' }} empty={emptyState} />
      </Screen>
    );
  }

  const renderHeading = (gym) => (
    <Touchable onPress={() => openGym(gym)} style={styles.heading}>
      <GymPhoto
        photo={gym.photos[0]}
        accessibilityLabel=""
        style={[styles.photo, isWide && styles.widePhoto]}
      />
      <Text variant={isWide ? 'heading' : 'label'} isUserText numberOfLines={2}>
        {gym.name}
      </Text>
    </Touchable>
  );

  return (
    <Screen title={t('discover.compare.title')} width="wide" isScrollable={false}>
      <ComparisonRow gyms={gyms} renderCell={renderHeading} style={styles.headings} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.table}>
        <ComparisonTable gyms={gyms} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headings: { marginHorizontal: SPACING.md },
  heading: { width: '100%', gap: 6 },
  photo: { height: 72, borderRadius: RADII.md },
  widePhoto: { height: 130 },
  table: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
});
