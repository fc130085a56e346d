import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { viewedPhotos } from '../services/device/chatPhotos';
import { usePrivatePhoto } from './usePrivatePhoto';

/** Returns the card-sized data URI of a chat photo, or null. A downloaded photo is stored for offline use. */
export function useChatPhoto(photoId) {
  const { data: storedUri, isPending } = useQuery({
    queryKey: ['viewedPhoto', photoId],
    queryFn: async () => (await viewedPhotos.read(photoId)) ?? null,
    staleTime: Infinity,
    gcTime: 0,
  });
  const { data: downloadedUri } = usePrivatePhoto(isPending || storedUri ? null : photoId);

  useEffect(() => {
    if (downloadedUri) viewedPhotos.save(photoId, downloadedUri).catch(console.error);
  }, [photoId, downloadedUri]);

  return storedUri || downloadedUri;
}
