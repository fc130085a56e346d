import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Column, ListRow, Text } from '..';
import { isPaid } from '../../../functions/domain/memberships/balance';
import { isolateValue } from '../../../functions/domain/textDirection';
import { useFormat } from '../../hooks/useFormat';
import { STATE_TONES } from './transactionStyles';

export default function TransactionRow({ transaction, today, isSelected, onPress }) {
  const { t } = useTranslation();
  const { language, formatMoney, formatDate, formatClockTime } = useFormat();
  const { amountMinor, refundedMinor, currency, date, createdAt, timeZone, method, state } = transaction;

  function describeTime() {
    if (date === today) return formatClockTime(createdAt, timeZone);
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'medium');
  }

  function describeRefund() {
    if (transaction.hasPendingRefund) return { tone: 'info', text: t('books.refunds.pending') };
    const lastStatus = transaction.refunds.at(-1)?.status;
    if (lastStatus === 'failed') return { tone: 'danger', text: t('books.refunds.failed') };
    if (lastStatus && state === 'failed') return { tone: 'secondary', text: t('books.refunds.succeeded') };
    if (state !== 'partly_refunded') return null;
    return {
      tone: 'secondary',
      text: t('books.refunds.amount', { amount: formatMoney(refundedMinor, currency) }),
    };
  }

  const refund = describeRefund();
  const planName = transaction.planName ?? t('books.openingBalance');

  return (
    <ListRow
      title={transaction.customerName ?? t('books.erasedCustomer')}
      hint={`${isolateValue(planName, language)}\n${t(`books.methods.${method}`)} · ${describeTime()}`}
      isUserText
      isSelected={isSelected}
      onPress={onPress}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text
            variant="bodyStrong"
            tone={isPaid(transaction) ? 'default' : 'secondary'}
            style={['failed', 'voided'].includes(state) && styles.struck}
          >
            {formatMoney(amountMinor, currency)}
          </Text>
          <Badge label={t(`books.states.${state}`)} tone={STATE_TONES[state]} />
          {refund && (
            <Text variant="small" tone={refund.tone}>
              {refund.text}
            </Text>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
