// The member's saved gyms, from which two or three can be compared.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_COMPARED_GYMS, MIN_COMPARED_GYMS } from '../../../functions/domain/discover/compareGyms';
import { Button, Screen, showToast, Text } from '../../components';
import GymGrid from '../../components/discover/GymGrid';
import SavedGymCard from '../../components/discover/SavedGymCard';
import { CONTENT_WIDTHS } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useSavedGyms } from '../../hooks/useSavedGyms';

export default function SavedScreen() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { query, gymIds, setSaved } = useSavedGyms();
  const [checkedIds, setCheckedIds] = useState([]);
  const comparedIds = checkedIds.filter((gymId) => gymIds.includes(gymId));
  const canCompare = gymIds.length >= MIN_COMPARED_GYMS;
  const comparesAll = comparedIds.length === 0 && gymIds.length <= MAX_COMPARED_GYMS;
  const targetIds = comparesAll ? gymIds : comparedIds;
  const hasEnoughGyms = targetIds.length >= MIN_COMPARED_GYMS;

  function setCompared(gymId, isCompared) {
    if (!isCompared) setCheckedIds(comparedIds.filter((id) => id !== gymId));
    else if (comparedIds.length < MAX_COMPARED_GYMS) setCheckedIds([...comparedIds, gymId]);
    else showToast(t('discover.compare.limit'), { tone: 'info' });
  }

  function removeGym(gymId) {
    const undoAction = { label: t('common.undo'), onPress: () => setSaved(gymId, true) };
    if (setSaved(gymId, false)) showToast(t('discover.saved.removed'), { action: undoAction });
  }

  function getCompareLabel() {
    if (comparesAll) return t('discover.compare.startAll');
    if (hasEnoughGyms) return t('discover.compare.start', { count: targetIds.length });
    return t('discover.compare.chooseAnother');
  }

  const footer = canCompare && targetIds.length > 0 && (
    <Button
      icon="git-compare-outline"
      label={getCompareLabel()}
      isDisabled={!hasEnoughGyms}
      onPress={() => openScreen('Compare', { gymIds: targetIds.join(',') })}
      style={styles.compareButton}
    />
  );

  return (
    <Screen title={t('common.tabs.Saved')} width="wide" isScrollable={false} footer={footer}>
      <GymGrid
        query={query}
        data={gymIds}
        keyExtractor={(gymId) => gymId}
        header={
          canCompare && (
            <Text variant="caption" tone="secondary" align="center">
              {t('discover.compare.choose')}
            </Text>
          )
        }
        renderItem={({ item: gymId }) => (
          <SavedGymCard
            gymId={gymId}
            canCompare={canCompare}
            isCompared={comparedIds.includes(gymId)}
            onCompareChange={(isCompared) => setCompared(gymId, isCompared)}
            onRemove={() => removeGym(gymId)}
          />
        )}
        empty={{
          icon: 'heart-outline',
          title: t('discover.saved.empty'),
          message: t('discover.saved.emptyHint'),
          action: { label: t('discover.detail.findGyms'), onPress: () => openScreen('Discover') },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  compareButton: { width: '100%', maxWidth: CONTENT_WIDTHS.narrow, alignSelf: 'center' },
});
