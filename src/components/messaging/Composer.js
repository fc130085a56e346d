// The message input with its photo and send buttons.
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { ActionSheet, IconButton, Row, Text, TextField } from '..';
import { MAX_MESSAGE_LENGTH } from '../../../functions/domain/messaging/threads';
import { RADII, SPACING } from '../../constants/theme';
import { useComposer } from '../../hooks/useComposer';
import { useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../hooks/useIsWide';
import PhotoErrorNotice from '../photos/PhotoErrorNotice';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;
const IS_BROWSER = Platform.OS === 'web';

export default function Composer({ threadKey, recipientName, suggestedText }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isWide = useIsWide();
  const composer = useComposer(threadKey, { recipientName, suggestedText });
  const [isPhotoMenuOpen, setIsPhotoMenuOpen] = useState(false);

  // On a computer, Enter sends and Shift+Enter starts a new line.
  function handleKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    composer.sendMessage();
  }

  return (
    <>
      <PhotoErrorNotice error={composer.error} />
      {composer.photo && (
        <View style={styles.attachment}>
          <Image
            source={composer.photo.uri}
            cachePolicy="memory"
            accessibilityLabel={t('messaging.photo')}
            style={styles.preview}
          />
          <IconButton
            variant="onMedia"
            icon="close"
            label={t('messaging.composer.removePhoto')}
            onPress={composer.removePhoto}
            style={styles.removeButton}
          />
        </View>
      )}
      {composer.textLength > COUNTER_THRESHOLD && (
        <Text variant="small" tone="secondary" align="end">
          {t('common.textLength', {
            length: formatNumber(composer.textLength),
            max: formatNumber(MAX_MESSAGE_LENGTH),
          })}
        </Text>
      )}
      <Row align="flex-end">
        <IconButton
          icon="image-outline"
          label={t('messaging.composer.addPhoto')}
          onPress={() => setIsPhotoMenuOpen(true)}
          style={styles.button}
        />
        <TextField
          label={t('messaging.composer.label')}
          isLabelHidden
          placeholder={t('messaging.composer.placeholder')}
          multiline
          rows={IS_BROWSER ? 1 : undefined}
          value={composer.text}
          onChange={composer.setText}
          onKeyPress={IS_BROWSER && isWide ? handleKeyPress : undefined}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('messaging.composer.send')}
          isDisabled={!composer.canSend}
          onPress={composer.sendMessage}
          style={styles.button}
        />
      </Row>
      <ActionSheet
        isVisible={isPhotoMenuOpen}
        title={t('messaging.composer.addPhoto')}
        onClose={() => setIsPhotoMenuOpen(false)}
        actions={[
          {
            label: t('messaging.composer.choosePhoto'),
            icon: 'images-outline',
            onPress: () => composer.choosePhoto('library'),
          },
          {
            label: t('messaging.composer.takePhoto'),
            icon: 'camera-outline',
            onPress: () => composer.choosePhoto('camera'),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  // A native multiline input grows with its text; a textarea needs field-sizing for that.
  input: {
    minHeight: 48,
    maxHeight: 140,
    paddingVertical: 14,
    ...(IS_BROWSER && { fieldSizing: 'content' }),
  },
  button: { marginBottom: 3 },
  attachment: { alignSelf: 'flex-start' },
  preview: { width: 132, height: 104, borderRadius: RADII.lg },
  removeButton: { position: 'absolute', top: SPACING.xs, end: SPACING.xs },
});
