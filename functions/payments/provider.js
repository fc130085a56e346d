import { z } from 'zod';
import { assertReason, ReasonError } from '../domain/ReasonError.js';

export const returnUrlSchema = z.url().max(500);

export function assertPaymentsEnabled({ ports }) {
  assertReason(ports.payments, 'payments_unavailable');
}

/** Calls `methodName` of the payments port for a waiting user, who sees a failure as a reason code. */
export async function callProvider(context, methodName, input) {
  assertPaymentsEnabled(context);
  try {
    return await context.ports.payments[methodName](input);
  } catch (error) {
    context.logger.error(`payments.${methodName} failed`, error);
    throw new ReasonError('provider_unavailable');
  }
}

/** The provider redirects to `returnUrl`, so it must lead back to this app. */
export function assertAppLink({ settings }, returnUrl) {
  const { origin, protocol } = new URL(returnUrl);
  const isWebApp = origin === new URL(settings.appUrl).origin;
  assertReason(isWebApp || settings.appSchemes.includes(protocol.slice(0, -1)), 'invalid_input', {
    field: 'returnUrl',
  });
}
