// The rows of each export. A column's type tells the app how to write its value in the owner's language.
import { z } from 'zod';
import { getLocalDate, getWallClock } from '../calendar.js';
import { CUSTOMER_FILTERS } from '../customers/listOptions.js';
import { tagSchema } from '../customers/tags.js';
import { isPaid } from '../memberships/balance.js';
import { getMembershipState, getVisitsLeft } from '../memberships/membershipState.js';
import { findLastTerm } from '../memberships/summary.js';
import { gymInputSchema, idSchema } from '../schemas.js';

export const EXPORT_COLUMNS = {
  customers: {
    name: 'text',
    phone: 'text',
    email: 'text',
    plan: 'text',
    startDate: 'text',
    endDate: 'text',
    visitsLeft: 'text',
    balance: 'amount',
    marketingConsent: 'yesNo',
    birthDate: 'text',
    tags: 'text',
    notes: 'text',
    alert: 'text',
    emergencyName: 'text',
    emergencyPhone: 'text',
    status: 'status',
    totalPaid: 'amount',
    lastVisit: 'text',
    addedDate: 'text',
  },
  memberships: {
    customer: 'customer',
    plan: 'text',
    status: 'status',
    startDate: 'text',
    endDate: 'text',
    visitsLeft: 'text',
    price: 'amount',
    discount: 'amount',
    joiningFee: 'amount',
    credit: 'amount',
    total: 'amount',
    paid: 'amount',
    refunded: 'amount',
    writtenOff: 'amount',
    balance: 'amount',
    currency: 'text',
    source: 'source',
  },
  transactions: {
    date: 'text',
    time: 'text',
    receipt: 'text',
    entryType: 'entryType',
    customer: 'customer',
    plan: 'text',
    method: 'method',
    status: 'transactionState',
    amount: 'amount',
    net: 'amount',
    currency: 'text',
    reference: 'text',
  },
  visits: { date: 'text', time: 'text', customer: 'customer', plan: 'text' },
};

export const EXPORT_KINDS = Object.keys(EXPORT_COLUMNS);

export const exportPageSchema = gymInputSchema
  .extend({
    kind: z.enum(EXPORT_KINDS),
    filter: z.enum(CUSTOMER_FILTERS).default('all'),
    tag: tagSchema.nullable().default(null),
    cursor: z
      .tuple([z.union([z.string().max(1500), z.number()]), idSchema])
      .nullable()
      .default(null),
  })
  // Customers are sorted by name, and every other kind by an instant.
  .refine(
    ({ kind, cursor }) => !cursor || typeof cursor[0] === (kind === 'customers' ? 'string' : 'number'),
    { path: ['cursor'] },
  );

/** The import drops a row that repeats another, so packs with one plan and range are exported as their sum. */
function combineEqualPacks(terms) {
  const termsByKey = new Map();
  for (const term of terms) {
    const { membershipId, planId, startDate, endDate, visitsLeft } = term;
    const key = visitsLeft === null ? membershipId : [planId, startDate, endDate].join();
    const equalPack = termsByKey.get(key);
    termsByKey.set(key, equalPack ? { ...term, visitsLeft: equalPack.visitsLeft + visitsLeft } : term);
  }
  return [...termsByKey.values()];
}

/** Returns the running and upcoming terms; if there is none, the last one, which is null without any plan. */
function listExportedTerms(terms, today) {
  const openTerms = terms.filter((term) => term.endDate >= today && term.visitsLeft !== 0);
  return openTerms.length > 0 ? combineEqualPacks(openTerms) : [findLastTerm(terms)];
}

/** Returns one row per exported term. Only the first has the amounts, so that their columns can be summed. */
export function buildCustomerRows(customer, { timeZone, today }) {
  const { name, phone, email, marketingConsent, birthDate, notes, alert, emergencyName, emergencyPhone } =
    customer;
  return listExportedTerms(customer.terms, today).map((term, index) => ({
    name,
    phone,
    email,
    marketingConsent,
    birthDate,
    notes,
    alert,
    emergencyName,
    emergencyPhone,
    plan: term && term.planName,
    startDate: term && term.startDate,
    endDate: term && term.lastCoveredDate,
    visitsLeft: term && term.visitsLeft,
    balance: index === 0 ? customer.owedMinor : null,
    tags: customer.tags.join('; '),
    status: customer.archivedAt ? 'archived' : customer.standing,
    totalPaid: index === 0 ? customer.paidMinor : null,
    lastVisit: customer.lastVisitAt && getLocalDate(customer.lastVisitAt, timeZone),
    addedDate: getLocalDate(customer.createdAt, timeZone),
  }));
}

export function buildMembershipRow(membership, { today }) {
  return {
    customer: membership.customerName,
    plan: membership.plan.name,
    status: getMembershipState(membership, today),
    startDate: membership.startDate,
    endDate: membership.endDate,
    visitsLeft: getVisitsLeft(membership),
    price: membership.priceMinor,
    discount: membership.discountMinor,
    joiningFee: membership.joiningFeeMinor,
    credit: membership.creditMinor,
    total: membership.totalMinor,
    paid: membership.paidMinor,
    refunded: membership.refundedMinor,
    writtenOff: membership.writtenOffMinor,
    balance: membership.owedMinor,
    currency: membership.currency,
    source: membership.imported ? 'imported' : membership.source,
  };
}

/** Returns a row for the payment and one per refund paid out. For any dates, `net` sums to the gym's totals. */
export function buildTransactionRows(transaction, { timeZone }) {
  const isCounted = isPaid(transaction);
  const paymentRow = {
    date: transaction.date,
    time: getWallClock(transaction.paidAt ?? transaction.createdAt, timeZone).time,
    receipt: transaction.receiptNumber,
    entryType: 'payment',
    customer: transaction.customerName,
    plan: transaction.planName,
    method: transaction.method,
    status: transaction.state,
    amount: transaction.amountMinor,
    net: isCounted ? transaction.amountMinor : 0,
    currency: transaction.currency,
    reference: transaction.providerPaymentId,
  };
  const refundRows = transaction.refunds
    .filter(({ status }) => status === 'succeeded')
    .map(({ date, status, amountMinor, currency }) => ({
      ...paymentRow,
      date,
      time: null,
      entryType: 'refund',
      status,
      amount: -amountMinor,
      net: isCounted ? -amountMinor : 0,
      currency,
    }));
  return [paymentRow, ...refundRows];
}

export function buildVisitRow(visit, customerName, { timeZone }) {
  const { time } = getWallClock(visit.at, timeZone);
  return { date: visit.date, time, customer: customerName, plan: visit.planName };
}
