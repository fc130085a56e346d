// Withdraws a cancellation whose date has not passed.
import { useTranslation } from 'react-i18next';
import { Text } from '..';
import { useOperationForm } from '../../hooks/useOperationForm';
import OperationSheet from './OperationSheet';

export default function ReinstateSheet({ membership, onClose }) {
  const { t } = useTranslation();
  const operation = useOperationForm('reinstateMembership', { membershipId: membership.id });

  return (
    <OperationSheet
      operation={operation}
      customerId={membership.customerId}
      title={t('memberships.reinstate.title')}
      subtitle={membership.plan.name}
      submitLabel={t('memberships.reinstate.submit')}
      getSuccessMessage={() => t('memberships.reinstate.success')}
      onClose={onClose}
    >
      <Text tone="secondary">{t('memberships.reinstate.message')}</Text>
    </OperationSheet>
  );
}
