// Schemas that convert what an owner types into the input of an operation.
import { z } from 'zod';
import { createNewCustomerFormSchema } from '../customers/details.js';
import { normalizeDigits, parseWholeNumber } from '../digits.js';
import { createMoneyTextSchema } from '../money.js';
import { dayCountSchema, positiveAmountSchema } from './schemas.js';

export const dayCountTextSchema = z
  .string()
  .transform((text) => parseWholeNumber(text) ?? 0)
  .pipe(dayCountSchema);

/** Blank text is 0. */
export const percentTextSchema = z
  .string()
  .transform((text) => normalizeDigits(text).replace(/[%٪]/, '').replace(/[,٫]/, '.').trim())
  .refine((text) => /^\d{0,3}(\.\d{0,2})?$/.test(text) && Number(text) <= 100, 'invalid_percent')
  .transform(Number);

export function createPositiveAmountTextSchema(currency, language) {
  return createMoneyTextSchema(currency, language).pipe(positiveAmountSchema);
}

/** A null `paidMinor` means that the owner has not changed it from the total. */
export function createSaleFormSchema({ gym, language, discountType, isNewCustomer }) {
  const amountSchema = createMoneyTextSchema(gym.currency, language, { isOptional: true });
  return z.object({
    ...(isNewCustomer && { customer: createNewCustomerFormSchema(gym.countryCode) }),
    discountValue: discountType === 'percent' ? percentTextSchema : amountSchema,
    paidMinor: amountSchema.nullable(),
  });
}
