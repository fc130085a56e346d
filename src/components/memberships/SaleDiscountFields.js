// A sale's discount, as an amount or a percentage.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, FormField, Notice, SegmentedControl } from '..';
import { SPACING } from '../../constants/theme';
import { useMembershipText } from '../../hooks/useMembershipText';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { usePalette } from '../../hooks/useTheme';
import MoneyField from '../plans/MoneyField';

const DISCOUNT_TYPES = ['amount', 'percent'];
const PERCENT_SIGN = /[%٪]/;

export default function SaleDiscountFields({ saleForm }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { currency } = useOwnerGym();
  const { formatExactAmount } = useMembershipText();
  const { form, choices, quote, updateChoices } = saleForm;
  const { field } = useController({ control: form.control, name: 'discountValue' });
  const inputProps =
    choices.discountType === 'percent' ? { suffix: '%', inputMode: 'decimal' } : { as: MoneyField, currency };

  function changeDiscount(text) {
    if (PERCENT_SIGN.test(text)) updateChoices({ discountType: 'percent' });
    field.onChange(text.replace(PERCENT_SIGN, ''));
  }

  return (
    <Column gap="sm" style={{ paddingBottom: SPACING.sm }}>
      <SegmentedControl
        label={t('memberships.sale.discountType')}
        options={DISCOUNT_TYPES.map((value) => ({
          value,
          label: t(`memberships.sale.discountTypes.${value}`),
        }))}
        value={choices.discountType}
        style={{ backgroundColor: palette.surface }}
        onChange={(discountType) => updateChoices({ discountType })}
      />
      <FormField
        control={form.control}
        name="discountValue"
        label={t('memberships.sale.discount')}
        autoFocus
        onChange={changeDiscount}
        {...inputProps}
      />
      {quote.discountMinor > quote.priceMinor && (
        <Notice
          isPlain
          message={t('errors.discount_exceeds_price', { amount: formatExactAmount(quote.priceMinor) })}
        />
      )}
    </Column>
  );
}
