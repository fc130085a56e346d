import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_NOTIFICATIONS } from '../../../functions/domain/accounts/profile.js';
import { CHANNELS, routeDelivery } from '../../../functions/domain/reminders/routing.js';

const CUSTOMER = {
  email: 'ana@example.com',
  phone: '+15125550143',
  marketingConsent: true,
  lastMembershipId: 'term',
};

function buildUser(notifications, pushToken = null) {
  return { pushToken, notifications: { ...DEFAULT_NOTIFICATIONS, ...notifications } };
}

// Each case is [kind, channel, description of the recipient, recipient, expected channel or reason].
const CASES = [
  ['reminder', 'push', 'has no account', {}, 'no_push'],
  ['reminder', 'push', 'allows push', { user: buildUser({}, 'token') }, 'push'],
  ['reminder', 'push', 'denied push', { user: buildUser() }, 'email'],
  ['reminder', 'push', 'chose SMS only', { user: buildUser({ email: false }) }, 'sms'],
  [
    'reminder',
    'email',
    'turned every channel off',
    { user: buildUser({ email: false, sms: false }) },
    'channel_off',
  ],
  ['reminder', 'email', 'opted out of marketing', { hasOptedOut: true }, 'email'],
  ['reminder', 'sms', 'has no phone', { customer: { phone: null } }, 'no_phone'],
  ['reminder', 'sms', 'replied STOP', { hasStoppedSms: true }, 'sms_stopped'],
  ['reminder', 'email', 'was erased', { customer: { erasedAt: 1 } }, 'recipient_removed'],
  ['outreach', 'email', 'has no email', { customer: { email: null } }, 'no_email'],
  ['outreach', 'email', 'gave no consent', { customer: { marketingConsent: false } }, 'no_consent'],
  ['outreach', 'email', 'opted out', { hasOptedOut: true }, 'opted_out'],
  ['outreach', 'email', 'turned email off', { user: buildUser({ email: false }) }, 'channel_off'],
  ['outreach', 'push', 'denied push', { user: buildUser() }, 'no_push'],
];

for (const [kind, channel, description, fields, expected] of CASES) {
  test(`${kind} by ${channel} to someone who ${description}: ${expected}`, () => {
    const recipient = { ...fields, customer: { ...CUSTOMER, ...fields.customer } };
    const route = routeDelivery({ kind, channel, membershipId: 'term' }, recipient, CHANNELS);
    assert.equal(route.channel ?? route.reason, expected);
  });
}
