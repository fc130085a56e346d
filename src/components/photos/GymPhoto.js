// One of a gym's `photos`, blurred from its thumbhash until it loads. `size` is 'card' or 'full'.
import { Image } from 'expo-image';

export default function GymPhoto({ photo, size = 'card', ...imageProps }) {
  return (
    <Image
      source={size === 'card' ? photo.cardUrl : photo.url}
      placeholder={{ thumbhash: photo.thumbhash }}
      placeholderContentFit={imageProps.contentFit ?? 'cover'}
      recyclingKey={photo.id}
      transition={150}
      accessibilityLabel={photo.caption ?? ''}
      {...imageProps}
    />
  );
}
