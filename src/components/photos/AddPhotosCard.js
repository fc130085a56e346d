// The invitation shown where a listing's photos will be.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconTile, Text } from '..';
import { SPACING } from '../../constants/theme';

export default function AddPhotosCard({ onPress }) {
  const { t } = useTranslation();

  return (
    <Card variant="outlined" onPress={onPress} style={styles.card}>
      <IconTile icon="images-outline" size={56} />
      <Text variant="heading" align="center">
        {t('photos.add')}
      </Text>
      <Text variant="caption" tone="secondary" align="center">
        {t('photos.addHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.lg, borderStyle: 'dashed', borderWidth: 2 },
});
