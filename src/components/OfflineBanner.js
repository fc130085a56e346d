// A thin strip that appears while the device has no connection. A split view shows it above the list only.
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { RADII, SPACING } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { useStyles } from '../hooks/useTheme';
import { DetailPaneContext } from './DetailPaneContext';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function OfflineBanner({ style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const isInDetailPane = useContext(DetailPaneContext);
  if (isOnline || isInDetailPane) return null;

  return (
    <Row role="status" justify="center" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" size={14} tone="secondary" />
      <Text variant="small" tone="secondary">
        {t('kit.offline.title')}
      </Text>
    </Row>
  );
}

const createStyles = (palette) => ({
  banner: {
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: palette.tints.neutral,
  },
});
