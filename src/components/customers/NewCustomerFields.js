// Name, phone and email, bound to `customer.*` of `form`, with a warning of likely duplicates.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, FormField } from '..';
import DuplicateNotice from './DuplicateNotice';

// Autofill would offer the owner's own details.
const INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
};

/** `customerId` is the record being edited, which is not its own duplicate. */
export default function NewCustomerFields({ form, customerId, onUseExisting }) {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const values = useWatch({ control, name: 'customer' });

  return (
    <Column>
      <FormField
        {...INPUT_PROPS}
        control={control}
        name="customer.name"
        label={t('customers.fields.name')}
        autoCapitalize="words"
        autoFocus={!customerId}
        onSubmitEditing={() => setFocus('customer.phone')}
      />
      <FormField
        {...INPUT_PROPS}
        control={control}
        name="customer.phone"
        label={t('customers.fields.phone')}
        placeholder={t('customers.form.optional')}
        inputMode="tel"
        onSubmitEditing={() => setFocus('customer.email')}
      />
      <FormField
        control={control}
        name="customer.email"
        label={t('customers.fields.email')}
        placeholder={t('customers.form.optional')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <DuplicateNotice values={{ ...values, id: customerId }} onUseExisting={onUseExisting} />
    </Column>
  );
}
