// Most people are added with a sale, so that sheet opens first. Skipping it keeps what was typed.
import { useState } from 'react';
import SaleSheet from '../memberships/SaleSheet';
import NewCustomerSheet from './NewCustomerSheet';

export default function AddCustomerFlow({ searchText, onAdded, onClose }) {
  const [typedValues, setTypedValues] = useState(null);

  if (typedValues)
    return <NewCustomerSheet initialValues={typedValues} onAdded={onAdded} onClose={onClose} />;
  return (
    <SaleSheet
      customer={null}
      searchText={searchText}
      onSold={({ customerId }) => onAdded(customerId)}
      onSkipSale={setTypedValues}
      onClose={onClose}
    />
  );
}
