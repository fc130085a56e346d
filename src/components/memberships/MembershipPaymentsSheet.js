// The payments of one membership. Each leads to its page, with the receipt, refund and void.
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, QueryState, RowGroup, Sheet, SkeletonList } from '..';
import { sortByField } from '../../../functions/domain/memberships/schedule';
import { useCustomerAccount } from '../../hooks/useCustomerAccount';
import { useMembershipText } from '../../hooks/useMembershipText';
import { useOpenScreen } from '../../hooks/useOpenScreen';

export default function MembershipPaymentsSheet({ membership, onClose }) {
  const { t } = useTranslation();
  const { formatExactAmount, formatShortDate } = useMembershipText();
  const openScreen = useOpenScreen();
  const accountQuery = useCustomerAccount(membership.customerId);
  const payments = (accountQuery.data?.transactions ?? []).filter(
    ({ membershipId, receiptNumber }) => membershipId === membership.id && receiptNumber !== null,
  );

  function openPayment(transactionId) {
    onClose();
    openScreen('TransactionDetail', { transactionId });
  }

  return (
    <Sheet title={t('memberships.menu.payments')} subtitle={membership.plan.name} onClose={onClose}>
      <QueryState query={accountQuery} skeleton={<SkeletonList rowCount={1} />}>
        {payments.length === 0 ? (
          <EmptyState
            icon="receipt-outline"
            title={t('memberships.payments.emptyTitle')}
            message={t('memberships.payments.emptyMessage')}
          />
        ) : (
          <RowGroup>
            {sortByField(payments, 'receiptNumber').map(
              ({ id, receiptNumber, date, method, state, amountMinor }) => (
                <ListRow
                  key={id}
                  icon="receipt-outline"
                  title={t('memberships.receipt.numbered', { number: receiptNumber })}
                  hint={[
                    formatShortDate(date),
                    t(`memberships.methods.${method}`),
                    t(`memberships.receipt.states.${state}`),
                  ].join(' · ')}
                  value={formatExactAmount(amountMinor)}
                  hasChevron
                  onPress={() => openPayment(id)}
                />
              ),
            )}
          </RowGroup>
        )}
      </QueryState>
    </Sheet>
  );
}
