// Production entry. Pass payments, SMS and push adapters in `ports`: see docs/adapters.md.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createFunctions } from './createFunctions.js';
import { createSmtpSender } from './ports/createSmtpSender.js';
import { readSettings } from './runtime/readSettings.js';

const app = initializeApp();

function createServices() {
  const settings = readSettings(process.env);
  const email = settings.smtp ? createSmtpSender(settings.smtp) : null;
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: { now: Date.now },
    settings,
    logger,
    ports: { email, payments: null, sms: null, push: null },
  };
}

export const functions = createFunctions(createServices, {
  secrets: ['HASH_SECRET', 'SMTP_PASSWORD'],
  maxInstances: 20,
});
