// Asks for every plan's price in a new `currency`, and then changes the gym to it. Nothing is converted.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { FormField, Row, Sheet, SubmitButton } from '..';
import { createMoneyTextSchema } from '../../../functions/domain/money';
import { useAction } from '../../hooks/useAction';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { usePlanText } from '../../hooks/usePlanText';
import { useZodForm } from '../../hooks/useZodForm';
import MoneyField from './MoneyField';

function createPricesSchema(currency, language) {
  const amountSchema = createMoneyTextSchema(currency, language);
  const priceSchema = z.object({
    planId: z.string(),
    priceMinor: amountSchema,
    joiningFeeMinor: amountSchema,
  });
  return z.object({ prices: z.array(priceSchema) });
}

// Only zero is the same amount in every currency.
function getInitialPrice({ id, priceMinor, joiningFeeMinor }) {
  return {
    planId: id,
    priceMinor: priceMinor === 0 ? '0' : '',
    joiningFeeMinor: joiningFeeMinor === 0 ? '0' : '',
  };
}

export default function RepriceSheet({ currency, plans, onChanged, onClose }) {
  const { t, i18n } = useTranslation();
  const gym = useOwnerGym();
  const { formatPrice } = usePlanText();
  const action = useAction('changeCurrency');
  const { control, formState, handleSubmit } = useZodForm(createPricesSchema(currency, i18n.language), {
    defaultValues: { prices: plans.map(getInitialPrice) },
  });

  async function changeCurrency({ prices }) {
    const { ok } = await action.run({ gymId: gym.id, currency, prices });
    if (ok) onChanged();
  }

  const renderAmount = (plan, index, field, label) => (
    <FormField
      control={control}
      name={`prices.${index}.${field}`}
      as={MoneyField}
      currency={currency}
      label={label}
      hint={t('plans.currency.previous', { price: formatPrice(plan[field], plan.currency) })}
      style={styles.amount}
    />
  );

  const footer = (
    <SubmitButton
      action={action}
      label={t('plans.currency.confirm')}
      onPress={handleSubmit(changeCurrency)}
    />
  );

  return (
    <Sheet
      title={t('plans.currency.title', { currency })}
      subtitle={plans.length > 0 ? t('errors.new_prices_required') : t('plans.currency.noPlans')}
      // A successful change leaves the screen from inside its submit handler.
      isDirty={formState.isDirty && !formState.isSubmitting}
      onClose={onClose}
      footer={footer}
    >
      {plans.map((plan, index) => (
        <Row key={plan.id} align="flex-start" gap="gap">
          {renderAmount(
            plan,
            index,
            'priceMinor',
            plan.status === 'archived' ? t('plans.archivedName', { name: plan.name }) : plan.name,
          )}
          {plan.joiningFeeMinor > 0 &&
            renderAmount(plan, index, 'joiningFeeMinor', t('plans.fields.joiningFee'))}
        </Row>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ amount: { flex: 1 } });
