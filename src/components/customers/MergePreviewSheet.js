// The second step of a merge: which of the two `customers` is kept, and what the result will be.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, DetailRow, Divider, Notice, OptionCard, Sheet, showToast, Text } from '..';
import { getDetailsFormValues } from '../../../functions/domain/customers/details';
import { listReplacedFields, mergeDetails } from '../../../functions/domain/customers/mergeDetails';
import { useAction } from '../../hooks/useAction';
import { useCustomerText } from '../../hooks/useCustomerText';
import { useFormat } from '../../hooks/useFormat';
import { useOwnerGym } from '../../hooks/useOwnerGym';

const PREVIEWED_FIELDS = ['name', 'phone', 'email'];

export default function MergePreviewSheet({ customers, onMerged, onClose }) {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const { formatNumber } = useFormat();
  const { formatAmount, formatContact, formatSummary } = useCustomerText();
  const action = useAction('mergeCustomers');
  const [keptId, setKeptId] = useState(customers[0].id);

  const kept = customers.find(({ id }) => id === keptId);
  const removed = customers.find(({ id }) => id !== keptId);
  const details = mergeDetails(kept, removed);
  const detailTexts = getDetailsFormValues(details, gym.countryCode);
  const replacedLabels = listReplacedFields(kept, removed).map((field) => t(`customers.fields.${field}`));
  const hasTwoAccounts = Boolean(kept.userId && removed.userId && kept.userId !== removed.userId);
  const sumField = (field) => kept[field] + removed[field];

  function describeCustomer(customer) {
    return [...new Set([formatContact(customer), formatSummary(customer)])].filter(Boolean).join('\n');
  }

  async function mergeCustomers() {
    const { ok } = await action.run({ gymId: gym.id, keptId, removedId: removed.id });
    if (!ok) return;
    showToast(t('customers.merge.done'));
    onClose();
    onMerged(keptId);
  }

  return (
    <Sheet
      title={t('customers.merge.title')}
      subtitle={t('customers.merge.keep')}
      onClose={onClose}
      footer={
        <>
          <Notice message={hasTwoAccounts ? t('errors.merge_different_accounts') : action.errorMessage} />
          <Notice isPlain tone="warning" message={!hasTwoAccounts && t('customers.merge.irreversible')} />
          <Button
            size="large"
            label={t('customers.merge.confirm')}
            isDisabled={hasTwoAccounts}
            isBusy={action.isBusy}
            onPress={mergeCustomers}
          />
        </>
      }
    >
      <Column gap="sm" role="radiogroup" aria-label={t('customers.merge.keep')}>
        {customers.map((customer) => (
          <OptionCard
            key={customer.id}
            title={customer.name}
            hint={describeCustomer(customer)}
            isSelected={customer.id === keptId}
            onPress={() => setKeptId(customer.id)}
          />
        ))}
      </Column>
      <Card>
        <Text variant="bodyStrong">{t('customers.merge.result')}</Text>
        {PREVIEWED_FIELDS.filter((field) => details[field]).map((field) => (
          <DetailRow key={field} label={t(`customers.fields.${field}`)} value={detailTexts[field]} />
        ))}
        <Divider />
        <DetailRow
          label={t('customers.merge.memberships')}
          value={formatNumber(sumField('membershipCount'))}
        />
        <DetailRow label={t('customers.record.visits')} value={formatNumber(sumField('visitCount'))} />
        <DetailRow label={t('customers.merge.paid')} value={formatAmount(sumField('paidMinor'))} />
        <DetailRow label={t('customers.merge.owed')} value={formatAmount(sumField('owedMinor'))} />
      </Card>
      {replacedLabels.length > 0 && (
        <Notice tone="info" message={t('customers.merge.replaced', { fields: replacedLabels.join(' · ') })} />
      )}
      {details.optedOutAt && <Notice tone="info" message={t('customers.merge.optedOut')} />}
    </Sheet>
  );
}
