// One transaction: its state, refunds and receipt, with refund and void. A page on phones, a pane when wide.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Column,
  IconButton,
  ListRow,
  Notice,
  QueryState,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
} from '..';
import { REFUND_WINDOW_DAYS } from '../../../functions/domain/memberships/limits';
import { getRefundableMinor, isWithinRefundWindow } from '../../../functions/domain/memberships/refunds';
import { canVoidPayment } from '../../../functions/domain/memberships/voids';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useToday } from '../../hooks/useNow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getReceiptQuery } from '../../services/backend/memberships';
import ReceiptView from '../memberships/ReceiptView';
import RefundSheet from '../memberships/RefundSheet';
import VoidSheet from '../memberships/VoidSheet';
import { STATE_TONES } from './transactionStyles';

const REFUND_ICONS = { pending: 'time', succeeded: 'arrow-undo', failed: 'alert-circle' };
const REFUND_TONES = { pending: 'info', succeeded: 'warning', failed: 'danger' };

function getNotice(transaction, today) {
  const { state, refunds, refundLimitMinor } = transaction;
  if (state === 'pending') return { name: 'pending', tone: 'info' };
  if (state === 'failed') return { name: refunds.length > 0 ? 'rejected' : 'failed', tone: 'danger' };
  if (state === 'voided') return { name: 'voided', tone: 'info' };
  const isTooOld = refundLimitMinor > 0 && !isWithinRefundWindow(transaction, today);
  return isTooOld ? { name: 'refundWindowPassed', tone: 'info' } : null;
}

export default function TransactionDetail({ transactionId, onClose }) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const openScreen = useOpenScreen();
  const isOnline = useIsOnline();
  const gym = useOwnerGym();
  const today = useToday(gym.timeZone);
  const [openSheet, setOpenSheet] = useState(null);
  const documentQuery = useLiveDocument(getReceiptQuery(transactionId));
  // An owner can also read their own payments as a member of another gym.
  const query =
    documentQuery.data && documentQuery.data.gymId !== gym.id ? { status: 'empty' } : documentQuery;
  const transaction = query.data;
  const closeSheet = () => setOpenSheet(null);

  function renderRefund({ id, status, amountMinor, currency, createdAt }) {
    return (
      <ListRow
        key={id}
        icon={REFUND_ICONS[status]}
        tone={REFUND_TONES[status]}
        title={t(`books.refunds.${status}`)}
        hint={t(`books.refunds.hints.${status}`, { date: formatDateTime(createdAt, gym.timeZone) })}
        value={formatMoney(amountMinor, currency)}
      />
    );
  }

  function renderUnpaidSummary({ amountMinor, currency, state, method, planName, createdAt }) {
    return (
      <Card>
        <Column gap="xs" align="center">
          <Text variant="label" tone="secondary" align="center" isUserText>
            {planName}
          </Text>
          <Text variant="headline">{formatMoney(amountMinor, currency)}</Text>
          <Row>
            <Badge label={t(`books.states.${state}`)} tone={STATE_TONES[state]} />
          </Row>
          <Text variant="caption" tone="secondary" align="center">
            {`${t(`books.methods.${method}`)} · ${formatDateTime(createdAt, gym.timeZone)}`}
          </Text>
        </Column>
      </Card>
    );
  }

  function renderTransaction({ customerId, customerName, refunds }) {
    const notice = getNotice(transaction, today);
    return (
      <>
        {!transaction.receiptNumber && renderUnpaidSummary(transaction)}
        {notice && (
          <Notice
            tone={notice.tone}
            message={t(`books.notices.${notice.name}`, { max: REFUND_WINDOW_DAYS })}
          />
        )}
        <RowGroup>
          {customerName ? (
            <ListRow
              leading={<Avatar name={customerName} size={40} />}
              title={customerName}
              hint={t('books.detail.openCustomer')}
              isUserText
              onPress={() => openScreen('Customer', { customerId })}
            />
          ) : (
            <ListRow icon="person" tone="neutral" title={t('books.erasedCustomer')} />
          )}
        </RowGroup>
        {refunds.length > 0 && (
          <>
            <SectionHeader title={t('books.refunds.title')} />
            <RowGroup>{refunds.map(renderRefund)}</RowGroup>
          </>
        )}
        {Boolean(transaction.receiptNumber) && (
          <>
            <SectionHeader
              title={t('books.detail.receipt')}
              action={{
                label: t('books.detail.printOrShare'),
                onPress: () => openScreen('Receipt', { transactionId }),
              }}
            />
            <ReceiptView transaction={transaction} />
          </>
        )}
      </>
    );
  }

  const canRefund = Boolean(transaction) && getRefundableMinor(transaction, today) > 0;
  const canVoid = Boolean(transaction) && canVoidPayment(transaction);
  const footer = (canRefund || canVoid) && (
    <Row>
      {canVoid && (
        <Button
          label={t('books.detail.void')}
          variant="grey"
          isFlexible
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('void')}
        />
      )}
      {canRefund && (
        <Button
          label={t('books.detail.refund')}
          icon="arrow-undo"
          isFlexible
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('refund')}
        />
      )}
    </Row>
  );

  return (
    <Screen
      title={t('books.detail.title')}
      actions={onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      footer={footer}
    >
      <QueryState query={query} empty={{ icon: 'receipt-outline', message: t('errors.not_found') }}>
        {renderTransaction}
      </QueryState>
      {transaction && openSheet === 'refund' && (
        <RefundSheet transaction={transaction} onClose={closeSheet} />
      )}
      {transaction && openSheet === 'void' && <VoidSheet transaction={transaction} onClose={closeSheet} />}
    </Screen>
  );
}
