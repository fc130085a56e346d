// The rows of each export. A column's type tells the app how to write its value in the owner's language.
import { z } from 'zod';
import { addDays, getLocalDate, getWallClock } from '../calendar.js';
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

/** Returns the first day of the unbroken cover that ends with `lastTerm`, so a queued renewal loses no day. */
function getCoverStartDate(terms, lastTerm, today) {
  let { startDate } = lastTerm;
  for (const term of [...terms].reverse()) {
    const isAdjoining = term.startDate < startDate && addDays(term.lastCoveredDate, 1) >= startDate;
    if (startDate > today && isAdjoining) startDate = term.startDate;
  }
  return startDate;
}

export function buildCustomerRow(customer, { timeZone, today }) {
  const { name, phone, email, marketingConsent, birthDate, notes, alert, emergencyName, emergencyPhone } =
    customer;
  const lastTerm = findLastTerm(customer.terms);
  return {
    name,
    phone,
    email,
    marketingConsent,
    birthDate,
    notes,
    alert,
    emergencyName,
    emergencyPhone,
    plan: lastTerm && lastTerm.planName,
    startDate: lastTerm && getCoverStartDate(customer.terms, lastTerm, today),
    endDate: lastTerm && lastTerm.lastCoveredDate,
    visitsLeft: lastTerm && lastTerm.visitsLeft,
    balance: customer.owedMinor,
    tags: customer.tags.join('; '),
    status: customer.archivedAt ? 'archived' : customer.standing,
    totalPaid: customer.paidMinor,
    lastVisit: customer.lastVisitAt && getLocalDate(customer.lastVisitAt, timeZone),
    addedDate: getLocalDate(customer.createdAt, timeZone),
  };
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
