import { ACCOUNT_OPERATIONS } from '../domain/memberships/operations.js';
import { customerRequestSchema } from '../domain/memberships/schemas.js';
import { runOnce } from '../runtime/runOnce.js';
import { commitCustomer } from './commitCustomer.js';

/** Returns the ids that the commit's last history entry refers to. */
export function describeCommit({ customer, events }) {
  const { membershipId, transactionId } = events.at(-1);
  return { customerId: customer.id, membershipId, transactionId };
}

function createEndpoint({ rule, shape }) {
  return {
    access: 'owner',
    schema: customerRequestSchema.extend(shape),
    handle: (context, input) =>
      runOnce(context, input.requestId, async (transaction) => {
        const applyRule = (account, ruleContext) => rule(account, input, ruleContext);
        return describeCommit(await commitCustomer(context, transaction, input.customerId, applyRule));
      }),
  };
}

export const accountEndpoints = Object.fromEntries(
  Object.entries(ACCOUNT_OPERATIONS).map(([name, operation]) => [name, createEndpoint(operation)]),
);
