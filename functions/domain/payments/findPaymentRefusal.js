import { getMembership, getTransaction } from '../memberships/account.js';
import { findLateSuccessRefusal } from '../memberships/checkout.js';

// A sale made while the payment was pending may have used the trial or charged the joining fee already.
function repeatsOneTimeItem({ customer }, { plan, joiningFeeMinor }) {
  return (plan.isTrial && customer.hasUsedTrial) || (joiningFeeMinor > 0 && customer.hasJoined);
}

/** Returns why `payment` buys no membership and must be refunded, or null to honour it. */
export function findPaymentRefusal(account, payment, ruleContext) {
  const transaction = getTransaction(account, payment.transactionId);
  if (transaction.paidAt !== null || transaction.refunds.length > 0) return 'paid_twice';
  if (payment.amountMinor !== transaction.amountMinor) return 'wrong_amount';
  if (payment.currency !== transaction.currency) return 'wrong_amount';
  if (payment.isBuyerDeleted || account.customer.erasedAt) return 'account_gone';
  if (repeatsOneTimeItem(account, getMembership(account, transaction.membershipId))) return 'bought_again';
  return transaction.status === 'failed' ? findLateSuccessRefusal(account, payment, ruleContext) : null;
}
