// One listing photo: its caption, its position in the order, and removal.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { askConfirmation, Button, IconButton, Notice, Row, Sheet, showToast, TextField } from '..';
import { MAX_CAPTION_LENGTH } from '../../../functions/domain/photos/photoLimits';
import { RADII } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useDirection } from '../../hooks/useTheme';
import GymPhoto from './GymPhoto';

function PositionButtons({ index, reordering: { items, moveToIndex, isBusy } }) {
  const { t } = useTranslation();
  const isCover = index === 0;
  // The photo grid runs left to right in every language, so these buttons undo the mirroring.
  const isMirrored = useDirection() === 'rtl';

  return (
    <Row style={isMirrored && styles.reversed}>
      <IconButton
        icon={isMirrored ? 'arrow-forward' : 'arrow-back'}
        label={t('photos.moveEarlier')}
        isDisabled={isBusy || isCover}
        onPress={() => moveToIndex(index, index - 1)}
      />
      <Button
        variant="grey"
        size="small"
        icon={isCover ? 'star' : 'star-outline'}
        label={isCover ? t('photos.isCover') : t('photos.makeCover')}
        isFlexible
        isDisabled={isBusy || isCover}
        onPress={() => moveToIndex(index, 0)}
      />
      <IconButton
        icon={isMirrored ? 'arrow-back' : 'arrow-forward'}
        label={t('photos.moveLater')}
        isDisabled={isBusy || index === items.length - 1}
        onPress={() => moveToIndex(index, index + 1)}
      />
    </Row>
  );
}

export default function PhotoSheet({ photo, reordering, onClose }) {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const [caption, setCaption] = useState(photo.caption ?? '');
  const captioning = useAction('captionGymPhoto');
  const removal = useAction('removeGymPhoto');
  const index = reordering.items.indexOf(photo);
  const isDirty = caption !== (photo.caption ?? '');
  const photoInput = { gymId: gym.id, photoId: photo.id };

  async function saveCaption() {
    if (!isDirty || (await captioning.run({ ...photoInput, caption })).ok) onClose();
  }

  async function removePhoto() {
    const isConfirmed = await askConfirmation({
      title: t('photos.removeTitle'),
      message: t('photos.removeMessage'),
      confirmLabel: t('photos.removeAction'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await removal.run(photoInput)).ok) return;
    onClose();
    showToast(t('photos.removed'));
  }

  const footer = (
    <>
      <Notice message={captioning.errorMessage ?? removal.errorMessage ?? reordering.errorMessage} />
      <Row align="stretch">
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('common.remove')}
          isFlexible
          isBusy={removal.isBusy}
          onPress={removePhoto}
        />
        <Button
          label={isDirty ? t('common.save') : t('common.done')}
          isFlexible
          isBusy={captioning.isBusy}
          onPress={saveCaption}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      title={t('photos.position', { position: index + 1, total: reordering.items.length })}
      isDirty={isDirty}
      onClose={onClose}
      footer={footer}
    >
      <GymPhoto photo={photo} size="full" style={styles.photo} />
      <PositionButtons index={index} reordering={reordering} />
      <TextField
        label={t('photos.caption')}
        placeholder={t('photos.captionPlaceholder')}
        hint={t('photos.captionHint')}
        value={caption}
        onChange={setCaption}
        maxLength={MAX_CAPTION_LENGTH}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reversed: { flexDirection: 'row-reverse' },
  photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: RADII.lg },
});
