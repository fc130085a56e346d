// One saved gym. Each card reads its own gym, so one that is no longer published affects no other.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useGym } from '../../hooks/useGym';
import { useIsWide } from '../../hooks/useIsWide';
import { Checkbox, Divider, ListRow, RowGroup, TextLink } from '..';
import GymCard from './GymCard';
import GymCardSkeleton from './GymCardSkeleton';

export default function SavedGymCard({ gymId, canCompare, isCompared, onCompareChange, onRemove }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { data: gym, status, retry } = useGym(gymId);

  if (status === 'loading') return <GymCardSkeleton cardCount={1} />;
  if (!gym) {
    const { icon, title, action } =
      status === 'empty'
        ? {
            icon: 'eye-off-outline',
            title: t('discover.detail.unlistedTitle'),
            action: { label: t('common.remove'), onPress: onRemove },
          }
        : {
            icon: 'cloud-offline-outline',
            title: t('discover.saved.notLoaded'),
            action: { label: t('common.retry'), onPress: retry },
          };
    return (
      <RowGroup>
        <ListRow icon={icon} tone="neutral" title={title} control={<TextLink {...action} />} />
      </RowGroup>
    );
  }

  return (
    <GymCard
      gym={gym}
      isSaved
      isCompact={canCompare && !isWide}
      isHighlighted={isCompared}
      onToggleSaved={onRemove}
    >
      {canCompare && (
        <View style={styles.footer}>
          <Divider />
          <Checkbox
            label={t('discover.compare.title')}
            accessibilityLabel={t('discover.compare.include', { name: gym.name })}
            value={isCompared}
            onChange={onCompareChange}
          />
        </View>
      )}
    </GymCard>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: SPACING.md } });
