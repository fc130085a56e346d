import { createCustomerDetails, newCustomerSchema } from '../domain/customers/details.js';
import { createAccount } from '../domain/memberships/account.js';
import { changePlan } from '../domain/memberships/planChange.js';
import { sellMembership } from '../domain/memberships/sale.js';
import { customerRequestSchema, saleShape } from '../domain/memberships/schemas.js';
import { dateSchema, gymRequestSchema, idSchema } from '../domain/schemas.js';
import { readGymDocument } from '../runtime/documents.js';
import { runOnce } from '../runtime/runOnce.js';
import { describeCommit } from './accountEndpoints.js';
import { commitAccount, commitCustomer, getRuleContext } from './commitCustomer.js';
import { EMPTY_ACCOUNT } from './writeAccount.js';

const saleSchema = gymRequestSchema
  .extend({
    ...saleShape,
    customerId: idSchema.nullish(),
    customer: newCustomerSchema.nullish(),
    startDate: dateSchema.nullish(),
  })
  .refine(({ customerId, customer }) => Boolean(customerId) !== Boolean(customer), 'invalid_input');

function commitNewCustomer(context, transaction, customer, applyRule) {
  const ruleContext = getRuleContext(context);
  const { countryCode } = context.gym;
  const details = createCustomerDetails(customer, { countryCode, now: context.now, consentSource: 'desk' });
  const account = applyRule(createAccount({ details }, ruleContext), ruleContext);
  return commitAccount(context, transaction, EMPTY_ACCOUNT, account);
}

function createSaleEndpoint(schema, rule) {
  const handle = (context, { requestId, customerId, customer, planId, ...sale }) =>
    runOnce(context, requestId, async (transaction) => {
      const plan = await readGymDocument(context, 'plans', planId, transaction);
      const applyRule = (account, ruleContext) => rule(account, { ...sale, plan }, ruleContext);
      const account = customerId
        ? await commitCustomer(context, transaction, customerId, applyRule)
        : await commitNewCustomer(context, transaction, customer, applyRule);
      return describeCommit(account);
    });
  return { access: 'owner', schema, handle };
}

export const saleEndpoints = {
  sellMembership: createSaleEndpoint(saleSchema, sellMembership),
  changePlan: createSaleEndpoint(
    customerRequestSchema.extend({ ...saleShape, membershipId: idSchema }),
    changePlan,
  ),
};
