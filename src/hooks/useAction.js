import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { assertReason } from '../../functions/domain/ReasonError';
import { translateError } from '../i18n/translateError';
import { convertError } from '../services/backend/convertError';
import { createId } from '../services/device/createId';
import { useServices } from '../services/ServicesContext';
import { useConnection } from '../stores/connection';

const UNKNOWN_OUTCOME_REASONS = ['offline', 'unexpected', 'rate_limited'];

/**
 * A change that needs the server. `action` is an endpoint's name or `(backend, input) => Promise`.
 * `run(input)` never rejects: it resolves to `{ ok: true, data }` or `{ ok: false, error }`.
 *
 * `requestId` and each name in `generatedIds` are added to the input as random ids. They stay the same while
 * the same input has no known outcome, so a double tap or a retry after a timeout has one effect.
 */
export function useAction(action, { generatedIds = [] } = {}) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const [state, setState] = useState({ isBusy: false, error: null });
  const pendingRequestRef = useRef(null);

  function getRequestIds(input) {
    const inputJson = JSON.stringify(input);
    if (pendingRequestRef.current?.inputJson !== inputJson) {
      const ids = Object.fromEntries(['requestId', ...generatedIds].map((name) => [name, createId()]));
      pendingRequestRef.current = { inputJson, ids };
    }
    return pendingRequestRef.current.ids;
  }

  async function run(input = {}) {
    setState({ isBusy: true, error: null });
    try {
      assertReason(useConnection.getState().isOnline, 'offline');
      const request = { ...getRequestIds(input), ...input };
      const data = await (typeof action === 'string'
        ? backend.callEndpoint(action, request)
        : action(backend, request));
      pendingRequestRef.current = null;
      setState({ isBusy: false, error: null });
      return { ok: true, data };
    } catch (failure) {
      const error = convertError(failure);
      if (!UNKNOWN_OUTCOME_REASONS.includes(error.reason)) pendingRequestRef.current = null;
      setState({ isBusy: false, error });
      return { ok: false, error };
    }
  }

  const reset = () => setState({ isBusy: false, error: null });
  return { ...state, errorMessage: translateError(t, state.error), run, reset };
}
