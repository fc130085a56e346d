// A bubble's photo: from the server once it has an id, and from the outbox until then.
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { RADII } from '../../constants/theme';
import { useStyles } from '../../hooks/useTheme';
import { queuedPhotos } from '../../services/device/chatPhotos';
import ChatPhoto from './ChatPhoto';

const PHOTO_WIDTH = 240;
const MIN_HEIGHT = 120;
const MAX_HEIGHT = 320;

export default function MessagePhoto({ message }) {
  const styles = useStyles(createStyles);
  const { id: photoId, width, height } = message.photo;
  const { data: queuedUri } = useQuery({
    queryKey: ['queuedPhoto', message.id],
    queryFn: async () => `data:image/jpeg;base64,${await queuedPhotos.read(message.id)}`,
    enabled: message.status !== 'sent',
    staleTime: Infinity,
    gcTime: 0,
  });
  const scaledHeight = (PHOTO_WIDTH * height) / width;
  const style = [styles.photo, { height: Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, scaledHeight)) }];

  // The sender keeps the local copy after delivery, which saves a download and a flicker.
  if (queuedUri || !photoId) {
    return <Image source={queuedUri} cachePolicy="memory" accessibilityLabel="" style={style} />;
  }
  return <ChatPhoto photo={message.photo} style={style} />;
}

const createStyles = (palette) => ({
  photo: { width: PHOTO_WIDTH, borderRadius: RADII.xl, backgroundColor: palette.tints.neutral },
});
