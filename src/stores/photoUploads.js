// The queue of listing photo uploads. It outlives the photo screen, and sends one at a time to keep their order.
// An upload is { id, gymId, asset, stage: 'waiting' | 'compressing' | 'uploading' | 'failed', error }.
import { create } from 'zustand';
import { assertReason } from '../../functions/domain/ReasonError';
import { convertError } from '../services/backend/convertError';
import { createId } from '../services/device/createId';
import { compressPicture } from '../services/device/pictures';
import { useConnection } from './connection';

export const usePhotoUploads = create(() => ({ uploads: [] }));

let queueTail = Promise.resolve();

function setUploads(getUploads) {
  usePhotoUploads.setState(({ uploads }) => ({ uploads: getUploads(uploads) }));
}

function setStage(id, stage, error = null) {
  setUploads((uploads) => uploads.map((upload) => (upload.id === id ? { ...upload, stage, error } : upload)));
}

export function removeUpload(id) {
  setUploads((uploads) => uploads.filter((upload) => upload.id !== id));
}

async function sendUpload(backend, { id, gymId, asset }) {
  try {
    setStage(id, 'compressing');
    const { imageBase64 } = await compressPicture(asset);
    assertReason(useConnection.getState().isOnline, 'offline');
    setStage(id, 'uploading');
    // A retry repeats the request id, so a photo whose reply was lost is not added twice.
    await backend.callEndpoint('uploadGymPhoto', { gymId, requestId: id, imageBase64 });
    removeUpload(id);
  } catch (failure) {
    setStage(id, 'failed', convertError(failure));
  }
}

export function enqueueUpload(backend, upload) {
  setStage(upload.id, 'waiting');
  queueTail = queueTail.then(() => sendUpload(backend, upload));
}

export function addUpload(backend, gymId, asset) {
  const upload = { id: createId(), gymId, asset, stage: 'waiting', error: null };
  setUploads((uploads) => [...uploads, upload]);
  enqueueUpload(backend, upload);
}
