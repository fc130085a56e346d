// The customer's avatar as the button that takes, chooses or removes their photo.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Column, Icon, ListRow, RowGroup, Sheet, Touchable } from '..';
import { RADII, SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { usePalette, useStyles } from '../../hooks/useTheme';
import PhotoErrorNotice from '../photos/PhotoErrorNotice';
import CustomerAvatar from './CustomerAvatar';

const MAX_PHOTO_EDGE = 640;
const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-outline' };

export default function CustomerPhotoButton({ customer }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const picker = usePhotoPicker({ maxEdge: MAX_PHOTO_EDGE });
  const action = useAction('setCustomerPhoto');
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet() {
    setIsOpen(false);
    picker.reset();
    action.reset();
  }

  async function savePhoto(imageBase64) {
    const { ok } = await action.run({ gymId: customer.gymId, customerId: customer.id, imageBase64 });
    // A failure is shown in the sheet, also if the owner closed it during the upload.
    setIsOpen(!ok);
  }

  async function pickPhoto(source) {
    const picture = await picker.pickPhoto(source);
    if (picture) await savePhoto(picture.imageBase64);
  }

  const rowProps = { hasChevron: false, isDisabled: action.isBusy };
  return (
    <>
      <Touchable label={t('customers.photo.title')} onPress={() => setIsOpen(true)} style={styles.button}>
        <CustomerAvatar customer={customer} size={64} />
        {!customer.photoId && (
          <View style={styles.cameraBadge}>
            <Icon name="camera" size={13} tone="secondary" />
          </View>
        )}
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title={t('customers.photo.title')}
        subtitle={t('customers.photo.hint')}
        onClose={closeSheet}
      >
        <Column align="center" justify="center">
          <CustomerAvatar customer={customer} size={160} style={action.isBusy && styles.dimmed} />
          {action.isBusy && (
            <ActivityIndicator
              aria-label={t('kit.loading')}
              size="large"
              color={palette.text}
              style={styles.spinner}
            />
          )}
        </Column>
        <PhotoErrorNotice error={picker.error ?? action.error} />
        <RowGroup>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <ListRow
              key={source}
              icon={icon}
              title={t(`customers.photo.${source}`)}
              onPress={() => pickPhoto(source)}
              {...rowProps}
            />
          ))}
          {customer.photoId && (
            <ListRow
              icon="trash-outline"
              tone="danger"
              title={t('customers.photo.remove')}
              onPress={() => savePhoto(null)}
              {...rowProps}
            />
          )}
        </RowGroup>
      </Sheet>
    </>
  );
}

const createStyles = (palette) => ({
  button: { marginEnd: SPACING.xs },
  cameraBadge: {
    position: 'absolute',
    bottom: -2,
    end: -2,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.card,
  },
  dimmed: { opacity: 0.4 },
  spinner: { position: 'absolute' },
});
