import { useAction } from './useAction';

/**
 * useAction() for a sale or plan change that must cost what `quote` shows. The expected total is kept out of
 * the input that identifies the request: a sale whose reply was lost changes the quote, and must not be resold.
 */
export function useSaleAction(endpointName, quote) {
  const sendSale = (backend, input) =>
    backend.callEndpoint(endpointName, { ...input, expectedTotalMinor: Math.max(0, quote.totalMinor) });
  return useAction(sendSale, { generatedIds: ['qrToken'] });
}
