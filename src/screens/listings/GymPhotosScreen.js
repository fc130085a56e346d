// The listing's photos.
import { useTranslation } from 'react-i18next';
import { useAnimatedRef } from 'react-native-reanimated';
import { Screen } from '../../components';
import VisibilityNote from '../../components/listings/VisibilityNote';
import PhotoManager from '../../components/photos/PhotoManager';

export default function GymPhotosScreen() {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef();

  return (
    <Screen title={t('listings.sections.photos')} scrollRef={scrollRef} footer={<VisibilityNote />}>
      <PhotoManager scrollRef={scrollRef} />
    </Screen>
  );
}
