// A gym in a list: cover photo, badges, heart and summary. `children` form a footer.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TARGET, SPACING } from '../../constants/theme';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useOpenGym } from '../../hooks/useGym';
import { useStyles } from '../../hooks/useTheme';
import { Badge, Card, Row, Touchable } from '..';
import GymPhoto from '../photos/GymPhoto';
import GymSummary from './GymSummary';
import SaveButton from './SaveButton';

export default function GymCard({
  gym,
  isSaved,
  isHighlighted = false,
  isCompact = false,
  onToggleSaved,
  onHover,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const openGym = useOpenGym();
  const capabilities = useCapabilities();
  const { hasOnlinePurchase, hasFreeTrial } = gym.priceSummary;

  return (
    <Card isPadded={false} style={[styles.card, isHighlighted && styles.highlighted]}>
      <Touchable onPress={() => openGym(gym)} onHoverIn={onHover} onFocus={onHover} style={styles.button}>
        <View aria-hidden style={[styles.cover, isCompact && styles.compactCover]}>
          <GymPhoto photo={gym.photos[0]} style={styles.photo} />
        </View>
        <GymSummary gym={gym} style={styles.summary} />
        <Row gap={6} isWrapping style={styles.badges}>
          {capabilities.payments && hasOnlinePurchase && (
            <Badge
              tone="onMedia"
              icon="flash"
              iconTone="accentOnMedia"
              label={t('discover.card.onlinePurchase')}
            />
          )}
          {hasFreeTrial && (
            <Badge tone="onMedia" icon="gift" iconTone="accentOnMedia" label={t('discover.card.freeTrial')} />
          )}
        </Row>
      </Touchable>
      <SaveButton gym={gym} isSaved={isSaved} onPress={() => onToggleSaved(gym)} style={styles.heart} />
      {children}
    </Card>
  );
}

const createStyles = (palette) => ({
  card: { flexGrow: 1 },
  highlighted: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  button: { flexGrow: 1 },
  cover: { aspectRatio: 2.1, backgroundColor: palette.surface },
  compactCover: { aspectRatio: 3.2 },
  photo: { flex: 1 },
  summary: { paddingVertical: SPACING.gap, paddingHorizontal: SPACING.md },
  badges: { position: 'absolute', top: SPACING.gap, start: SPACING.gap, end: MIN_TARGET + SPACING.md },
  heart: { position: 'absolute', top: SPACING.sm, end: SPACING.sm },
});
