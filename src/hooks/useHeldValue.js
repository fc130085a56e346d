import { useState } from 'react';

/**
 * Returns `[shownValue, holdDuring]`. While `holdDuring(promise)` waits, `shownValue` stays as it was. A listener
 * can deliver a change before its request returns, and a preview would otherwise apply the change a second time.
 */
export function useHeldValue(value) {
  const [held, setHeld] = useState(null);

  async function holdDuring(promise) {
    setHeld({ value });
    const result = await promise;
    setHeld(null);
    return result;
  }

  return [held ? held.value : value, holdDuring];
}
