// Refunds all or part of a payment: by hand for a desk payment, through the provider for an online one.
import { useTranslation } from 'react-i18next';
import { FormField, Text } from '..';
import {
  getRefundableMinor,
  isDeskPayment,
  refundPayment,
} from '../../../functions/domain/memberships/refunds';
import { useAmountForm } from '../../hooks/useAmountForm';
import { useMembershipText } from '../../hooks/useMembershipText';
import MoneyField from '../plans/MoneyField';
import NoteField from './NoteField';
import OperationSheet from './OperationSheet';

const ONLINE_REFUND = { endpointName: 'refund', rule: refundPayment };

export default function RefundSheet({ transaction, onClose }) {
  const { t } = useTranslation();
  const { today, formatExactAmount } = useMembershipText();
  const refundableMinor = getRefundableMinor(transaction, today);
  const operation = useAmountForm('refundDeskPayment', {
    transactionId: transaction.id,
    amountMinor: refundableMinor,
  });
  const { control } = operation.form;
  const isDesk = isDeskPayment(transaction);

  return (
    <OperationSheet
      operation={isDesk ? operation : { ...operation, ...ONLINE_REFUND }}
      customerId={transaction.customerId}
      title={t('memberships.refund.title')}
      subtitle={t('memberships.receipt.numbered', { number: transaction.receiptNumber })}
      submitLabel={t('memberships.refund.submit')}
      getSuccessMessage={({ status }) =>
        status === 'pending' ? t('memberships.refund.pending') : t('memberships.refund.success')
      }
      isDestructive
      onClose={onClose}
    >
      <Text tone="secondary">
        {isDesk ? t('memberships.refund.deskMessage') : t('memberships.refund.onlineMessage')}
      </Text>
      <FormField
        control={control}
        name="amountMinor"
        as={MoneyField}
        currency={transaction.currency}
        label={t('memberships.refund.amount')}
        hint={t('memberships.refund.limit', { amount: formatExactAmount(refundableMinor) })}
        selectTextOnFocus
      />
      <NoteField control={control} />
    </OperationSheet>
  );
}
