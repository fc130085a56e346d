import { useFetch } from './useFetch';

function getPrivatePhotoQuery(photoId, size) {
  return {
    key: ['privatePhoto', photoId, size],
    // The bytes behind an id never change.
    staleTime: Infinity,
    async fetch(backend) {
      const { imageBase64, contentType } = await backend.callEndpoint('getPrivatePhoto', { photoId, size });
      return `data:${contentType};base64,${imageBase64}`;
    },
  };
}

/** Fetches a photo that only its readers may see. `data` is a data URI; a null `photoId` fetches nothing. */
export function usePrivatePhoto(photoId, size = 'card') {
  return useFetch(photoId ? getPrivatePhotoQuery(photoId, size) : null);
}
