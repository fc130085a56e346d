// A customer or profile photo. It is cached in memory only, so signing out leaves no copy on disk.
import { Image } from 'expo-image';
import { usePrivatePhoto } from '../../hooks/usePrivatePhoto';

export default function PrivatePhoto({ photoId, style }) {
  const { data: dataUri } = usePrivatePhoto(photoId);
  return (
    <Image
      source={dataUri}
      recyclingKey={photoId}
      cachePolicy="memory"
      transition={150}
      accessibilityLabel=""
      style={style}
    />
  );
}
