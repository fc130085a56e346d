// Explains what erasing a customer removes and keeps, and asks for an explicit confirmation.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox, ListRow, Notice, RowGroup, Sheet, showToast, SubmitButton } from '..';
import { useAction } from '../../hooks/useAction';
import { useCustomerText } from '../../hooks/useCustomerText';

export default function EraseSheet({ customer, onErased, onClose }) {
  const { t } = useTranslation();
  const { today, formatAmount, formatShortDate } = useCustomerText();
  const action = useAction('eraseCustomer');
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const { id, gymId, name, owedMinor, lastCoveredDate, userId } = customer;

  async function eraseCustomer() {
    const { ok } = await action.run({ gymId, customerId: id });
    if (!ok) return;
    showToast(t('customers.erase.done'));
    onClose();
    onErased();
  }

  return (
    <Sheet
      title={t('customers.erase.title', { name })}
      onClose={onClose}
      footer={
        <>
          <Checkbox
            label={t('customers.erase.acknowledge')}
            value={isAcknowledged}
            onChange={setIsAcknowledged}
          />
          <SubmitButton
            action={action}
            variant="danger"
            label={t('customers.erase.confirm')}
            isDisabled={!isAcknowledged}
            onPress={eraseCustomer}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('customers.erase.removed')}
          hint={t('customers.erase.removedHint')}
        />
        <ListRow
          icon="receipt-outline"
          tone="success"
          title={t('customers.erase.kept')}
          hint={t('customers.erase.keptHint')}
        />
      </RowGroup>
      {lastCoveredDate && lastCoveredDate >= today && (
        <Notice
          tone="warning"
          message={t('customers.erase.covered', { date: formatShortDate(lastCoveredDate) })}
        />
      )}
      {owedMinor > 0 && (
        <Notice tone="warning" message={t('customers.erase.owed', { amount: formatAmount(owedMinor) })} />
      )}
      {userId && <Notice tone="info" message={t('customers.erase.messages')} />}
    </Sheet>
  );
}
