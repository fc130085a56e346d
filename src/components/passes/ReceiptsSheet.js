// The receipts of one membership, for its member or the owner. `listDetails(payment)` starts each row's hint.
import { useTranslation } from 'react-i18next';
import { ListRow, QueryState, RowGroup, Sheet, SkeletonList } from '..';
import { useFormat } from '../../hooks/useFormat';

export default function ReceiptsSheet({ query, listDetails, onSelect, ...sheetProps }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const emptyState = {
    icon: 'receipt-outline',
    title: t('memberships.payments.emptyTitle'),
    message: t('memberships.payments.emptyMessage'),
  };

  return (
    <Sheet {...sheetProps}>
      <QueryState query={query} empty={emptyState} skeleton={<SkeletonList rowCount={1} />}>
        <RowGroup>
          {query.data.map((payment) => (
            <ListRow
              key={payment.id}
              icon="receipt-outline"
              title={t('memberships.receipt.numbered', { number: payment.receiptNumber })}
              hint={[...listDetails(payment), t(`memberships.receipt.states.${payment.state}`)].join(' · ')}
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
