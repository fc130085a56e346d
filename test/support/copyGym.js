import { buildPublicListing } from '../../functions/domain/listings/publicListing.js';

const KM_PER_DEGREE = 111.195;
const BATCH_SIZE = 250;

export function offsetPosition({ lat, lng }, { northKm = 0, eastKm = 0 }) {
  const lngScale = Math.cos((lat * Math.PI) / 180);
  return { lat: lat + northKm / KM_PER_DEGREE, lng: lng + eastKm / KM_PER_DEGREE / lngScale };
}

/** Writes one copy of the gym `gymId` per entry of `overrides`, far faster than the endpoints. Returns them. */
export async function copyGym(server, gymId, overrides) {
  const { id, ...template } = await server.read('gyms', gymId);
  const copies = overrides.map((fields) => ({
    ...buildPublicListing({ ...template, ...fields }),
    id: server.db.collection('gyms').doc().id,
  }));
  for (let startIndex = 0; startIndex < copies.length; startIndex += BATCH_SIZE) {
    const batch = server.db.batch();
    for (const { id: copyId, ...gym } of copies.slice(startIndex, startIndex + BATCH_SIZE)) {
      batch.set(server.db.collection('gyms').doc(copyId), gym);
    }
    await batch.commit();
  }
  return copies;
}
