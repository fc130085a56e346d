// The cover beside the next two photos, or an invitation to add the first. It opens the photo editor.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Column, Text, Touchable } from '..';
import { RADII, SPACING } from '../../constants/theme';
import { useStyles } from '../../hooks/useTheme';
import AddPhotosCard from '../photos/AddPhotosCard';
import GymPhoto from '../photos/GymPhoto';

const TILE_GAP = 6;
const VISIBLE_PHOTO_COUNT = 3;

export default function PhotoMosaic({ photos, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (photos.length === 0) return <AddPhotosCard onPress={onPress} />;
  const [cover, ...sidePhotos] = photos.slice(0, VISIBLE_PHOTO_COUNT);
  const hiddenCount = photos.length - VISIBLE_PHOTO_COUNT;

  return (
    <Touchable label={t('photos.editAll', { count: photos.length })} onPress={onPress} style={styles.mosaic}>
      <View style={[styles.tile, styles.cover]}>
        <GymPhoto photo={cover} size="full" style={StyleSheet.absoluteFill} />
        <Badge tone="onMedia" label={t('photos.cover')} style={styles.coverBadge} />
        <Badge tone="onMedia" icon="images-outline" label={t('common.edit')} style={styles.editBadge} />
      </View>
      {sidePhotos.length > 0 && (
        <Column gap={TILE_GAP} isFlexible>
          {sidePhotos.map((photo) => (
            <View key={photo.id} style={styles.tile}>
              <GymPhoto photo={photo} style={StyleSheet.absoluteFill} />
              {hiddenCount > 0 && photo === sidePhotos.at(-1) && (
                <View style={styles.counter}>
                  <Text variant="heading" weight="bold" tone="onMedia">
                    {t('photos.more', { number: hiddenCount })}
                  </Text>
                </View>
              )}
            </View>
          ))}
        </Column>
      )}
    </Touchable>
  );
}

const createStyles = (palette) => ({
  mosaic: { flexDirection: 'row', gap: TILE_GAP, aspectRatio: 2, borderRadius: RADII.lg },
  tile: { flex: 1, overflow: 'hidden', borderRadius: RADII.lg, backgroundColor: palette.card },
  cover: { flex: 2 },
  coverBadge: { position: 'absolute', top: SPACING.sm, start: SPACING.sm },
  editBadge: { position: 'absolute', bottom: SPACING.sm, end: SPACING.sm },
  counter: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.mediaScrim },
});
