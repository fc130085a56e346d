import { z } from 'zod';
import { e164Schema, phoneCodeSchema } from '../domain/accounts/phoneCodes.js';
import { assertReason } from '../domain/ReasonError.js';
import { languageSchema } from '../domain/schemas.js';
import { assertRecentSignIn, catchAuthError } from './authUsers.js';
import { consumePhoneCode, sendPhoneCode } from './phoneCodes.js';
import { getProfileReference, readProfile } from './profiles.js';

const PHONE_TAKEN = 'auth/phone-number-already-exists';
const VERIFICATION_RATE_LIMIT = { maxCount: 60, windowMinutes: 60 };

/** Never looks the number up, so known and unknown numbers get the same answer. */
export const requestPhoneCode = {
  access: 'public',
  schema: z.object({ phone: e164Schema, language: languageSchema.default('en') }),
  rateLimit: { maxCount: 20, windowMinutes: 60 },
  handle: sendPhoneCode,
};

export const verifyPhoneCode = {
  access: 'public',
  schema: phoneCodeSchema,
  rateLimit: VERIFICATION_RATE_LIMIT,
  async handle(context, input) {
    const { auth } = context;
    await consumePhoneCode(context, input);
    const newUser = await catchAuthError(auth.createUser({ phoneNumber: input.phone }), PHONE_TAKEN);
    const { uid } = newUser ?? (await auth.getUserByPhoneNumber(input.phone));
    return { token: await auth.createCustomToken(uid) };
  },
};

export const linkPhone = {
  access: 'user',
  schema: phoneCodeSchema,
  rateLimit: VERIFICATION_RATE_LIMIT,
  async handle(context, input) {
    assertRecentSignIn(context);
    const { id: uid } = await readProfile(context);
    await consumePhoneCode(context, input);
    const user = await catchAuthError(
      context.auth.updateUser(uid, { phoneNumber: input.phone }),
      PHONE_TAKEN,
    );
    assertReason(user, 'phone_in_use');
    await getProfileReference(context, uid).update({ phone: input.phone });
  },
};
