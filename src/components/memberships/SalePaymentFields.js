// How a sale is paid. "Paid now" follows the total until the owner types another amount.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '..';
import { DESK_METHODS } from '../../../functions/domain/memberships/schemas';
import { formatMoneyInput } from '../../../functions/domain/money';
import { useMembershipText } from '../../hooks/useMembershipText';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import MoneyField from '../plans/MoneyField';

const PAYMENT_OPTIONS = [...DESK_METHODS, 'later'];

export default function SalePaymentFields({ saleForm }) {
  const { t, i18n } = useTranslation();
  const { currency } = useOwnerGym();
  const { formatExactAmount } = useMembershipText();
  const { form, choices, sale, quote, updateChoices } = saleForm;
  const { field, fieldState } = useController({ control: form.control, name: 'paidMinor' });
  const excessError =
    sale.paidMinor > quote.totalMinor
      ? t('errors.payment_exceeds_total', { amount: formatExactAmount(quote.totalMinor) })
      : undefined;

  function selectPayment(payment) {
    if (payment === 'later') field.onChange(null);
    updateChoices({ payment });
  }

  return (
    <>
      <SegmentedControl
        label={t('memberships.sale.payment')}
        options={PAYMENT_OPTIONS.map((value) => ({ value, label: t(`memberships.methods.${value}`) }))}
        value={choices.payment}
        onChange={selectPayment}
      />
      {choices.payment !== 'later' && (
        <MoneyField
          currency={currency}
          label={t('memberships.sale.paidNow')}
          value={field.value ?? formatMoneyInput(quote.totalMinor, currency, i18n.language)}
          error={fieldState.error?.message ?? excessError}
          selectTextOnFocus
          onChange={field.onChange}
        />
      )}
    </>
  );
}
