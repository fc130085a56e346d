import { assertReason } from '../domain/ReasonError.js';
import { commitCustomer } from '../memberships/commitCustomer.js';

/** commitCustomer() for a change to personal details, which an erased record must never receive again. */
export function changeCustomer(context, transaction, customerId, applyRule) {
  return commitCustomer(context, transaction, customerId, (account, ruleContext) => {
    assertReason(!account.customer.erasedAt, 'not_found');
    return applyRule(account, ruleContext);
  });
}
