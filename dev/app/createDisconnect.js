import { disableNetwork, doc } from 'firebase/firestore';

/** A read shares the listeners' stream, so its answer, a denial included, follows all earlier messages. */
function flushStream(backend, timeoutMs) {
  return Promise.race([
    Promise.allSettled([backend.fetchDocument(doc(backend.db, 'flush', 'flush'))]),
    new Promise((resolve) => setTimeout(resolve, timeoutMs)),
  ]);
}

/**
 * Tracks the subscriptions of `backend`, and returns a function that ends them and the connection. The emulator
 * evaluates a listener on every write until it is unsubscribed, even after its connection has closed.
 */
export function createDisconnect(backend) {
  const subscriptions = [];
  for (const methodName of ['subscribeToDocument', 'subscribeToList']) {
    const subscribe = backend[methodName];
    backend[methodName] = (...subscribeArguments) => {
      subscriptions.push(subscribe(...subscribeArguments));
      return subscriptions.at(-1);
    };
  }

  return async function disconnect(timeoutMs) {
    for (const subscription of subscriptions) subscription.unsubscribe();
    await flushStream(backend, timeoutMs);
    await disableNetwork(backend.db);
  };
}
