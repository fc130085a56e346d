import { useEffect, useState } from 'react';
import { convertError } from '../services/backend/convertError';

const PENDING_STATE = { data: null, error: null, isLoading: true };

/**
 * Runs the memoized `computeResult(signal)` whenever it changes, aborting the previous run.
 * Returns `{ data, error, isLoading, retry }`; a result of an earlier function is never returned.
 */
export function useAsyncResult(computeResult) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    function storeOutcome(state) {
      if (!controller.signal.aborted) setOutcome({ computeResult, attemptCount, state });
    }
    computeResult(controller.signal).then(
      (data) => storeOutcome({ data, error: null, isLoading: false }),
      (error) => storeOutcome({ data: null, error: convertError(error), isLoading: false }),
    );
    return () => controller.abort();
  }, [computeResult, attemptCount]);

  const isCurrent = outcome.computeResult === computeResult && outcome.attemptCount === attemptCount;
  return { ...(isCurrent ? outcome.state : PENDING_STATE), retry: () => setAttemptCount(attemptCount + 1) };
}
