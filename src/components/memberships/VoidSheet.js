// Voids a desk entry that was a mistake. Given a `transaction`, it offers that payment or its whole sale;
// given a `membership`, it voids the sale.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl, Text } from '..';
import { useOperationForm } from '../../hooks/useOperationForm';
import NoteField from './NoteField';
import OperationSheet from './OperationSheet';

const OPERATION_NAMES = ['voidPayment', 'voidSale'];

export default function VoidSheet({ transaction, membership, onClose }) {
  const { t } = useTranslation();
  const [operationName, setOperationName] = useState(transaction ? 'voidPayment' : 'voidSale');
  const membershipId = transaction ? transaction.membershipId : membership.id;
  const operation = useOperationForm(operationName, { membershipId, transactionId: transaction?.id });

  return (
    <OperationSheet
      operation={operation}
      customerId={(transaction ?? membership).customerId}
      title={t('memberships.void.title')}
      submitLabel={t(`memberships.void.${operationName}.submit`)}
      getSuccessMessage={() => t(`memberships.void.${operationName}.success`)}
      isDestructive
      onClose={onClose}
    >
      {Boolean(transaction?.membershipId) && (
        <SegmentedControl
          label={t('memberships.void.scope')}
          options={OPERATION_NAMES.map((value) => ({ value, label: t(`memberships.void.${value}.option`) }))}
          value={operationName}
          onChange={setOperationName}
        />
      )}
      <Text tone="secondary">{t(`memberships.void.${operationName}.message`)}</Text>
      <NoteField control={operation.form.control} />
    </OperationSheet>
  );
}
