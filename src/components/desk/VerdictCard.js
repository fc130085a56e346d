// A card under a solid band whose colour, icon and title give the verdict from a distance.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Card, Column, Icon, IconButton, Row, Text } from '..';
import { SPACING } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';

const ICONS = { success: 'checkmark-circle', warning: 'alert-circle', danger: 'close-circle' };

export default function VerdictCard({ tone, title, onDismiss, children }) {
  const { t } = useTranslation();
  const color = usePalette()[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card role="group" aria-label={t('desk.result.label')} isPadded={false} style={{ borderColor: color }}>
      <Row style={[styles.band, { backgroundColor: color }]}>
        <Icon name={ICONS[tone]} size={28} tone="onAccent" />
        <Text role="alert" variant="title" tone="onAccent" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          label={t('desk.result.dismiss')}
          variant="plain"
          tone="onAccent"
          onPress={onDismiss}
        />
      </Row>
      <Column style={styles.body}>{children}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { paddingVertical: SPACING.xs, paddingStart: SPACING.gap },
  title: { flex: 1, fontSize: 22 },
  body: { padding: SPACING.md },
});
