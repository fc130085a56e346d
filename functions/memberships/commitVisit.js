import { buildAccount, markModified } from '../domain/memberships/account.js';
import { checkIn, decideAdmission, undoCheckIn } from '../domain/memberships/admission.js';
import { deriveAfterCheckIn } from '../domain/memberships/deriveAccount.js';
import { assertReason } from '../domain/ReasonError.js';
import { readDocuments, readGymDocument } from '../runtime/documents.js';
import { commitAccount, getRuleContext } from './commitCustomer.js';
import { buildCustomerQuery, readAccount } from './readAccount.js';
import { writeAccountDocuments, writeTotals } from './writeAccount.js';

/**
 * Returns `{ customer, admission, visit }`; see decideAdmission(). A refusal writes nothing and has a null
 * `visit`. Reads the customer and at most one membership, however long the history is.
 */
export async function commitCheckIn(context, transaction, { customerId, visitId }) {
  const ruleContext = getRuleContext(context);
  const customer = await readGymDocument(context, 'customers', customerId, transaction);
  assertReason(!customer.erasedAt, 'not_found');
  const admission = decideAdmission(customer, ruleContext);
  if (admission.reason) return { customer, admission, visit: null };

  const { membershipId } = admission.term;
  const membership = await readGymDocument(context, 'memberships', membershipId, transaction);
  const before = buildAccount({ customer, memberships: [membership] });
  const checkedIn = markModified(checkIn(before, { visitId }, ruleContext), ruleContext);
  const after = deriveAfterCheckIn(checkedIn, ruleContext);
  writeAccountDocuments(context, transaction, before, after);
  writeTotals(context, transaction, before, after);
  const term = after.customer.terms.find((candidate) => candidate.membershipId === membershipId);
  return { customer: after.customer, admission: { ...admission, term }, visit: after.visits[0] };
}

/** Deletes a visit of `context.gym` and returns the customer's account. */
export async function commitUndoCheckIn(context, transaction, visitId) {
  const visit = await readGymDocument(context, 'visits', visitId, transaction);
  const account = await readAccount(context, transaction, visit.customerId);
  const latestQuery = buildCustomerQuery(context, 'visits', visit.customerId).orderBy('at', 'desc').limit(2);
  const latestVisits = await readDocuments(latestQuery);
  const before = { ...account, visits: [visit, ...latestVisits.filter(({ id }) => id !== visitId)] };
  return commitAccount(
    context,
    transaction,
    before,
    undoCheckIn(before, { visitId }, getRuleContext(context)),
  );
}
