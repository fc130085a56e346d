// Forgives everything that a customer owes.
import { useTranslation } from 'react-i18next';
import { Text } from '..';
import { useOperationForm } from '../../hooks/useOperationForm';
import NoteField from './NoteField';
import OperationSheet from './OperationSheet';

export default function WriteOffSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const operation = useOperationForm('writeOffBalance');

  return (
    <OperationSheet
      operation={operation}
      customerId={customer.id}
      title={t('memberships.writeOff.title')}
      submitLabel={t('memberships.writeOff.submit')}
      getSuccessMessage={() => t('memberships.events.written_off')}
      isDestructive
      onClose={onClose}
    >
      <Text tone="secondary">{t('memberships.writeOff.message')}</Text>
      <NoteField control={operation.form.control} />
    </OperationSheet>
  );
}
