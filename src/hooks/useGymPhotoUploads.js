import { useState } from 'react';
import { MAX_GYM_PHOTOS } from '../../functions/domain/photos/photoLimits';
import { assertReason } from '../../functions/domain/ReasonError';
import { convertError } from '../services/backend/convertError';
import { pickPictures } from '../services/device/pictures';
import { useServices } from '../services/ServicesContext';
import { addUpload, enqueueUpload, usePhotoUploads } from '../stores/photoUploads';

/** Returns the unfinished uploads of `gym`, and `addPhotos('library' | 'camera')`, which starts more. */
export function useGymPhotoUploads(gym) {
  const { backend } = useServices();
  const [error, setError] = useState(null);
  const uploads = usePhotoUploads((state) => state.uploads).filter((upload) => upload.gymId === gym.id);
  const activeCount = uploads.filter((upload) => upload.stage !== 'failed').length;
  const freeSlotCount = Math.max(0, MAX_GYM_PHOTOS - gym.photos.length - activeCount);

  async function addPhotos(source) {
    setError(null);
    try {
      assertReason(freeSlotCount > 0, 'too_many_photos', { max: MAX_GYM_PHOTOS });
      const assets = await pickPictures(source, freeSlotCount);
      for (const asset of assets.slice(0, freeSlotCount)) addUpload(backend, gym.id, asset);
      const skippedCount = assets.length - freeSlotCount;
      assertReason(skippedCount <= 0, 'photos_skipped', { max: MAX_GYM_PHOTOS, count: skippedCount });
    } catch (failure) {
      setError(convertError(failure));
    }
  }

  const retryUpload = (upload) => enqueueUpload(backend, upload);
  return { uploads, error, addPhotos, retryUpload, clearError: () => setError(null) };
}
