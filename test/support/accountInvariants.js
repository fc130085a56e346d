// Recomputes an account from its primary fields, day by day and without the production rules.
import assert from 'node:assert/strict';
import { DAY_MS } from '../../functions/domain/calendar.js';

function sumValues(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function listPayments({ transactions }) {
  return transactions.filter(
    ({ status, voidedAt }) => ['succeeded', 'refunded'].includes(status) && !voidedAt,
  );
}

function listDates({ startDate, endDate }) {
  const dates = [];
  for (let instant = Date.parse(startDate); instant <= Date.parse(endDate); instant += DAY_MS) {
    dates.push(new Date(instant).toISOString().slice(0, 10));
  }
  return dates;
}

function isInRanges(ranges, date) {
  return ranges.some(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

function coversAnyDay({ soldAt, voidedAt, cutoffDate, startDate }) {
  return soldAt !== null && !voidedAt && !(cutoffDate && cutoffDate < startDate);
}

export function listUsableDates(membership) {
  if (!coversAnyDay(membership)) return [];
  const pauses = [...membership.freezes, ...membership.closures];
  return listDates(membership).filter((date) => !isInRanges(pauses, date));
}

function assertMoneyEquation(account) {
  const { customer } = account;
  const sales = account.memberships.filter(({ soldAt, voidedAt }) => soldAt !== null && !voidedAt);
  const charges = sumValues(sales, (sale) => sale.priceMinor - sale.discountMinor + sale.joiningFeeMinor);
  const credits = sumValues(sales, (sale) => sale.creditMinor + sale.debtCreditMinor);
  const writeOffs = sumValues(sales, (sale) => sale.writtenOffMinor) + customer.openingWrittenOffMinor;
  const payments = sumValues(listPayments(account), (payment) => payment.amountMinor);
  assert.equal(charges + customer.openingBalanceMinor - credits - writeOffs, payments + customer.owedMinor);
  for (const sale of sales.filter(({ issuedCreditMinor }) => issuedCreditMinor > 0)) {
    assert.ok(sale.issuedCreditMinor + sale.refundedMinor <= sale.priceMinor - sale.discountMinor);
  }
}

function assertDerivedFields(account, today) {
  const { customer, visits } = account;
  const memberships = account.memberships.filter(coversAnyDay);
  const countVisits = ({ id }) => visits.filter(({ membershipId }) => membershipId === id).length;
  const isUsable = (membership) =>
    isInRanges([membership], today) &&
    !isInRanges(membership.freezes, today) &&
    countVisits(membership) !== membership.plan.visitLimit;
  const lastDates = memberships.map(({ usedUpDate, endDate }) => usedUpDate ?? endDate);
  assert.equal(customer.filters.includes('active'), memberships.some(isUsable));
  assert.equal(customer.lastCoveredDate, lastDates.sort().at(-1) ?? null);
  assert.equal(customer.visitCount, visits.length);
  assert.equal(customer.lastVisitAt ?? -Infinity, Math.max(...visits.map(({ at }) => at)));
  assert.equal(
    customer.paidMinor,
    sumValues(listPayments(account), (payment) => payment.amountMinor - payment.refundedMinor),
  );
  for (const membership of memberships.filter(({ cutoffDate }) => cutoffDate === null)) {
    assert.equal(listUsableDates(membership).length, membership.paidDays + membership.giftedDays);
  }
}

/** `account` must hold all of the customer's memberships, transactions and visits. */
export function assertAccountInvariants(account, today) {
  assertMoneyEquation(account);
  assertDerivedFields(account, today);
}

/** `totalsByPeriod` maps each period to its totals; `documents` holds all of the gym's transactions and visits. */
export function assertTotals(totalsByPeriod, documents) {
  const movements = listPayments(documents).flatMap(({ date, amountMinor, refunds }) => [
    { date, amountMinor },
    ...refunds
      .filter(({ status }) => status === 'succeeded')
      .map((refund) => ({ date: refund.date, amountMinor: -refund.amountMinor })),
  ]);
  const dates = [...movements, ...documents.visits].map(({ date }) => date);
  for (const period of new Set(['all', ...Object.keys(totalsByPeriod), ...dates])) {
    const { netMinor = 0, byMethod = {}, byPlan = {}, visitCount = 0 } = totalsByPeriod[period] ?? {};
    const periodMovements = movements.filter(({ date }) => period === 'all' || date.startsWith(period));
    const expected = sumValues(periodMovements, ({ amountMinor }) => amountMinor);
    const breakdownSums = [byMethod, byPlan].map((amounts) => sumValues(Object.values(amounts), Number));
    assert.deepEqual([netMinor, ...breakdownSums], [expected, expected, expected], `period=${period}`);
    assert.equal(visitCount, documents.visits.filter(({ date }) => date === period).length);
  }
}
