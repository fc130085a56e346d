import { DEFAULT_LANGUAGE } from '../domain/languages.js';
import { CHANNELS, getAddresses } from '../domain/reminders/routing.js';
import { getSmsStopId, listMarketingOptOutIds } from './optOuts.js';
import { readDocumentsById } from './readDocumentsById.js';

export function listAvailableChannels({ ports }) {
  return CHANNELS.filter((channel) => ports[channel]);
}

/**
 * Reads what routeDelivery() needs for each of `targets`, which are `{ customer, gym }` or `{ userId }`.
 * Returns `[{ customer, gym, user, language, hasOptedOut, hasStoppedSms }]` in the same order.
 */
export async function readRecipients(context, targets) {
  const getUserId = ({ customer, userId }) => customer?.userId ?? userId;
  const userIds = targets.flatMap((target) => [getUserId(target), target.gym?.ownerId]);
  const users = await readDocumentsById(context.db, 'users', userIds);

  const recipients = targets.map((target) => {
    const { customer, gym } = target;
    const user = users.get(getUserId(target));
    const phone = getAddresses({ customer, user }).sms;
    return {
      customer,
      gym,
      user,
      language: (user ?? users.get(gym?.ownerId))?.language ?? DEFAULT_LANGUAGE,
      optOutIds: customer ? listMarketingOptOutIds(context, customer, user) : [],
      smsStopId: phone && getSmsStopId(context, phone),
    };
  });
  const allOptOutIds = recipients.flatMap(({ optOutIds, smsStopId }) => [...optOutIds, smsStopId]);
  const optOuts = await readDocumentsById(context.db, 'optOuts', allOptOutIds);
  return recipients.map(({ optOutIds, smsStopId, ...recipient }) => ({
    ...recipient,
    hasOptedOut: optOutIds.some((id) => optOuts.has(id)),
    hasStoppedSms: optOuts.has(smsStopId),
  }));
}
