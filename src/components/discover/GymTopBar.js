// Buttons over Gym Detail's photo. Once the photo has scrolled away, they sit on a solid bar with the name.
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/theme';
import { useGoBack } from '../../hooks/useGoBack';
import { useStyles } from '../../hooks/useTheme';
import { IconButton, Row, Text } from '..';
import SaveButton from './SaveButton';

export default function GymTopBar({ gym, actions, isSolid, hasTitle, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const goBack = useGoBack();
  const variant = isSolid ? 'outlined' : 'onMedia';

  return (
    <Row gap="gap" justify="space-between" style={[styles.bar, isSolid && styles.solid, style]}>
      <IconButton variant={variant} icon="arrow-back" label={t('common.back')} onPress={goBack} />
      {hasTitle && (
        <Text variant="heading" isUserText numberOfLines={1} style={styles.title}>
          {gym.name}
        </Text>
      )}
      <Row>
        <IconButton
          variant={variant}
          icon="share-outline"
          label={t('common.share')}
          onPress={actions.shareGym}
        />
        <SaveButton variant={variant} gym={gym} isSaved={actions.isSaved} onPress={actions.toggleSaved} />
      </Row>
    </Row>
  );
}

const createStyles = (palette) => ({
  bar: { zIndex: 1, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  solid: { backgroundColor: palette.page, pointerEvents: 'auto' },
  title: { flex: 1 },
});
