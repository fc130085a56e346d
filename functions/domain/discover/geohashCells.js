// A cell is the box that shares the first `bitCount` bits of a geohash. `start` is its lowest hash as an
// integer. Splitting by bit instead of by character lets cells follow a circle 32 times more closely.
import { BASE32, BITS_PER_CHAR, degreesToRadians } from 'geofire-common';
import { getDistanceKm } from './distance.js';

const HASH_LENGTH = 7;
const MAX_BIT_COUNT = HASH_LENGTH * BITS_PER_CHAR;
const AFTER_LAST_HASH = '~';
const KM_PER_DEGREE = 111.2;

export const WORLD_CELL = { start: 0, bitCount: 0, south: -90, north: 90, west: -180, east: 180 };

function getCellEnd({ start, bitCount }) {
  return start + 2 ** (MAX_BIT_COUNT - bitCount);
}

export function canSplitCell(cell) {
  return cell.bitCount < MAX_BIT_COUNT;
}

/** Returns the two halves of `cell`. Geohash bits alternate between longitude and latitude. */
export function splitCell(cell) {
  const lower = { ...cell, bitCount: cell.bitCount + 1 };
  const upper = { ...lower, start: getCellEnd(lower) };
  if (cell.bitCount % 2 === 0) {
    const lng = (cell.west + cell.east) / 2;
    return [
      { ...lower, east: lng },
      { ...upper, west: lng },
    ];
  }
  const lat = (cell.south + cell.north) / 2;
  return [
    { ...lower, north: lat },
    { ...upper, south: lat },
  ];
}

/** Returns the longer side of `cell`, with its width measured at latitude `lat`. */
export function getCellSizeKm({ south, north, west, east }, lat) {
  return KM_PER_DEGREE * Math.max(north - south, (east - west) * Math.cos(degreesToRadians(lat)));
}

function getNearestLongitude({ west, east }, lng) {
  if (lng >= west && lng <= east) return lng;
  // Comparing cosines takes the shorter way around the date line.
  return Math.cos(degreesToRadians(west - lng)) > Math.cos(degreesToRadians(east - lng)) ? west : east;
}

/** Returns the distance from `centre` to the nearest point of `cell`, which is 0 inside it. */
export function getDistanceToCellKm(centre, cell) {
  const lng = getNearestLongitude(cell, centre.lng);
  const centreLat = degreesToRadians(centre.lat);
  const lngDelta = degreesToRadians(lng - centre.lng);
  // On a sphere, the nearest point of a meridian lies closer to the pole than `centre` does.
  const meridianLat =
    (Math.atan2(Math.sin(centreLat), Math.cos(centreLat) * Math.cos(lngDelta)) * 180) / Math.PI;
  const lat = Math.min(Math.max(meridianLat, cell.south), cell.north);
  return getDistanceKm(centre, { lat, lng });
}

function encodeHash(value) {
  if (value === 2 ** MAX_BIT_COUNT) return AFTER_LAST_HASH;
  const digits = [...value.toString(32).padStart(HASH_LENGTH, '0')];
  return digits.map((digit) => BASE32[parseInt(digit, 32)]).join('');
}

/** Returns the `[start, end)` geohash ranges of `cells`, joining consecutive cells into one range. */
export function listHashRanges(cells) {
  const ranges = [];
  for (const cell of [...cells].sort((first, second) => first.start - second.start)) {
    const previous = ranges.at(-1);
    if (previous?.end === cell.start) previous.end = getCellEnd(cell);
    else ranges.push({ start: cell.start, end: getCellEnd(cell) });
  }
  return ranges.map(({ start, end }) => [encodeHash(start), encodeHash(end)]);
}
