// One photo on its way to the listing: its progress, or why it failed.
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, IconTile, ProgressBar, Row, Text } from '..';
import { RADII, SPACING } from '../../constants/theme';
import { translateError } from '../../i18n/translateError';
import { removeUpload } from '../../stores/photoUploads';

const THUMBNAIL_SIZE = 48;
// A callable reports no byte counts, so the bar advances by stage.
const STAGE_PROGRESS = { waiting: 0.05, compressing: 0.3, uploading: 0.7 };
const UNUSABLE_FILE_REASONS = ['not_an_image', 'photo_too_large'];

export default function UploadRow({ upload: { id, asset, stage, error }, onRetry }) {
  const { t } = useTranslation();
  const name = asset.fileName ?? t('photos.untitled');
  const isUnusable = UNUSABLE_FILE_REASONS.includes(error?.reason);

  return (
    <Row gap="gap" style={styles.row}>
      {isUnusable ? (
        <IconTile icon="document-outline" tone="danger" size={THUMBNAIL_SIZE} />
      ) : (
        <Image source={asset.uri} accessibilityLabel="" style={styles.thumbnail} />
      )}
      <Column gap="xs" isFlexible>
        <Text variant="label" numberOfLines={1} isUserText>
          {name}
        </Text>
        {error ? (
          <Text role="alert" variant="caption" tone="danger">
            {translateError(t, error)}
          </Text>
        ) : (
          <>
            <ProgressBar value={STAGE_PROGRESS[stage]} label={name} height={4} />
            <Text variant="small" tone="secondary">
              {t(`photos.stages.${stage}`)}
            </Text>
          </>
        )}
      </Column>
      {error && !isUnusable && (
        <IconButton icon="refresh" label={t('photos.retry', { name })} onPress={onRetry} />
      )}
      {error && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('photos.dismiss', { name })}
          onPress={() => removeUpload(id)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.gap },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.md },
});
