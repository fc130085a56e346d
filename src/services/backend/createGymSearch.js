import { collection, query, where } from 'firebase/firestore';
import { nearestFirst } from '../../../functions/domain/nearby.js';

const MAX_READS_PER_REQUEST = 500;

class ReadLimitError extends Error {}

export function buildGymRangeQuery(db, start, end) {
  return query(
    collection(db, 'gyms'),
    where('status', '==', 'published'),
    where('geohash', '>=', start),
    where('geohash', '<', end),
  );
}

/**
 * Returns `findGyms({ isMatch, matchCount, signal? })` for one circle. Every call starts from the centre,
 * but ranges are cached, so another page or another filter reads only what lies farther out.
 *
 * It resolves to `{ gyms, stopReason }`. `gyms` holds every gym passed, matching or not, nearest first.
 * `stopReason` is 'pageFull', 'readLimit', 'exhausted' or 'aborted'.
 */
export function createGymSearch(backend, { centre, radiusKm }) {
  const rangeRequests = new Map();

  return async function findGyms({ isMatch, matchCount, signal }) {
    const gyms = [];
    let readCount = 0;

    async function fetchRange(start, end, cacheKey) {
      try {
        const rangeGyms = await backend.fetchDocuments(buildGymRangeQuery(backend.db, start, end));
        // Firestore bills an empty result as one read.
        readCount += Math.max(rangeGyms.length, 1);
        return rangeGyms;
      } catch (error) {
        rangeRequests.delete(cacheKey);
        throw error;
      }
    }

    function readRange(start, end) {
      const cacheKey = `${start}:${end}`;
      if (rangeRequests.has(cacheKey)) return rangeRequests.get(cacheKey);
      // The limit pauses only a search whose page is short because of its filter.
      if (readCount >= MAX_READS_PER_REQUEST && gyms.length >= matchCount) throw new ReadLimitError();
      rangeRequests.set(cacheKey, fetchRange(start, end, cacheKey));
      return rangeRequests.get(cacheKey);
    }

    let missingCount = matchCount;
    try {
      for await (const gym of nearestFirst({ centre, radiusKm, readRange })) {
        gyms.push(gym);
        if (isMatch(gym)) missingCount -= 1;
        if (signal?.aborted) return { gyms, stopReason: 'aborted' };
        if (missingCount === 0) return { gyms, stopReason: 'pageFull' };
      }
    } catch (error) {
      if (error instanceof ReadLimitError) return { gyms, stopReason: 'readLimit' };
      throw error;
    }
    return { gyms, stopReason: 'exhausted' };
  };
}
