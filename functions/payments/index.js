import { getCheckoutOffer } from './checkoutOffer.js';
import { cancelCheckout, expireCheckouts } from './closeCheckout.js';
import { createCheckout } from './createCheckout.js';
import { resumeCheckout } from './openSession.js';
import { paymentEvent } from './paymentEvent.js';
import { startPayoutOnboarding } from './payouts.js';
import { reconcileRefunds } from './providerRefunds.js';
import { refund } from './refund.js';

export const endpoints = {
  cancelCheckout,
  createCheckout,
  getCheckoutOffer,
  refund,
  resumeCheckout,
  startPayoutOnboarding,
};
export const routes = { paymentEvent };
export const jobs = { expireCheckouts, reconcileRefunds };
