// Adds, orders and edits the listing's photos. Each change is saved at once.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sortable from 'react-native-sortables';
import { Button, DirectionView, Notice, Row, RowGroup, Text } from '..';
import { MAX_GYM_PHOTOS } from '../../../functions/domain/photos/photoLimits';
import { SPACING } from '../../constants/theme';
import { useGymPhotoUploads } from '../../hooks/useGymPhotoUploads';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsWide } from '../../hooks/useIsWide';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useReordering } from '../../hooks/useReordering';
import AddPhotosCard from './AddPhotosCard';
import PhotoErrorNotice from './PhotoErrorNotice';
import PhotoSheet from './PhotoSheet';
import PhotoTile from './PhotoTile';
import UploadRow from './UploadRow';

/** `scrollRef` is the animated ref of the enclosing scroll view, which scrolls during a drag. */
export default function PhotoManager({ scrollRef }) {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const { uploads, error, addPhotos, retryUpload, clearError } = useGymPhotoUploads(gym);
  const reordering = useReordering(gym.photos, 'reorderGymPhotos', 'photoIds');
  const [editedPhotoId, setEditedPhotoId] = useState(null);
  const photos = reordering.items;
  const editedPhoto = photos.find((photo) => photo.id === editedPhotoId);
  const isEmpty = photos.length + uploads.length === 0;

  function editPhoto(photo) {
    clearError();
    setEditedPhotoId(photo.id);
  }

  return (
    <>
      {isEmpty && <AddPhotosCard onPress={() => addPhotos('library')} />}
      <Row align="stretch">
        {!isEmpty && (
          <Button
            variant="outlined"
            icon="images-outline"
            label={t('photos.add')}
            isFlexible
            onPress={() => addPhotos('library')}
          />
        )}
        <Button
          variant="grey"
          icon="camera-outline"
          label={t('photos.take')}
          isFlexible
          onPress={() => addPhotos('camera')}
        />
      </Row>
      <PhotoErrorNotice error={error} />
      {!editedPhoto && <Notice message={reordering.errorMessage} />}
      <RowGroup>
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} onRetry={() => retryUpload(upload)} />
        ))}
      </RowGroup>
      {photos.length > 0 && (
        <>
          <Text variant="caption" tone="secondary">
            {t('photos.gridHint', { number: photos.length, max: MAX_GYM_PHOTOS })}
          </Text>
          {/* The grid positions its items from the left edge in every language. */}
          <DirectionView direction="ltr">
            <Sortable.Grid
              data={photos}
              columns={isWide ? 3 : 2}
              rowGap={SPACING.sm}
              columnGap={SPACING.sm}
              scrollableRef={scrollRef}
              sortEnabled={isOnline && !reordering.isBusy}
              hapticsEnabled
              onDragEnd={({ fromIndex, toIndex }) => reordering.moveToIndex(fromIndex, toIndex)}
              renderItem={({ item, index }) => (
                <PhotoTile photo={item} index={index} onEdit={() => editPhoto(item)} />
              )}
            />
          </DirectionView>
        </>
      )}
      {editedPhoto && (
        <PhotoSheet photo={editedPhoto} reordering={reordering} onClose={() => setEditedPhotoId(null)} />
      )}
    </>
  );
}
