import { addEvent, updateCustomer } from '../domain/memberships/account.js';
import { reissuePass as replacePassTokens } from '../domain/memberships/admission.js';
import { customerRequestSchema, qrTokenSchema } from '../domain/memberships/schemas.js';
import { assertReason } from '../domain/ReasonError.js';
import { commitCustomer } from '../memberships/commitCustomer.js';
import { runOnce } from '../runtime/runOnce.js';

function endEarlierPasses(account, { qrToken }, ruleContext) {
  assertReason(!account.customer.erasedAt, 'not_found');
  assertReason(
    !account.memberships.some((membership) => membership.qrToken === qrToken),
    'pass_token_in_use',
  );
  return replacePassTokens(account, { qrToken }, ruleContext);
}

/** The unlinked phone keeps its offline copy of the pass, so `input.qrToken` replaces every pass token. */
export function removeAccountLink(account, input, ruleContext) {
  const unlinked = addEvent(
    updateCustomer(account, { userId: null }),
    { type: 'account_unlinked' },
    ruleContext,
  );
  return endEarlierPasses(unlinked, input, ruleContext);
}

function unlinkAtDesk(account, input, ruleContext) {
  assertReason(account.customer.userId, 'customer_not_linked');
  assertReason(
    !account.memberships.some(({ status }) => status === 'pending_payment'),
    'unlink_during_checkout',
  );
  return removeAccountLink(account, input, ruleContext);
}

function createPassEndpoint(applyRule) {
  return {
    access: 'owner',
    schema: customerRequestSchema.extend({ qrToken: qrTokenSchema }),
    handle: (context, input) =>
      runOnce(context, input.requestId, async (transaction) => {
        await commitCustomer(context, transaction, input.customerId, (account, ruleContext) =>
          applyRule(account, input, ruleContext),
        );
      }),
  };
}

export const reissuePass = createPassEndpoint(endEarlierPasses);
export const unlinkCustomer = createPassEndpoint(unlinkAtDesk);
