// Edits a customer's details. Only changed fields are sent, so another device's changes to the others stay.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, showToast, SubmitButton } from '..';
import { createDetailsFormSchema, getDetailsFormValues } from '../../../functions/domain/customers/details';
import { buildEdit } from '../../../functions/domain/customers/editDetails';
import { useAction } from '../../hooks/useAction';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useZodForm } from '../../hooks/useZodForm';
import CustomerDetailFields from './CustomerDetailFields';
import NewCustomerFields from './NewCustomerFields';

export default function EditCustomerSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const { id: gymId, countryCode } = useOwnerGym();
  const action = useAction('editCustomer');
  const [initialCustomer] = useState(customer);
  // Another device's values that the owner has been shown, and may now overwrite by saving again.
  const [reviewedValues, setReviewedValues] = useState({});
  const form = useZodForm(createDetailsFormSchema(countryCode), {
    defaultValues: { customer: getDetailsFormValues(customer, countryCode) },
  });

  function showConflicts(storedValues) {
    setReviewedValues({ ...reviewedValues, ...storedValues });
    for (const [field, value] of Object.entries(storedValues)) {
      const message = value ? t('customers.form.conflict', { value }) : t('customers.form.conflictCleared');
      form.setError(`customer.${field}`, { message }, { shouldFocus: true });
    }
  }

  async function saveCustomer(values) {
    const { changes, previousValues } = buildEdit(initialCustomer, values.customer, countryCode);
    const { ok, error } = await action.run({
      gymId,
      customerId: customer.id,
      changes,
      previousValues: { ...previousValues, ...reviewedValues },
    });
    if (error?.reason === 'customer_changed') showConflicts(error.details.storedValues);
    if (!ok) return;
    showToast(t('customers.form.saved'));
    onClose();
  }

  return (
    <Sheet
      title={t('customers.form.editTitle')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton action={action} label={t('common.save')} onPress={form.handleSubmit(saveCustomer)} />
      }
    >
      <NewCustomerFields form={form} customerId={customer.id} />
      <CustomerDetailFields control={form.control} hasOptedOut={Boolean(customer.optedOutAt)} />
    </Sheet>
  );
}
