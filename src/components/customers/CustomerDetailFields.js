// The detail fields beyond name, phone and email, bound to `customer.*`.
import { useTranslation } from 'react-i18next';
import { DateField, FormField, RowGroup, SwitchRow } from '..';
import { useCustomerText } from '../../hooks/useCustomerText';

export default function CustomerDetailFields({ control, hasOptedOut = false }) {
  const { t } = useTranslation();
  const { today } = useCustomerText();
  const bindField = (field) => ({
    control,
    name: `customer.${field}`,
    label: t(`customers.fields.${field}`),
  });

  return (
    <>
      <FormField {...bindField('birthDate')} as={DateField} maxDate={today} isClearable />
      <FormField {...bindField('emergencyName')} autoCapitalize="words" autoComplete="off" />
      <FormField {...bindField('emergencyPhone')} inputMode="tel" autoComplete="off" />
      <FormField {...bindField('alert')} hint={t('customers.form.alertHint')} />
      <FormField {...bindField('notes')} hint={t('customers.form.notesHint')} multiline />
      <RowGroup>
        <FormField
          {...bindField('marketingConsent')}
          as={SwitchRow}
          isDisabled={hasOptedOut}
          hint={hasOptedOut ? t('customers.form.optedOutHint') : t('customers.form.consentHint')}
        />
      </RowGroup>
    </>
  );
}
