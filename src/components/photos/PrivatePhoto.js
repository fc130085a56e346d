// A chat, customer or profile photo. It is cached in memory only, so signing out leaves no copy on disk.
import { Image } from 'expo-image';
import { usePrivatePhoto } from '../../hooks/usePrivatePhoto';

export default function PrivatePhoto({ photoId, size = 'card', thumbhash, ...imageProps }) {
  const { data: dataUri } = usePrivatePhoto(photoId, size);
  return (
    <Image
      source={dataUri}
      placeholder={thumbhash ? { thumbhash } : null}
      placeholderContentFit={imageProps.contentFit ?? 'cover'}
      recyclingKey={photoId}
      cachePolicy="memory"
      transition={150}
      accessibilityLabel=""
      {...imageProps}
    />
  );
}
