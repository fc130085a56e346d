// Builds an invented gym through the endpoints that its owner's app would call.
import { readFile } from 'node:fs/promises';
import { applyPayoutUpdate } from '../../../functions/payments/payouts.js';
import { createImageBase64 } from '../../../test/support/createImage.js';
import { createFakeProvider } from '../../payments/createFakeProvider.js';
import { buildDemoPlans } from './buildDemoPlans.js';
import { PHOTO_CAPTIONS } from './photoCaptions.js';

const HOURS_KEY_BY_DAY = ['sunday', 'weekdays', 'weekdays', 'weekdays', 'weekdays', 'weekdays', 'saturday'];

/** Converts `{ weekdays, saturday, sunday }`, each a list of 'HH:mm-HH:mm' ranges, to a listing's rows. */
function buildHours(weeklyHours) {
  return HOURS_KEY_BY_DAY.flatMap((key, day) => {
    if (weeklyHours[key].length === 0) return [{ day, closed: true }];
    return weeklyHours[key].map((range) => range.split('-')).map(([open, close]) => ({ day, open, close }));
  });
}

function readPhotoBase64(photoName) {
  return readFile(new URL(`../photos/${photoName}.jpg`, import.meta.url), 'base64').catch(() =>
    createImageBase64(),
  );
}

async function activatePayouts(server, { gymId, ownerId }) {
  await server.call('startPayoutOnboarding', { gymId, returnUrl: server.settings.appUrl }, ownerId);
  const { payoutAccountId } = await server.read('payoutAccounts', gymId);
  const event = await createFakeProvider(server).setPayoutStatus(payoutAccountId, 'active');
  await applyPayoutUpdate(server.createContext(), event);
}

/** Creates a draft gym with its plans. Returns `{ gymId, ownerId, planIds }`, keyed like the gym's `prices`. */
export async function createDemoGym(server, ownerId, demoGym) {
  const { weeklyHours, photoNames, prices, sellsOnline, ...listing } = demoGym;
  const { gymId } = await server.call('createGym', { ...listing, hours: buildHours(weeklyHours) }, ownerId);
  if (sellsOnline) await activatePayouts(server, { gymId, ownerId });

  const planIds = {};
  for (const [key, plan] of buildDemoPlans(demoGym)) {
    planIds[key] = (await server.call('createPlan', { gymId, ...plan }, ownerId)).planId;
  }
  return { gymId, ownerId, planIds };
}

export async function publishDemoGym(server, { gymId, ownerId }, photoNames) {
  for (const photoName of photoNames) {
    const photo = { imageBase64: await readPhotoBase64(photoName), caption: PHOTO_CAPTIONS[photoName] };
    await server.call('uploadGymPhoto', { gymId, ...photo }, ownerId);
  }
  await server.call('publishGym', { gymId }, ownerId);
}
