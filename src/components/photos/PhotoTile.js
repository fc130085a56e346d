// One photo of the sortable grid. A tap anywhere edits it; the button does so for keyboards and screen readers.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Badge, IconButton, Text } from '..';
import { RADII, SPACING } from '../../constants/theme';
import { useStyles } from '../../hooks/useTheme';
import GymPhoto from './GymPhoto';

export default function PhotoTile({ photo, index, onEdit }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View>
      <Sortable.Touchable onTap={onEdit} style={styles.tile}>
        <GymPhoto photo={photo} draggable={false} style={StyleSheet.absoluteFill} />
        {index === 0 && <Badge tone="onMedia" label={t('photos.cover')} style={styles.badge} />}
        {photo.caption && (
          <Text variant="small" tone="onMedia" numberOfLines={1} isUserText style={styles.caption}>
            {photo.caption}
          </Text>
        )}
      </Sortable.Touchable>
      <IconButton
        variant="onMedia"
        icon="ellipsis-horizontal"
        label={t('photos.edit', { position: index + 1 })}
        onPress={onEdit}
        style={styles.button}
      />
    </View>
  );
}

const createStyles = (palette) => ({
  tile: {
    aspectRatio: 4 / 3,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.lg,
    backgroundColor: palette.card,
  },
  badge: { position: 'absolute', top: SPACING.sm, start: SPACING.sm },
  button: { position: 'absolute', top: SPACING.xs, end: SPACING.xs },
  caption: { paddingVertical: 6, paddingHorizontal: SPACING.gap, backgroundColor: palette.mediaScrim },
});
