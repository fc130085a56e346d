import { getMembership, getTransaction } from '../memberships/account.js';
import { findLateSuccessRefusal } from '../memberships/checkout.js';

// A sale made while the payment was pending may have used the trial or charged the joining fee already.
function repeatsOneTimeItem({ customer }, { plan, joiningFeeMinor }) {
  return (plan.isTrial && customer.hasUsedTrial) || (joiningFeeMinor > 0 && customer.hasJoined);
}

/** True if the buyer could never use the pass: their account, its link or the gym's owner is gone. */
function isAccountGone({ customer }, { buyerId, isBuyerDeleted }, { gym }) {
  return isBuyerDeleted || customer.userId !== buyerId || !gym.ownerId;
}

/** Returns why `payment` buys no membership and must be refunded, or null to honour it. */
export function findPaymentRefusal(account, payment, ruleContext) {
  const transaction = getTransaction(account, payment.transactionId);
  const membership = getMembership(account, transaction.membershipId);
  if (transaction.paidAt !== null || transaction.refunds.length > 0) return 'paid_twice';
  if (payment.amountMinor !== transaction.amountMinor) return 'wrong_amount';
  if (payment.currency !== transaction.currency) return 'wrong_amount';
  if (isAccountGone(account, payment, ruleContext)) return 'account_gone';
  if (repeatsOneTimeItem(account, membership)) return 'bought_again';
  if (transaction.status === 'failed') return findLateSuccessRefusal(account, payment, ruleContext);
  // A day pass can end while its checkout is still pending.
  return membership.endDate < ruleContext.today ? 'term_passed' : null;
}
