// A plan's name, prices, term and description.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormField, Row, SelectField } from '..';
import { DURATION_UNITS, getMonthlyPriceMinor } from '../../../functions/domain/listings/plans';
import { usePlanText } from '../../hooks/usePlanText';
import MoneyField from './MoneyField';

export default function PlanFields({ control, schema, currency }) {
  const { t } = useTranslation();
  const { formatPrice } = usePlanText();
  const { data: plan } = schema.safeParse(useWatch({ control }));
  const monthlyMinor = plan && getMonthlyPriceMinor(plan);
  const unitOptions = DURATION_UNITS.map((unit) => ({ value: unit, label: t(`plans.units.${unit}`) }));

  return (
    <>
      <FormField control={control} name="name" label={t('plans.fields.name')} />
      <Row align="flex-start" gap="gap">
        <FormField
          control={control}
          name="priceMinor"
          as={MoneyField}
          currency={currency}
          label={t('plans.fields.price')}
          hint={
            monthlyMinor ? t('discover.plans.perMonth', { price: formatPrice(monthlyMinor, currency) }) : null
          }
          style={styles.half}
        />
        <FormField
          control={control}
          name="joiningFeeMinor"
          as={MoneyField}
          currency={currency}
          label={t('plans.fields.joiningFee')}
          placeholder={t('plans.fields.noFee')}
          style={styles.half}
        />
      </Row>
      <Row align="flex-start" gap="gap">
        <FormField
          control={control}
          name="durationCount"
          label={t('plans.fields.durationCount')}
          inputMode="numeric"
          style={styles.half}
        />
        <FormField
          control={control}
          name="durationUnit"
          as={SelectField}
          label={t('plans.fields.durationUnit')}
          options={unitOptions}
          style={styles.half}
        />
      </Row>
      <FormField
        control={control}
        name="visitLimit"
        label={t('plans.fields.visitLimit')}
        placeholder={t('plans.fields.unlimited')}
        hint={t('plans.fields.visitLimitHint')}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="description"
        label={t('plans.fields.description')}
        placeholder={t('plans.fields.descriptionPlaceholder')}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
