// A sent message's photo. With `isFullSize`, the card-sized copy shows until the full one has loaded.
import { Image } from 'expo-image';
import { useChatPhoto } from '../../hooks/useChatPhoto';
import { usePrivatePhoto } from '../../hooks/usePrivatePhoto';

export default function ChatPhoto({ photo, isFullSize = false, ...imageProps }) {
  const cardUri = useChatPhoto(photo.id);
  const { data: fullUri } = usePrivatePhoto(isFullSize ? photo.id : null, 'full');
  return (
    <Image
      source={fullUri ?? cardUri}
      placeholder={{ thumbhash: photo.thumbhash }}
      placeholderContentFit={imageProps.contentFit ?? 'cover'}
      cachePolicy="memory"
      transition={150}
      accessibilityLabel=""
      {...imageProps}
    />
  );
}
