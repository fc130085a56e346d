import { useRef, useState } from 'react';
import { qrTokenSchema } from '../../functions/domain/memberships/schemas';
import { assertReason } from '../../functions/domain/ReasonError';
import { createId } from '../services/device/createId';
import { playErrorHaptic, playSuccessHaptic } from '../services/device/haptics';
import { useAction } from './useAction';
import { useOwnerGym } from './useOwnerGym';

function sendCheckIn(backend, input) {
  // The content of any other QR code never leaves the device.
  assertReason(input.customerId || qrTokenSchema.safeParse(input.qrToken).success, 'pass_not_recognised');
  return backend.callEndpoint('checkIn', input);
}

/**
 * `checkIn({ qrToken } | { customerId })` starts an attempt. `attempt` is null or the latest one, as
 * `{ input, result?, error? }`; it has neither `result` nor `error` while it is running.
 */
export function useCheckIn() {
  const { id: gymId } = useOwnerGym();
  const action = useAction(sendCheckIn);
  const [attempt, setAttempt] = useState(null);
  const latestInputRef = useRef(null);

  async function runAttempt(input) {
    latestInputRef.current = input;
    setAttempt({ input });
    const { ok, data: result, error } = await action.run(input);
    // A slow answer must not replace the next person's.
    if (latestInputRef.current !== input) return;
    setAttempt({ input, result, error });
    if (ok && !result.reason) playSuccessHaptic();
    else playErrorHaptic();
  }

  return {
    attempt,
    checkIn: (identifier) => runAttempt({ ...identifier, gymId, requestId: createId() }),
    retry: () => runAttempt(attempt.input),
    dismiss: () => setAttempt(null),
  };
}
