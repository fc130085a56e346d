// What a customer owes, with the two ways to settle it.
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, Text, TextLink } from '..';
import { useMembershipText } from '../../hooks/useMembershipText';

export default function BalanceCard({ owedMinor, onAction }) {
  const { t } = useTranslation();
  const { formatAmount } = useMembershipText();

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="heading" tone="danger">
          {t('memberships.card.toPay', { amount: formatAmount(owedMinor) })}
        </Text>
        <TextLink label={t('memberships.writeOff.submit')} onPress={() => onAction('writeOff')} />
      </Row>
      <Button
        label={t('memberships.payment.title')}
        icon="cash-outline"
        variant="outlined"
        onPress={() => onAction('pay')}
      />
    </Card>
  );
}
