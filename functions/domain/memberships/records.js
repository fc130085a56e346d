// New membership and transaction documents. Both are readable by the linked member, so they copy what a pass
// or receipt shows and hold nothing that the owner wrote about the person.
import { countRangeDays } from './schedule.js';

/** `quote` is the result of quoteSale(). */
export function buildMembership({ membershipId, plan, quote, qrToken, source = 'offline' }, ruleContext) {
  const { gym, now, createId } = ruleContext;
  const { name, priceMinor, durationUnit, durationCount, joiningFeeMinor, visitLimit, isTrial } = plan;
  return {
    id: membershipId ?? createId(),
    gymId: gym.id,
    planId: plan.id,
    plan: { name, priceMinor, durationUnit, durationCount, joiningFeeMinor, visitLimit, isTrial },
    currency: gym.currency,
    source,
    imported: false,
    qrToken,
    ...quote,
    paidDays: countRangeDays(quote),
    giftedDays: 0,
    freezes: [],
    closures: [],
    cutoffDate: null,
    visitsUsed: 0,
    usedUpDate: null,
    issuedCreditMinor: 0,
    debtCreditMinor: 0,
    writtenOffMinor: 0,
    replacedByMembershipId: null,
    createdAt: now,
    soldAt: now,
    cancelledAt: null,
    refundedAt: null,
    voidedAt: null,
  };
}

/** The lines of a receipt, copied so that later changes to the membership leave the receipt as issued. */
export function copySaleLines(membership) {
  const { startDate, endDate, priceMinor, discountMinor, joiningFeeMinor, creditMinor, totalMinor } =
    membership;
  return { startDate, endDate, priceMinor, discountMinor, joiningFeeMinor, creditMinor, totalMinor };
}

/** Builds a succeeded payment. A null `membership` pays the imported opening balance. */
export function buildTransaction(payment, { gym, now, today, createId }) {
  const { transactionId, membership, amountMinor, method, owedAfterMinor } = payment;
  return {
    id: transactionId ?? createId(),
    gymId: gym.id,
    gymName: gym.name,
    gymAddress: gym.address,
    timeZone: gym.timeZone,
    membershipId: membership?.id ?? null,
    planId: membership?.planId ?? null,
    planName: membership?.plan.name ?? null,
    sale: membership && copySaleLines(membership),
    amountMinor,
    owedAfterMinor,
    currency: gym.currency,
    method,
    providerPaymentId: null,
    status: 'succeeded',
    failureReason: null,
    refundedMinor: 0,
    refunds: [],
    receiptNumber: null,
    date: today,
    createdAt: now,
    paidAt: now,
    voidedAt: null,
  };
}

export function needsReceiptNumber({ paidAt, receiptNumber }) {
  return paidAt !== null && receiptNumber === null;
}

/**
 * Numbers the payments that lack a receipt number, in order from `previousNumber` + 1, and copies each number
 * to the history entries of its payment. Returns `{ account, lastNumber }`.
 */
export function assignReceiptNumbers(account, previousNumber) {
  let lastNumber = previousNumber;
  const transactions = account.transactions.map((transaction) => {
    if (!needsReceiptNumber(transaction)) return transaction;
    lastNumber += 1;
    return { ...transaction, receiptNumber: lastNumber };
  });
  const numbersById = new Map(transactions.map(({ id, receiptNumber }) => [id, receiptNumber]));
  const events = account.events.map((event) => ({
    ...event,
    receiptNumber: numbersById.get(event.transactionId) ?? null,
  }));
  return { account: { ...account, transactions, events }, lastNumber };
}
