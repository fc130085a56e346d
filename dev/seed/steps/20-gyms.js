// Sets `demo.gymId` and `demo.planIds` for the owner login's gym, and `demo.gyms[name]` for every gym.
import { readFileSync } from 'node:fs';
import pMap from 'p-map';
import { addDays, DAY_MS } from '../../../functions/domain/calendar.js';
import { addDemoPhotos } from '../gyms/addDemoPhotos.js';
import { createDemoGym } from '../gyms/createDemoGym.js';
import { LOGINS } from '../logins.js';

const CITY_NAMES = ['austin', 'berlin', 'tokyo'];
const OWNER_GYM_NAME = 'Foundry Strength';
const GYM_AGE_DAYS = 500;
const UPLOAD_CONCURRENCY = 8;

function readCityGyms(cityName) {
  const { region, gyms } = JSON.parse(readFileSync(new URL(`../gyms/${cityName}.json`, import.meta.url)));
  return gyms.map((gym) => ({ ...region, ...gym }));
}

function buildSpecialHours(today) {
  return [
    { date: addDays(today, 5), open: '08:00', close: '14:00', label: 'Members’ lifting meet' },
    { date: addDays(today, 24), closed: true, label: 'New floor going in' },
  ];
}

export default async function seedGyms({ server, demo, now, today }) {
  server.clock.set(now - GYM_AGE_DAYS * DAY_MS);

  async function seedGym(gym, index) {
    if (gym.name === OWNER_GYM_NAME) {
      return createDemoGym(server, LOGINS.owner.uid, { ...gym, specialHours: buildSpecialHours(today) });
    }
    const owner = await server.createUser({
      uid: `demo-owner-${index}`,
      displayName: gym.name,
      role: 'owner',
    });
    return createDemoGym(server, owner.uid, gym);
  }

  async function publishGym({ name, photoNames }) {
    const { gymId, ownerId } = demo.gyms[name];
    await addDemoPhotos(server, { gymId, ownerId }, photoNames);
    await server.call('publishGym', { gymId }, ownerId);
  }

  const gyms = CITY_NAMES.flatMap(readCityGyms);
  demo.gyms = {};
  // The emulator locks a whole collection for a query in a transaction, so gyms are created one at a time.
  for (const [index, gym] of gyms.entries()) demo.gyms[gym.name] = await seedGym(gym, index);
  await pMap(gyms, publishGym, { concurrency: UPLOAD_CONCURRENCY });
  demo.gymId = demo.gyms[OWNER_GYM_NAME].gymId;
  demo.planIds = demo.gyms[OWNER_GYM_NAME].planIds;
}
