// The photos at the top of Gym Detail: a carousel on phones, a mosaic on wide screens.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useStyles } from '../../hooks/useTheme';
import { Badge, Button, Column, Icon, Row } from '..';
import GymPhotoButton from './GymPhotoButton';
import PhotoGallery from './PhotoGallery';
import PhotoPager from './PhotoPager';

// The indexes in each column beside the cover, by the number of photos shown.
const MOSAIC_COLUMNS = {
  1: [],
  2: [[1]],
  3: [[1, 2]],
  4: [[1], [2, 3]],
  5: [
    [1, 3],
    [2, 4],
  ],
};
const MAX_MOSAIC_PHOTOS = 5;

function Carousel({ photos, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [index, setIndex] = useState(0);

  return (
    <>
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={setIndex}
        renderPage={(_photo, pageIndex) => (
          <GymPhotoButton
            photos={photos}
            index={pageIndex}
            isFullSize={pageIndex === index}
            onOpen={onOpen}
          />
        )}
        style={styles.fill}
      />
      <Badge
        tone="onMedia"
        icon="images-outline"
        label={t('discover.photos.position', { position: index + 1, total: photos.length })}
        style={[styles.corner, styles.inert]}
      />
    </>
  );
}

function Mosaic({ photos, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Row align="stretch" isFlexible>
      <GymPhotoButton photos={photos} index={0} isFullSize onOpen={onOpen} style={styles.cover} />
      {MOSAIC_COLUMNS[Math.min(photos.length, MAX_MOSAIC_PHOTOS)].map((indexes) => (
        <Column key={indexes[0]} gap="sm" isFlexible>
          {indexes.map((index) => (
            <GymPhotoButton key={index} photos={photos} index={index} onOpen={onOpen} />
          ))}
        </Column>
      ))}
      <Button
        variant="grey"
        size="small"
        icon="images-outline"
        label={t('discover.photos.showAll', { count: photos.length })}
        onPress={() => onOpen(0)}
        style={styles.corner}
      />
    </Row>
  );
}

export default function GymPhotos({ photos, height }) {
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
  const [galleryIndex, setGalleryIndex] = useState(null);
  const frameStyle = [styles.frame, isWide && styles.rounded, { height }];

  if (photos.length === 0) {
    return (
      <Column align="center" justify="center" style={frameStyle}>
        <Icon name="image-outline" size={56} tone="faint" />
      </Column>
    );
  }

  const Layout = isWide ? Mosaic : Carousel;
  return (
    <View style={frameStyle}>
      <Layout key={photos.length} photos={photos} onOpen={setGalleryIndex} />
      {galleryIndex !== null && (
        <PhotoGallery photos={photos} initialIndex={galleryIndex} onClose={() => setGalleryIndex(null)} />
      )}
    </View>
  );
}

const createStyles = (palette) => ({
  fill: { flex: 1 },
  frame: { overflow: 'hidden', backgroundColor: palette.surface },
  rounded: { borderRadius: RADII.xl },
  cover: { flex: 2 },
  corner: { position: 'absolute', bottom: SPACING.gap, end: SPACING.gap },
  inert: { pointerEvents: 'none' },
});
