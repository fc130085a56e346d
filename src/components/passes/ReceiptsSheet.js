// The receipts of one of the member's memberships.
import { useTranslation } from 'react-i18next';
import { ListRow, QueryState, RowGroup, Sheet, SkeletonList } from '..';
import { useFormat } from '../../hooks/useFormat';

export default function ReceiptsSheet({ query, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const emptyState = {
    icon: 'receipt-outline',
    title: t('memberships.payments.emptyTitle'),
    message: t('memberships.payments.emptyMessage'),
  };

  return (
    <Sheet title={t('passes.pass.receipts')} onClose={onClose}>
      <QueryState query={query} empty={emptyState} skeleton={<SkeletonList rowCount={1} />}>
        <RowGroup>
          {query.data.map((payment) => (
            <ListRow
              key={payment.id}
              icon="receipt-outline"
              title={t('memberships.receipt.numbered', { number: payment.receiptNumber })}
              hint={[formatDate(payment.date), t(`memberships.receipt.states.${payment.state}`)].join(' · ')}
              value={formatMoney(payment.amountMinor, payment.currency)}
              hasChevron
              onPress={() => onSelect(payment)}
            />
          ))}
        </RowGroup>
      </QueryState>
    </Sheet>
  );
}
