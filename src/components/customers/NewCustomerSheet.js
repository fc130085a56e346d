// Adds a customer without selling a plan.
import { useTranslation } from 'react-i18next';
import { Sheet, showToast, SubmitButton } from '..';
import {
  createDetailsFormSchema,
  EMPTY_CUSTOMER_DETAILS,
  getDetailsFormValues,
} from '../../../functions/domain/customers/details';
import { useAction } from '../../hooks/useAction';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useZodForm } from '../../hooks/useZodForm';
import CustomerDetailFields from './CustomerDetailFields';
import NewCustomerFields from './NewCustomerFields';

export default function NewCustomerSheet({ initialValues, onAdded, onClose }) {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const action = useAction('createCustomer');
  const form = useZodForm(createDetailsFormSchema(gym.countryCode), {
    defaultValues: { customer: { ...getDetailsFormValues(EMPTY_CUSTOMER_DETAILS), ...initialValues } },
  });

  function showCustomer(customerId) {
    onClose();
    onAdded(customerId);
  }

  async function addCustomer({ customer }) {
    const { ok, data } = await action.run({ gymId: gym.id, customer });
    if (!ok) return;
    showToast(t('customers.form.added', { name: customer.name }));
    showCustomer(data.customerId);
  }

  return (
    <Sheet
      title={t('customers.form.addTitle')}
      isDirty={form.formState.isDirty || Object.values(initialValues).some(Boolean)}
      onClose={onClose}
      footer={
        <SubmitButton
          action={action}
          label={t('customers.form.addButton')}
          onPress={form.handleSubmit(addCustomer)}
        />
      }
    >
      <NewCustomerFields form={form} onUseExisting={(customer) => showCustomer(customer.id)} />
      <CustomerDetailFields control={form.control} />
    </Sheet>
  );
}
