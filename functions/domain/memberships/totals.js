// A gym's running totals. Each period is one document: a day 'YYYY-MM-DD', a month 'YYYY-MM' or ALL_TIME.
import { isPaid } from './balance.js';

export const ALL_TIME = 'all';
/** The `byPlan` key of payments against an imported balance. */
export const OPENING_BALANCE_KEY = 'openingBalance';

export function getTotalsId(gymId, period) {
  return `${gymId}_${period}`;
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getPeriodType(period) {
  if (period === ALL_TIME) return 'all';
  return period === getMonth(period) ? 'month' : 'day';
}

function listMoneyEntries({ method, planId }, date, netMinor, counters) {
  const month = getMonth(date);
  const commonEntries = [date, month, ALL_TIME].flatMap((period) => [
    ...Object.entries(counters).map(([field, value]) => ({ path: [period, field], value })),
    { path: [period, 'netMinor'], value: netMinor },
    { path: [period, 'byMethod', method], value: netMinor },
    { path: [period, 'byPlan', planId ?? OPENING_BALANCE_KEY], value: netMinor },
  ]);
  return [
    ...commonEntries,
    { path: [month, 'byDay', date], value: netMinor },
    { path: [ALL_TIME, 'byMonth', month], value: netMinor },
  ];
}

function listPaymentEntries(payment) {
  const { date, amountMinor, refunds } = payment;
  const refundEntries = refunds
    .filter(({ status }) => status === 'succeeded')
    .flatMap((refund) =>
      listMoneyEntries(payment, refund.date, -refund.amountMinor, { refundedMinor: refund.amountMinor }),
    );
  const counters = { paidMinor: amountMinor, paymentCount: 1 };
  return [...listMoneyEntries(payment, date, amountMinor, counters), ...refundEntries];
}

function listVisitEntries({ date, hour }) {
  return [
    { path: [date, 'visitCount'], value: 1 },
    { path: [date, 'visitsByHour', hour], value: 1 },
  ];
}

function listEntries({ transactions, visits }) {
  return [...transactions.filter(isPaid).flatMap(listPaymentEntries), ...visits.flatMap(listVisitEntries)];
}

/**
 * Returns the non-zero increments, as `{ [period]: fields }`, that turn the totals of `before` into those of
 * `after`. Both are `{ transactions, visits }`. No rule updates totals itself, so none can miss an update.
 */
export function diffTotals(before, after) {
  const deltas = new Map();
  const removedEntries = listEntries(before).map(({ path, value }) => ({ path, value: -value }));
  for (const { path, value } of [...removedEntries, ...listEntries(after)]) {
    const pathKey = path.join('/');
    deltas.set(pathKey, (deltas.get(pathKey) ?? 0) + value);
  }
  const increments = {};
  for (const [pathKey, delta] of deltas) {
    if (delta === 0) continue;
    const [period, field, key] = pathKey.split('/');
    increments[period] ??= {};
    increments[period][field] = key === undefined ? delta : { ...increments[period][field], [key]: delta };
  }
  return increments;
}
