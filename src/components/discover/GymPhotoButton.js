// One of a listing's `photos`, which opens the gallery at its `index`.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '..';
import GymPhoto from '../photos/GymPhoto';

export default function GymPhotoButton({ photos, index, isFullSize, onOpen, style }) {
  const { t } = useTranslation();
  const photo = photos[index];

  return (
    <Touchable
      label={t('discover.photos.open', { position: index + 1, total: photos.length })}
      onPress={() => onOpen(index)}
      style={[styles.button, style]}
    >
      {/* The card-sized copy is small or already cached, so it shows while the full size loads. */}
      <GymPhoto photo={photo} style={StyleSheet.absoluteFill} />
      {isFullSize && (
        <GymPhoto photo={photo} size="full" placeholder={null} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
