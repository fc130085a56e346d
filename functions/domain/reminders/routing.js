// Decides whether a delivery may be sent, and by which channel. A route is `{ channel, address }`, or
// `{ reason }` when the delivery must be skipped.
import { z } from 'zod';

// In order of preference.
export const CHANNELS = ['push', 'email', 'sms'];

export const channelSchema = z.enum(CHANNELS);

/** No toggle stops these notices: a receipt records a payment, and an alert reports money that did not arrive. */
export const MANDATORY_TOPICS = ['receipt', 'alert'];

const MISSING_ADDRESS_REASONS = { push: 'no_push', email: 'no_email', sms: 'no_phone' };

export function canGymSend(gym) {
  return Boolean(gym?.ownerId) && gym.status !== 'suspended';
}

/** The gym's record comes first; the linked account fills its blanks. */
export function getAddresses({ customer, user }) {
  return {
    push: user?.pushToken ?? null,
    email: customer?.email ?? user?.email ?? null,
    sms: customer?.phone ?? user?.phone ?? null,
  };
}

function routeToChannel(recipient, channel, availableChannels) {
  const address = getAddresses(recipient)[channel];
  if (!availableChannels.includes(channel)) return { reason: 'channel_unavailable' };
  if (!address) return { reason: MISSING_ADDRESS_REASONS[channel] };
  if (channel === 'sms' && recipient.hasStoppedSms) return { reason: 'sms_stopped' };
  if (recipient.user?.notifications[channel] === false) return { reason: 'channel_off' };
  return { channel, address };
}

/** Tries `channel`, then the other channels that the user has left on. */
function routeWithFallback(recipient, channel, availableChannels) {
  const routes = [channel, ...CHANNELS].map((candidate) =>
    routeToChannel(recipient, candidate, availableChannels),
  );
  return routes.find((route) => route.address) ?? routes[0];
}

function routeNotice({ topic }, recipient, availableChannels) {
  const { user } = recipient;
  if (!user || user.deletionRequestedAt) return { reason: 'recipient_removed' };
  const recipientWithoutToggles = { ...recipient, user: { ...user, notifications: {} } };
  if (topic === 'receipt') return routeToChannel(recipientWithoutToggles, 'email', availableChannels);
  if (topic === 'alert') return routeWithFallback(recipientWithoutToggles, 'email', availableChannels);
  if (!user.notifications[topic]) return { reason: 'notifications_off' };
  return routeWithFallback(recipient, 'push', availableChannels);
}

function routeReminder({ channel, membershipId }, recipient, availableChannels) {
  const { customer, user } = recipient;
  if (customer.lastMembershipId !== membershipId) return { reason: 'renewed' };
  if (user?.notifications.reminders === false) return { reason: 'notifications_off' };
  const route = routeToChannel(recipient, channel, availableChannels);
  const hasDeclinedChannel = user && ['no_push', 'channel_off'].includes(route.reason);
  return hasDeclinedChannel ? routeWithFallback(recipient, channel, availableChannels) : route;
}

function routeOutreach({ channel }, recipient, availableChannels) {
  if (recipient.hasOptedOut || recipient.customer.optedOutAt) return { reason: 'opted_out' };
  if (!recipient.customer.marketingConsent) return { reason: 'no_consent' };
  return routeToChannel(recipient, channel, availableChannels);
}

/** `recipient` is `{ customer, user, hasOptedOut, hasStoppedSms }`; `delivery.kind` selects the rules. */
export function routeDelivery(delivery, recipient, availableChannels) {
  if (delivery.kind === 'notice') return routeNotice(delivery, recipient, availableChannels);
  const { customer } = recipient;
  if (!customer?.lastMembershipId || customer.erasedAt || customer.archivedAt)
    return { reason: 'recipient_removed' };
  return (delivery.kind === 'reminder' ? routeReminder : routeOutreach)(
    delivery,
    recipient,
    availableChannels,
  );
}
