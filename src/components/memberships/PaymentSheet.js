// Takes a desk payment against what a customer owes.
import { useTranslation } from 'react-i18next';
import { FormField, SegmentedControl } from '..';
import { DESK_METHODS } from '../../../functions/domain/memberships/schemas';
import { useAmountForm } from '../../hooks/useAmountForm';
import { useMembershipText } from '../../hooks/useMembershipText';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import MoneyField from '../plans/MoneyField';
import OperationSheet from './OperationSheet';

export default function PaymentSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const { currency } = useOwnerGym();
  const { formatExactAmount } = useMembershipText();
  const operation = useAmountForm('takePayment', { amountMinor: customer.owedMinor, method: 'cash' });
  const { control } = operation.form;

  return (
    <OperationSheet
      operation={operation}
      customerId={customer.id}
      title={t('memberships.payment.title')}
      subtitle={t('memberships.payment.subtitle', {
        name: customer.name,
        amount: formatExactAmount(customer.owedMinor),
      })}
      submitLabel={t('memberships.payment.submit')}
      getSuccessMessage={() => t('memberships.payment.success')}
      hasReceipt
      onClose={onClose}
    >
      <FormField
        control={control}
        name="method"
        as={SegmentedControl}
        label={t('memberships.sale.payment')}
        options={DESK_METHODS.map((value) => ({ value, label: t(`memberships.methods.${value}`) }))}
      />
      <FormField
        control={control}
        name="amountMinor"
        as={MoneyField}
        currency={currency}
        label={t('memberships.sale.paidNow')}
        selectTextOnFocus
      />
    </OperationSheet>
  );
}
