// Full-screen photos with swipe, zoom and captions. `renderPhoto(photo, imageProps)` draws private ones.
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/theme';
import { STEP_SCALE } from '../../constants/zoom';
import { useDeferredComponent } from '../../hooks/useDeferredComponent';
import { useIsWide } from '../../hooks/useIsWide';
import { useStyles } from '../../hooks/useTheme';
import { DirectionView, IconButton, Overlay, Row, Text, Touchable } from '..';
import GymPhoto from '../photos/GymPhoto';
import PhotoPager from './PhotoPager';

const THUMBNAIL_SIZE = 56;
const KEY_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

const renderGymPhoto = (photo, imageProps) => <GymPhoto photo={photo} size="full" {...imageProps} />;

function useArrowKeys(onStep) {
  const handleStep = useEffectEvent(onStep);
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    function handleKeyDown(event) {
      if (!KEY_STEPS[event.key]) return;
      event.preventDefault();
      handleStep(KEY_STEPS[event.key]);
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, []);
}

// Zooms by button alone, until the gesture code has loaded.
function ScaledView({ size, scale, children }) {
  return (
    <View style={[size, { overflow: 'hidden' }]}>
      <View style={{ transform: [{ scale }] }}>{children}</View>
    </View>
  );
}

function Thumbnails({ photos, index, renderPhoto, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(index - 2, 0) * (THUMBNAIL_SIZE + SPACING.sm) });
  }, [index]);

  return (
    <DirectionView direction="ltr">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.thumbnails}
      >
        {photos.map((photo, photoIndex) => (
          <Touchable
            key={photo.id}
            label={t('discover.photos.open', { position: photoIndex + 1, total: photos.length })}
            isSelected={photoIndex === index}
            onPress={() => onSelect(photoIndex)}
            style={[styles.thumbnail, photoIndex === index && styles.currentThumbnail]}
          >
            {renderPhoto(photo, { size: 'card', style: styles.fill })}
          </Touchable>
        ))}
      </ScrollView>
    </DirectionView>
  );
}

export default function PhotoGallery({ photos, initialIndex = 0, renderPhoto = renderGymPhoto, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const ZoomableView = useDeferredComponent('ZoomableView').Component ?? ScaledView;
  const [view, setView] = useState({ index: initialIndex, scale: 1 });
  // The owner may remove a photo while the gallery is open.
  const index = Math.min(view.index, photos.length - 1);
  const isZoomed = view.scale > 1;
  const hasSeveral = photos.length > 1;

  const setScale = (scale) => setView({ index, scale });
  const showPhoto = (newIndex) => photos[newIndex] && setView({ index: newIndex, scale: 1 });
  useArrowKeys((step) => showPhoto(index + step));

  const renderPage = (photo, pageIndex, size) => (
    <ZoomableView
      size={size}
      aspectRatio={photo.width / photo.height}
      scale={pageIndex === index ? view.scale : 1}
      onScaleChange={setScale}
    >
      {renderPhoto(photo, { contentFit: 'contain', style: size })}
    </ZoomableView>
  );
  const renderButton = (props) => <IconButton variant="onMedia" style={styles.button} {...props} />;

  return (
    <Overlay label={t('discover.photos.title')} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.md }]}>
        <Row justify="space-between" style={styles.bar}>
          {renderButton({ icon: 'close', label: t('common.close'), onPress: onClose })}
          {hasSeveral && (
            <Row gap="md">
              {isWide &&
                renderButton({
                  icon: 'chevron-back',
                  label: t('discover.photos.previous'),
                  isDisabled: index === 0,
                  onPress: () => showPhoto(index - 1),
                })}
              <Text variant="bodyStrong" tone="onMedia" aria-live="polite">
                {t('discover.photos.position', { position: index + 1, total: photos.length })}
              </Text>
              {isWide &&
                renderButton({
                  icon: 'chevron-forward',
                  label: t('discover.photos.next'),
                  isDisabled: index === photos.length - 1,
                  onPress: () => showPhoto(index + 1),
                })}
            </Row>
          )}
          {renderButton({
            icon: isZoomed ? 'contract-outline' : 'expand-outline',
            label: isZoomed ? t('discover.map.zoomOut') : t('discover.map.zoomIn'),
            onPress: () => setScale(isZoomed ? 1 : STEP_SCALE),
          })}
        </Row>
        <PhotoPager
          photos={photos}
          index={index}
          onIndexChange={showPhoto}
          renderPage={renderPage}
          scrollEnabled={!isZoomed}
          tabIndex={0}
          style={styles.fill}
        />
        <Text tone="onMedia" align="center" isUserText style={styles.caption}>
          {photos[index].caption}
        </Text>
        {hasSeveral && (
          <Thumbnails photos={photos} index={index} renderPhoto={renderPhoto} onSelect={showPhoto} />
        )}
      </View>
    </Overlay>
  );
}

const createStyles = (palette) => ({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: palette.mediaBackdrop },
  bar: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  button: { backgroundColor: palette.mediaControl },
  caption: { flexShrink: 0, minHeight: 44, marginVertical: SPACING.gap, marginHorizontal: SPACING.lg },
  thumbnails: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.sm,
    opacity: 0.55,
  },
  currentThumbnail: { opacity: 1, borderWidth: 2, borderColor: palette.onMedia },
});
