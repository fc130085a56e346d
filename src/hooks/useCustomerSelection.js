import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TAGGED_CUSTOMERS } from '../../functions/domain/customers/tags';
import { showToast } from '../stores/feedback';

/** The customers ticked for bulk tagging. The selection outlives changes of filter and search. */
export function useCustomerSelection() {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(null);
  const customers = selection ?? [];

  const isSelected = (customer) => customers.some(({ id }) => id === customer.id);

  /** Also starts selecting, so an empty list enters the mode. */
  function selectCustomers(addedCustomers) {
    const combined = [...customers, ...addedCustomers.filter((customer) => !isSelected(customer))];
    if (combined.length > MAX_TAGGED_CUSTOMERS) {
      showToast(t('customers.selection.limit', { max: MAX_TAGGED_CUSTOMERS }), { tone: 'warning' });
    }
    setSelection(combined.slice(0, MAX_TAGGED_CUSTOMERS));
  }

  function toggleCustomer(customer) {
    if (isSelected(customer)) setSelection(customers.filter(({ id }) => id !== customer.id));
    else selectCustomers([customer]);
  }

  const endSelection = () => setSelection(null);

  return {
    isActive: selection !== null,
    customers,
    isSelected,
    selectCustomers,
    toggleCustomer,
    endSelection,
  };
}
