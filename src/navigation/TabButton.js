// One tab of the bottom bar or the side rail.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../components';
import { TAB_ICONS } from '../constants/tabs';
import { RADII, SPACING, TAB_BAR_HEIGHT } from '../constants/theme';
import { useStyles } from '../hooks/useTheme';

export default function TabButton({ name, isRail, isSelected, unreadCount, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const title = t(`common.tabs.${name}`);
  const tone = isSelected ? 'accent' : 'secondary';
  const badge = unreadCount > 0 && (
    <CountBadge count={unreadCount} style={isRail ? styles.railBadge : styles.barBadge} />
  );
  return (
    <Touchable
      role="tab"
      label={unreadCount > 0 ? t('common.tabWithUnread', { tab: title, count: unreadCount }) : title}
      isSelected={isSelected}
      onPress={onPress}
      style={isRail ? [styles.railTab, isSelected && styles.selectedRailTab] : styles.barTab}
    >
      <View>
        <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={24} tone={tone} />
        {!isRail && badge}
      </View>
      <Text variant={isRail ? 'body' : 'small'} tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      {isRail && badge}
    </Touchable>
  );
}

const createStyles = (palette) => ({
  // Tabs share the free space instead of having equal widths, so a long label is not cut.
  barTab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.gap,
    padding: SPACING.gap,
    borderRadius: RADII.md,
  },
  selectedRailTab: { backgroundColor: palette.tints.accent },
  railBadge: { marginStart: 'auto' },
  barBadge: { position: 'absolute', top: -6, start: 14 },
});
