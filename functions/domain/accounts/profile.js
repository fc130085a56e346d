import { z } from 'zod';
import { emailSchema, languageSchema } from '../schemas.js';

export const MIN_PASSWORD_LENGTH = 8;

export const DEFAULT_NOTIFICATIONS = {
  messages: true,
  reminders: true,
  sales: true,
  push: true,
  email: true,
  sms: true,
};

const displayNameSchema = z.string().trim().min(1).max(80);

const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(128);

export const newProfileSchema = z.object({
  displayName: displayNameSchema,
  language: languageSchema,
  role: z.enum(['member', 'owner']),
});

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export const signUpSchema = newProfileSchema.extend({ email: emailSchema, password: passwordSchema });
