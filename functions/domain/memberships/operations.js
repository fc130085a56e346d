// The desk operations on an existing customer. Each is an endpoint of the same name, and the app previews it
// with the same rule.
import { z } from 'zod';
import { dateSchema, idSchema } from '../schemas.js';
import { correctDates, freezeMembership, giftDays, resumeMembership } from './adjustments.js';
import { cancelMembership, reinstateMembership } from './cancellation.js';
import { takePayment, writeOffBalance } from './payments.js';
import { refundDeskPayment } from './refunds.js';
import {
  dateRangeShape,
  dayCountSchema,
  deskMethodSchema,
  noteSchema,
  positiveAmountSchema,
} from './schemas.js';
import { voidPayment, voidSale } from './voids.js';

const membershipShape = { membershipId: idSchema, note: noteSchema };
const transactionShape = { transactionId: idSchema, note: noteSchema };

export const ACCOUNT_OPERATIONS = {
  freezeMembership: { rule: freezeMembership, shape: { ...membershipShape, ...dateRangeShape } },
  resumeMembership: { rule: resumeMembership, shape: { membershipId: idSchema } },
  giftDays: { rule: giftDays, shape: { ...membershipShape, dayCount: dayCountSchema } },
  correctDates: { rule: correctDates, shape: { ...membershipShape, ...dateRangeShape } },
  cancelMembership: {
    rule: cancelMembership,
    shape: { ...membershipShape, lastDate: dateSchema.nullable().default(null), writeOff: z.boolean() },
  },
  reinstateMembership: { rule: reinstateMembership, shape: { membershipId: idSchema } },
  voidSale: { rule: voidSale, shape: membershipShape },
  takePayment: { rule: takePayment, shape: { amountMinor: positiveAmountSchema, method: deskMethodSchema } },
  writeOffBalance: { rule: writeOffBalance, shape: { note: noteSchema } },
  refundDeskPayment: {
    rule: refundDeskPayment,
    shape: { ...transactionShape, amountMinor: positiveAmountSchema },
  },
  voidPayment: { rule: voidPayment, shape: transactionShape },
};
