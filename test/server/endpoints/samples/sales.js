// Desk sales, changes to memberships, and online payments.
const NEW_QR_TOKEN = 'a-pass-token-for-a-new-sale';
const DATE_RANGE = { startDate: '2027-03-10', endDate: '2027-03-19' };
const NOTE = { note: 'Agreed at the desk' };

const OPTIONAL_SALE_FIELDS = {
  discount: { type: 'percent', value: 10 },
  waiveJoiningFee: true,
  paidMinor: 1000,
};

function buildPaymentRows({ planId, member, pendingBuyer, newcomer, returnUrl }) {
  const asNewcomer = { caller: newcomer, isOpenToAnyUser: true };
  const expected = { totalMinor: 4900, currency: 'USD', endDate: '2027-03-31' };
  return {
    startPayoutOnboarding: { input: { returnUrl } },
    getCheckoutOffer: { ...asNewcomer, input: { planId } },
    createCheckout: {
      ...asNewcomer,
      input: { planId, qrToken: NEW_QR_TOKEN, startDate: '2027-03-01', expected, returnUrl },
      optionalInput: { marketingConsent: true },
    },
    resumeCheckout: { caller: pendingBuyer, input: { transactionId: pendingBuyer.transactionId, returnUrl } },
    cancelCheckout: { caller: pendingBuyer, input: { transactionId: pendingBuyer.transactionId } },
    refund: { input: { transactionId: member.transactionId, amountMinor: 500 }, optionalInput: NOTE },
  };
}

function selectMembershipIds({ customerId, membershipId }) {
  return { customerId, membershipId };
}

export function buildSaleRows(data) {
  const { customerId, transactionId } = data.debtor;
  const membership = selectMembershipIds(data.debtor);
  const sale = { planId: data.planId, qrToken: NEW_QR_TOKEN, method: 'cash' };
  return {
    sellMembership: [
      {
        input: { ...sale, customerId },
        optionalInput: { ...OPTIONAL_SALE_FIELDS, startDate: '2027-05-01', expectedTotalMinor: 4410 },
      },
      {
        input: { ...sale, customer: { name: 'Ana' } },
        optionalInput: { customer: { name: 'Ana', phone: '(202) 555-0143', email: 'ana@example.com' } },
      },
    ],
    changePlan: {
      input: { ...sale, ...membership },
      optionalInput: { ...OPTIONAL_SALE_FIELDS, expectedTotalMinor: 3410 },
    },
    freezeMembership: { input: { ...membership, ...DATE_RANGE }, optionalInput: NOTE },
    resumeMembership: { input: selectMembershipIds(data.frozenSale) },
    giftDays: { input: { ...membership, dayCount: 3 }, optionalInput: NOTE },
    correctDates: { input: { ...membership, ...DATE_RANGE }, optionalInput: NOTE },
    cancelMembership: {
      input: { ...membership, writeOff: true },
      optionalInput: { ...NOTE, lastDate: '2027-03-15' },
    },
    reinstateMembership: { input: selectMembershipIds(data.cancelledSale) },
    voidSale: { input: membership, optionalInput: NOTE },
    extendForClosure: { input: DATE_RANGE },

    takePayment: { input: { customerId, amountMinor: 500, method: 'cash' } },
    writeOffBalance: { input: { customerId }, optionalInput: NOTE },
    refundDeskPayment: { input: { customerId, transactionId, amountMinor: 500 }, optionalInput: NOTE },
    voidPayment: { input: { customerId, transactionId }, optionalInput: NOTE },
    ...buildPaymentRows(data),
  };
}
