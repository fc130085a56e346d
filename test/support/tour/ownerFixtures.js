import { sellPass } from '../deskFixtures.js';

export const LONG_CUSTOMER_NAME = 'Maximiliana Wolfeschlegelsteinhausenbergerdorff de la Santísima Trinidad';

/** The gym's names are near their length limits, and its one customer owes a large amount. */
export async function createLongNameOwner({ server }) {
  const gym = await server.createGym({
    gym: { name: 'The Greater Austin Olympic Weightlifting, Powerlifting and Conditioning Club' },
    plan: { name: 'Unlimited off-peak membership for students and seniors', priceMinor: 12_345_678 },
    isPublished: false,
  });
  await sellPass(gym, LONG_CUSTOMER_NAME, { startDate: '2027-02-14', paidMinor: 10_000_050 });
  return gym.owner;
}

export async function createEmptyGymOwner({ server }) {
  return (await server.createGym({ plan: null, hasPhoto: false, isPublished: false })).owner;
}
