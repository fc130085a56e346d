// Sends and checks one-time codes. phoneCodes/{hash of the number} holds neither the number nor the code.
import { randomInt } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_LIFETIME_MS,
  MAX_CODE_ATTEMPTS,
  RESEND_DELAY_SECONDS,
} from '../domain/accounts/phoneCodes.js';
import { DAY_MS, HOUR_MS } from '../domain/calendar.js';
import { assertReason, ReasonError } from '../domain/ReasonError.js';
import { readDocument } from '../runtime/documents.js';
import { enforceRateLimit } from '../runtime/enforceRateLimit.js';
import { getTranslator } from '../runtime/getTranslator.js';
import { hashWithSecret } from '../runtime/hashWithSecret.js';

const SENDS_PER_NUMBER = { maxCount: 10, windowMinutes: 24 * 60 };
// Attempts carry over to each new code until the number has been sent none for this long.
const ATTEMPT_RESET_MS = HOUR_MS;

function getCodeReference(context, phone) {
  return context.db.collection('phoneCodes').doc(hashWithSecret(context, 'phone', phone));
}

function hashCode(context, phone, code) {
  return hashWithSecret(context, 'phoneCode', `${phone}:${code}`);
}

/** Refuses if `phone` may not be sent a code now. Returns the attempts that carry over to the next code. */
async function assertCanResend(context, phone, transaction) {
  const { now } = context;
  const storedCode = await readDocument(getCodeReference(context, phone), transaction);
  const { sentAt = 0, attemptCount: previousCount } = storedCode ?? {};
  const attemptCount = now < sentAt + ATTEMPT_RESET_MS ? previousCount : 0;
  assertReason(attemptCount < MAX_CODE_ATTEMPTS, 'code_locked');
  assertReason(now >= sentAt + RESEND_DELAY_SECONDS * 1000, 'rate_limited');
  return attemptCount;
}

function storeCode(context, phone, code) {
  const { db, now } = context;
  return db.runTransaction(async (transaction) => {
    const attemptCount = await assertCanResend(context, phone, transaction);
    const codeHash = hashCode(context, phone, code);
    transaction.set(getCodeReference(context, phone), {
      codeHash,
      attemptCount,
      sentAt: now,
      deleteAfter: new Date(now + DAY_MS),
    });
  });
}

export async function sendPhoneCode(context, { phone, language }) {
  const { ports, settings, logger } = context;
  const country = parsePhoneNumberFromString(phone)?.country;
  // A second spelling of one number, such as with its trunk prefix, would get limits of its own.
  assertReason(country && parsePhoneNumberFromString(phone).number === phone, 'invalid_phone');
  assertReason(ports.sms && settings.smsCountries.includes(country), 'phone_country_unsupported');
  // Before the daily limits, so that a refused request does not use them up.
  await assertCanResend(context, phone);
  await enforceRateLimit(context, `phoneCode:${phone}`, SENDS_PER_NUMBER);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await enforceRateLimit(context, 'phoneCode', {
    maxCount: settings.phoneCodeDailyLimit,
    windowMinutes: 24 * 60,
  });
  await storeCode(context, phone, code);
  const text = getTranslator(language)('accounts.codeSms', { code, minutes: CODE_LIFETIME_MINUTES });
  try {
    await ports.sms.send({ to: phone, text });
  } catch (error) {
    logger.error('sms.send failed for a sign-in code', error);
    throw new ReasonError('code_not_sent');
  }
}

/** Refuses unless `code` is the current code of `phone`, and uses it up. */
export async function consumePhoneCode(context, { phone, code }) {
  const { now } = context;
  const reference = getCodeReference(context, phone);
  const { codeHash, sentAt } = (await readDocument(reference)) ?? {};
  assertReason(codeHash, 'code_expired');
  // Counting before comparing means that parallel guesses cannot share one attempt.
  await reference.set(
    { attemptCount: FieldValue.increment(1), deleteAfter: new Date(now + DAY_MS) },
    { merge: true },
  );
  const countedCode = await readDocument(reference);
  // A new code can reset attemptCount, which would leave this guess uncounted.
  assertReason(countedCode?.codeHash === codeHash, 'code_expired');
  assertReason(countedCode.attemptCount <= MAX_CODE_ATTEMPTS, 'code_locked');
  assertReason(now < sentAt + CODE_LIFETIME_MS, 'code_expired');
  assertReason(codeHash === hashCode(context, phone, code), 'wrong_code');
  await context.db.runTransaction(async (transaction) => {
    const current = await readDocument(reference, transaction);
    assertReason(current?.codeHash === codeHash, 'code_expired');
    transaction.delete(reference);
  });
}
