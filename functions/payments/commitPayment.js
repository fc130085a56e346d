// onlinePayments/{transactionId} is the private half of an online payment: its buyer, payout account and session.
import { getTransaction } from '../domain/memberships/account.js';
import { commitCustomer } from '../memberships/commitCustomer.js';
import { readGymDocument } from '../runtime/documents.js';

export function getOnlinePaymentReference({ db }, transactionId) {
  return db.collection('onlinePayments').doc(transactionId);
}

/**
 * Applies `applyRule` to the account that holds `transactionId` and returns the updated payment.
 * The customer is looked up each time, because a merge moves payments to another customer.
 */
export async function commitPayment(context, transaction, transactionId, applyRule) {
  const { customerId } = await readGymDocument(context, 'transactions', transactionId, transaction);
  return getTransaction(await commitCustomer(context, transaction, customerId, applyRule), transactionId);
}
