// Sends requests as the app and the provider do: again after a failure, and sometimes twice.
import assert from 'node:assert/strict';
import { ReasonError } from '../../functions/domain/ReasonError.js';
import { isTransientError } from './createUnreliableServer.js';

const MAX_ATTEMPT_COUNT = 12;
const REPEAT_RATE = 0.15;

export function createRetryingClient({ unreliableServer, provider, random, countEvent }) {
  async function retryRequest(sendRequest) {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await sendRequest();
      } catch (error) {
        if (!isTransientError(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
        countEvent('request: retried');
      }
    }
  }

  /** Returns the outcome of each copy: one, or two that ran concurrently or in sequence. */
  async function sendCopies(sendRequest) {
    const sendCopy = () => retryRequest(sendRequest);
    if (!random.nextBoolean(REPEAT_RATE)) return [await sendCopy()];
    countEvent('request: repeated');
    return random.nextBoolean(0.5)
      ? Promise.all([sendCopy(), sendCopy()])
      : [await sendCopy(), await sendCopy()];
  }

  /** Returns `{ result }` if any copy was acknowledged, and otherwise `{ reason }`, one of `expectedReasons`. */
  async function callEndpoint(name, input, uid, expectedReasons = []) {
    const request = { ...input, requestId: random.createId() };
    const outcomes = await sendCopies(async () => {
      try {
        return { result: await unreliableServer.call(name, request, uid) };
      } catch (error) {
        if (!(error instanceof ReasonError)) throw error;
        assert.ok(expectedReasons.includes(error.reason), `${name} was refused with reason=${error.reason}`);
        return { reason: error.reason };
      }
    });
    const outcome = outcomes.find(({ reason }) => !reason) ?? outcomes[0];
    countEvent(`${name}: ${outcome.reason ?? 'acknowledged'}`);
    return { ...outcome, outcomes };
  }

  /** Returns true if the webhook answered a copy of `event` with status 200. */
  async function deliverEvent(event) {
    const request = { method: 'POST', ...provider.signEvent(event) };
    const response = { sendStatus: (status) => status };
    const statuses = await sendCopies(() => unreliableServer.handleRoute('paymentEvent', request, response));
    const isAccepted = statuses.includes(200);
    countEvent(`paymentEvent: ${isAccepted ? 'acknowledged' : 'deferred'}`);
    return isAccepted;
  }

  return { callEndpoint, deliverEvent, runJob: (name) => retryRequest(() => unreliableServer.runJob(name)) };
}
