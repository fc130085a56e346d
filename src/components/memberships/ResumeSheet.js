// Ends a running freeze today, or removes a planned one.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '..';
import { findFreeze } from '../../../functions/domain/memberships/membershipState';
import { useMembershipText } from '../../hooks/useMembershipText';
import { useOperationForm } from '../../hooks/useOperationForm';
import OperationSheet from './OperationSheet';

export default function ResumeSheet({ customer, membershipId, onDone, onClose }) {
  const { t } = useTranslation();
  const { today } = useMembershipText();
  const operation = useOperationForm('resumeMembership', { membershipId });
  const isFrozen = customer.terms.some(
    (term) => term.membershipId === membershipId && findFreeze(term, today),
  );
  // Fixed on opening, so that the wording does not switch as the freeze ends.
  const [variant] = useState(isFrozen ? 'running' : 'planned');

  return (
    <OperationSheet
      operation={operation}
      customerId={customer.id}
      title={t(`memberships.resume.${variant}.title`)}
      submitLabel={t(`memberships.resume.${variant}.submit`)}
      getSuccessMessage={() => t(`memberships.resume.${variant}.success`)}
      onDone={onDone}
      onClose={onClose}
    >
      <Text tone="secondary">{t(`memberships.resume.${variant}.message`)}</Text>
    </OperationSheet>
  );
}
