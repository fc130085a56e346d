// Adds free days to the end of a membership.
import { useTranslation } from 'react-i18next';
import { FormField } from '..';
import { dayCountTextSchema } from '../../../functions/domain/memberships/formSchemas';
import { useOperationForm } from '../../hooks/useOperationForm';
import NoteField from './NoteField';
import OperationSheet from './OperationSheet';

export default function GiftDaysSheet({ membership, onClose }) {
  const { t } = useTranslation();
  const defaultValues = { membershipId: membership.id, dayCount: '7' };
  const operation = useOperationForm('giftDays', defaultValues, { dayCount: dayCountTextSchema });
  const { control } = operation.form;

  return (
    <OperationSheet
      operation={operation}
      customerId={membership.customerId}
      title={t('memberships.gift.title')}
      subtitle={membership.plan.name}
      submitLabel={t('memberships.gift.submit')}
      getSuccessMessage={() => t('memberships.gift.success')}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="dayCount"
        label={t('memberships.gift.dayCount')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <NoteField control={control} />
    </OperationSheet>
  );
}
