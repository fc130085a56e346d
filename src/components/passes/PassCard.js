// The pass that a member shows at the desk. A membership that is over shows no code.
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Column, Row, Text } from '..';
import { getMembershipState, hasCover, isOpen } from '../../../functions/domain/memberships/membershipState';
import { RADII, SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { usePalette } from '../../hooks/useTheme';
import QrCode from './QrCode';

const STATE_ICONS = { active: 'checkmark-circle', upcoming: 'time', frozen: 'snow' };

function PassField({ label, value, align }) {
  return (
    <Column accessible gap={0} style={styles.field}>
      <Text variant="caption" tone="onMedia" align={align}>
        {label}
      </Text>
      <Text variant="heading" tone="onMedia" align={align} isUserText>
        {value}
      </Text>
    </Column>
  );
}

export default function PassCard({ membership, today }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDate } = useFormat();
  const state = getMembershipState(membership, today);
  const hasCode = isOpen(membership, today);

  return (
    <LinearGradient
      colors={hasCode ? palette.gradient : [palette.mediaControl, palette.mediaControl]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Row>
        <Column gap={0} isFlexible>
          <Text variant="title" tone="onMedia" isUserText numberOfLines={2}>
            {membership.gymName}
          </Text>
          <Text tone="onMedia" isUserText numberOfLines={2}>
            {membership.plan.name}
          </Text>
        </Column>
        <Badge tone="onMedia" icon={STATE_ICONS[state]} label={t(`memberships.states.${state}`)} />
      </Row>
      {hasCode && <QrCode value={membership.qrToken} label={t('passes.pass.qrLabel')} />}
      <Row justify="space-between" align="flex-start" isWrapping>
        <PassField label={t('memberships.receipt.member')} value={membership.customerName} />
        {hasCover(membership) && (
          <PassField
            label={t('memberships.receipt.validUntil')}
            value={formatDate(membership.endDate)}
            align="end"
          />
        )}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.xxl },
  field: { flexGrow: 1, flexShrink: 1 },
});
