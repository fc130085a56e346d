import { collection, deleteDoc, doc, limit, orderBy, query, setDoc, where } from 'firebase/firestore';
import { geohashQueryBounds } from 'geofire-common';
import { DAY_MS, MINUTE_MS } from '../../../functions/domain/calendar.js';
import { sortByDistance } from '../../../functions/domain/discover/distance.js';
import { MAX_ACTIVE_PLANS } from '../../../functions/domain/listings/plans.js';
import { buildGymQuery } from './buildGymQuery.js';

export const MAX_SAVED_GYMS = 100;
export const MAX_NAME_MATCHES = 20;

const NEARBY_NAME_RADIUS_METRES = 10_000;

/** The stored copy of Discover's last results. */
export const LAST_RESULTS_QUERY = { key: ['lastNearbyGyms'], persist: true };

export function getGymQuery(gymId) {
  return { key: ['gym', gymId], build: (db) => doc(db, 'gyms', gymId), persist: true };
}

/** One page holds every public plan of a gym. */
export function getPublicPlansQuery(gymId) {
  return {
    key: ['publicPlans', gymId],
    build: (db) =>
      buildGymQuery(
        db,
        'plans',
        gymId,
        where('status', '==', 'active'),
        where('listed', '==', true),
        orderBy('sortOrder'),
      ),
    pageSize: MAX_ACTIVE_PLANS,
    persist: true,
  };
}

/** One page holds every saved gym's id, so that any heart can be drawn without another read. */
export function getSavedGymsQuery(userId) {
  return {
    key: ['savedGyms'],
    build: (db) =>
      query(collection(db, 'savedGyms'), where('userId', '==', userId), orderBy('savedAt', 'desc')),
    pageSize: MAX_SAVED_GYMS,
    persist: true,
  };
}

export function saveGym({ db }, { userId, gymId, savedAt }) {
  return setDoc(doc(db, 'savedGyms', `${userId}_${gymId}`), { userId, gymId, savedAt });
}

export function unsaveGym({ db }, { userId, gymId }) {
  return deleteDoc(doc(db, 'savedGyms', `${userId}_${gymId}`));
}

async function fetchGymsByName(backend, nameKey, centre) {
  const fetchMatches = (...constraints) =>
    backend.fetchDocuments(
      query(
        collection(backend.db, 'gyms'),
        where('status', '==', 'published'),
        where('nameKeys', 'array-contains', nameKey),
        ...constraints,
        limit(MAX_NAME_MATCHES),
      ),
    );

  const matches = await fetchMatches();
  if (!centre) return matches;
  if (matches.length < MAX_NAME_MATCHES) return sortByDistance(matches, centre);

  // A common name fills the page with distant gyms, so the user's neighbourhood is searched as well.
  const nearbyMatches = await Promise.all(
    geohashQueryBounds([centre.lat, centre.lng], NEARBY_NAME_RADIUS_METRES).map(([start, end]) =>
      fetchMatches(where('geohash', '>=', start), where('geohash', '<', end)),
    ),
  );
  const gymsById = new Map([...matches, ...nearbyMatches.flat()].map((gym) => [gym.id, gym]));
  return sortByDistance([...gymsById.values()], centre).slice(0, MAX_NAME_MATCHES);
}

/** `nameKey` comes from getNameKey(). `centre` may be null. */
export function getGymNameQuery(nameKey, centre) {
  return {
    key: ['gymsByName', nameKey, centre],
    fetch: (backend) => fetchGymsByName(backend, nameKey, centre),
    staleTime: MINUTE_MS,
    keepPrevious: true,
  };
}

export function getPlaceSearchQuery(text, countryCode) {
  return {
    key: ['places', text, countryCode],
    fetch: (backend) => backend.callEndpoint('searchPlaces', { text, countryCode }),
    staleTime: DAY_MS,
    keepPrevious: true,
  };
}

/** Names the town at `position`. The server receives the position only to the nearest kilometre. */
export function getNearestTownQuery(position) {
  const point = { lat: Number(position.lat.toFixed(2)), lng: Number(position.lng.toFixed(2)) };
  return {
    key: ['nearestTown', point],
    fetch: (backend) => backend.callEndpoint('describePoint', point),
    staleTime: DAY_MS,
    persist: true,
  };
}
