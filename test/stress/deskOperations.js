// Each operation takes `{ gym, client, server, random }` and records what the server acknowledges.

const REFUND_REFUSALS = ['nothing_to_refund', 'refund_exceeds_limit'];

/** Returns a customer from a desk sale or a checkout, or undefined if the gym has none yet. */
function selectCustomerId({ gym, random }) {
  return random.selectItem([...gym.acknowledged.sales, ...gym.acknowledged.checkouts])?.customerId;
}

async function sellMembership({ gym, client, random }, customerId) {
  const { gymId, ownerId, planIds, acknowledged } = gym;
  const buyer = customerId ? { customerId } : { customer: { name: `Customer ${random.createId()}` } };
  const sale = {
    planId: random.selectItem(planIds),
    qrToken: random.createId(),
    method: random.selectItem(['cash', 'other']),
    discount: { type: 'percent', value: random.selectItem([0, 12.5, 33]) },
    paidMinor: random.nextBoolean(0.3) ? random.nextInteger(1, 800) : null,
  };
  const { result } = await client.callEndpoint('sellMembership', { gymId, ...buyer, ...sale }, ownerId);
  acknowledged.sales.push({ ...result, paidMinor: sale.paidMinor });
}

export function sellToNewCustomer(context) {
  return sellMembership(context, null);
}

export function renewMembership(context) {
  return sellMembership(context, selectCustomerId(context));
}

export async function checkIn(context) {
  const { gymId, ownerId, acknowledged } = context.gym;
  const input = { gymId, customerId: selectCustomerId(context) };
  const { outcomes } = await context.client.callEndpoint('checkIn', input, ownerId);
  const admissions = outcomes.map(({ result }) => result).filter(({ reason }) => reason === null);
  if (admissions.length > 0) acknowledged.visitIds.push(admissions[0].visitId);
}

/** Refunds all or part of `transactionId` through the endpoint `endpointName`. */
export async function refundPayment({ gym, client, server, random }, endpointName, transactionId) {
  const { gymId, ownerId, acknowledged } = gym;
  const payment = await server.read('transactions', transactionId);
  const amountMinor = random.nextBoolean(0.3) ? payment.amountMinor : random.nextInteger(1, 700);
  const { result, outcomes } = await client.callEndpoint(
    endpointName,
    { gymId, customerId: payment.customerId, transactionId, amountMinor },
    ownerId,
    [...REFUND_REFUSALS, 'refund_failed'],
  );
  const hasFailed = outcomes.some(({ reason }) => reason === 'refund_failed');
  if (result || hasFailed) acknowledged.refunds.push({ transactionId, amountMinor });
}

export function refundDeskPayment(context) {
  const { transactionId } = context.random.selectItem(context.gym.acknowledged.sales);
  return refundPayment(context, 'refundDeskPayment', transactionId);
}

export async function sendMessage({ gym, client, random }) {
  const { gymId, ownerId, memberIds, acknowledged } = gym;
  const memberId = random.selectItem(memberIds);
  const hasThread = acknowledged.messages.some((message) => message.memberId === memberId);
  const role = random.nextBoolean(0.5) && hasThread ? 'owner' : 'member';
  const input = { gymId, memberId, role, text: random.createId() };
  const { result } = await client.callEndpoint('sendMessage', input, role === 'owner' ? ownerId : memberId);
  acknowledged.messages.push({ id: result.messageId, memberId, sequence: result.sequence, text: input.text });
}
