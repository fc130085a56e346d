// The takings of the filtered dates by method, for counting the till, and by plan.
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  DetailRow,
  Divider,
  IconTile,
  ProgressBar,
  QueryState,
  Row,
  SectionHeader,
  Skeleton,
  Text,
} from '..';
import { PAYMENT_METHODS } from '../../../functions/domain/books/reports';
import { OPENING_BALANCE_KEY } from '../../../functions/domain/memberships/totals';
import { useFetch } from '../../hooks/useFetch';
import { useFormat } from '../../hooks/useFormat';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useRangeTotals } from '../../hooks/useRangeTotals';
import { getAllPlansQuery } from '../../services/backend/books';
import { METHOD_ICONS } from './transactionStyles';

export default function TakingsBreakdown({ range, rangeLabel, allTimeQuery }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const gym = useOwnerGym();
  const totalsQuery = useRangeTotals(range, allTimeQuery);
  const plansQuery = useFetch(getAllPlansQuery(gym.id, Object.keys(allTimeQuery.data?.byPlan ?? {}).sort()));
  const formatAmount = (amountMinor) => formatMoney(amountMinor, gym.currency);

  function renderAmountLine(label, amountMinor, icon) {
    return (
      <Row key={label} gap="gap">
        {icon && <IconTile icon={icon} size={36} />}
        <Column isFlexible>
          <Text isUserText>{label}</Text>
        </Column>
        <Text variant="bodyStrong">{formatAmount(amountMinor)}</Text>
      </Row>
    );
  }

  function renderPlans(planAmounts, plans) {
    const largestAmount = Math.max(1, planAmounts[0][1]);
    return (
      <Card gap="md">
        {planAmounts.map(([planId, amountMinor]) => {
          const name =
            planId === OPENING_BALANCE_KEY
              ? t('books.openingBalance')
              : plans.find(({ id }) => id === planId)?.name;
          return (
            <Column key={planId} gap="xs">
              {renderAmountLine(name, amountMinor)}
              <ProgressBar value={Math.max(0, amountMinor) / largestAmount} label={name} />
            </Column>
          );
        })}
      </Card>
    );
  }

  function renderTotals({ byMethod, byPlan, paidMinor, refundedMinor, netMinor, paymentCount }) {
    const planAmounts = Object.entries(byPlan)
      .filter(([, amountMinor]) => amountMinor !== 0)
      .sort((first, second) => second[1] - first[1]);
    return (
      <>
        <Card>
          {PAYMENT_METHODS.map((method) =>
            renderAmountLine(t(`books.methods.${method}`), byMethod[method] ?? 0, METHOD_ICONS[method]),
          )}
          <Divider />
          <DetailRow
            label={t('books.breakdown.payments', { count: paymentCount, total: formatNumber(paymentCount) })}
            value={formatAmount(paidMinor)}
          />
          {refundedMinor > 0 && (
            <DetailRow label={t('books.refunds.title')} value={formatAmount(-refundedMinor)} />
          )}
          <DetailRow label={t('books.breakdown.net')} value={formatAmount(netMinor)} isStrong />
        </Card>
        {planAmounts.length > 0 && (
          <>
            <SectionHeader title={t('books.breakdown.byPlan', { range: rangeLabel })} />
            <QueryState isInline query={plansQuery} skeleton={<Skeleton height={120} />}>
              {(plans) => renderPlans(planAmounts, plans)}
            </QueryState>
          </>
        )}
      </>
    );
  }

  return (
    <>
      <SectionHeader title={t('books.breakdown.byMethod', { range: rangeLabel })} />
      <QueryState isInline query={totalsQuery} skeleton={<Skeleton height={220} />}>
        {renderTotals}
      </QueryState>
    </>
  );
}
