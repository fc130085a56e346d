// A payment's numbered receipt, for the gym's owner and for the member who paid.
import { useTranslation } from 'react-i18next';
import { QueryState, Screen, Skeleton } from '../../components';
import ReceiptButtons from '../../components/memberships/ReceiptButtons';
import ReceiptView from '../../components/memberships/ReceiptView';
import { RADII } from '../../constants/theme';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { getReceiptQuery } from '../../services/backend/memberships';

export default function ReceiptScreen({ route }) {
  const { t } = useTranslation();
  const query = useLiveDocument(getReceiptQuery(route.params.transactionId));
  // A pending or failed payment has no receipt.
  const status = query.data && !query.data.receiptNumber ? 'empty' : query.status;
  const empty = {
    icon: 'receipt-outline',
    title: t('memberships.receipt.missingTitle'),
    message: t('memberships.receipt.missingMessage'),
  };

  return (
    <Screen
      title={t('memberships.receipt.title')}
      width="narrow"
      footer={status === 'ready' && <ReceiptButtons transaction={query.data} />}
    >
      <QueryState
        query={{ ...query, status }}
        empty={empty}
        skeleton={<Skeleton height={480} radius={RADII.lg} />}
      >
        {(transaction) => <ReceiptView transaction={transaction} />}
      </QueryState>
    </Screen>
  );
}
