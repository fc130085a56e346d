// The payments of one membership. Each leads to its page, with the receipt, refund and void.
import { useTranslation } from 'react-i18next';
import { sortByField } from '../../../functions/domain/memberships/schedule';
import { useCustomerAccount } from '../../hooks/useCustomerAccount';
import { useMembershipText } from '../../hooks/useMembershipText';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import ReceiptsSheet from '../passes/ReceiptsSheet';

export default function MembershipPaymentsSheet({ membership, onClose }) {
  const { t } = useTranslation();
  const { formatShortDate } = useMembershipText();
  const openScreen = useOpenScreen();
  const accountQuery = useCustomerAccount(membership.customerId);
  const payments = (accountQuery.data?.transactions ?? []).filter(
    ({ membershipId, receiptNumber }) => membershipId === membership.id && receiptNumber !== null,
  );
  const status = accountQuery.data && payments.length === 0 ? 'empty' : accountQuery.status;

  function openPayment({ id: transactionId }) {
    onClose();
    openScreen('TransactionDetail', { transactionId });
  }

  return (
    <ReceiptsSheet
      title={t('memberships.menu.payments')}
      subtitle={membership.plan.name}
      query={{ ...accountQuery, status, data: sortByField(payments, 'receiptNumber') }}
      listDetails={({ date, method }) => [formatShortDate(date), t(`memberships.methods.${method}`)]}
      onSelect={openPayment}
      onClose={onClose}
    />
  );
}
