// The user's photo and name. Tapping the photo changes it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, Avatar, Card, Column, Icon, Row, Text, Touchable } from '..';
import { RADII } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useStyles } from '../../hooks/useTheme';
import PhotoErrorNotice from '../photos/PhotoErrorNotice';
import PrivatePhoto from '../photos/PrivatePhoto';

const PHOTO_EDGE = 512;

export default function ProfileCard({ profile }) {
  const { t } = useTranslation();
  const { formatPhone } = useFormat();
  const styles = useStyles(createStyles);
  const picker = usePhotoPicker({ maxEdge: PHOTO_EDGE });
  const upload = useAction('setProfilePhoto');
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function changePhoto(source) {
    const picture = await picker.pickPhoto(source);
    if (picture) await upload.run({ imageBase64: picture.imageBase64 });
  }

  const menuActions = [
    {
      label: t('accounts.profile.choosePhoto'),
      icon: 'image-outline',
      onPress: () => changePhoto('library'),
    },
    { label: t('accounts.profile.takePhoto'), icon: 'camera-outline', onPress: () => changePhoto('camera') },
    profile.photoId && {
      label: t('accounts.profile.removePhoto'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => upload.run({ imageBase64: null }),
    },
  ];

  return (
    <Card gap="gap">
      <Row gap="md">
        <Touchable
          label={t('accounts.profile.changePhoto')}
          isDisabled={picker.isBusy || upload.isBusy}
          onPress={() => setIsMenuOpen(true)}
        >
          <Avatar name={profile.displayName} size={72}>
            {profile.photoId && <PrivatePhoto photoId={profile.photoId} style={StyleSheet.absoluteFill} />}
          </Avatar>
          <View style={styles.cameraBadge}>
            <Icon name="camera" size={14} tone="onAccent" />
          </View>
        </Touchable>
        <Column gap={2} isFlexible>
          <Text variant="title" isUserText>
            {profile.displayName}
          </Text>
          <Text variant="caption" tone="secondary">
            {profile.email ?? formatPhone(profile.phone)}
          </Text>
        </Column>
      </Row>
      <PhotoErrorNotice error={picker.error ?? upload.error} />
      <ActionSheet
        isVisible={isMenuOpen}
        title={t('accounts.profile.changePhoto')}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </Card>
  );
}

const createStyles = (palette) => ({
  cameraBadge: {
    position: 'absolute',
    bottom: 0,
    end: 0,
    padding: 5,
    borderRadius: RADII.pill,
    backgroundColor: palette.accent,
  },
});
