// Warns that the `values` being typed match existing customers. It never blocks saving.
import { useTranslation } from 'react-i18next';
import { useCustomerText } from '../../hooks/useCustomerText';
import { useDuplicateCustomers } from '../../hooks/useDuplicateCustomers';
import { Notice } from '..';

const MAX_NOTICES = 2;

export default function DuplicateNotice({ values, onUseExisting }) {
  const { t } = useTranslation();
  const { formatSummary } = useCustomerText();
  const duplicates = useDuplicateCustomers(values);

  return duplicates.slice(0, MAX_NOTICES).map(({ customer, field }) => (
    <Notice
      key={customer.id}
      tone="warning"
      title={t(`customers.duplicate.${field}`, { name: customer.name })}
      message={formatSummary(customer)}
      action={
        onUseExisting && {
          label: t('customers.useExisting', { name: customer.name }),
          onPress: () => onUseExisting(customer),
        }
      }
    />
  ));
}
