// Nearest-first search that reads widening rings of geohash cells and never reads a range twice.
import { getDistanceKm } from './discover/distance.js';
import {
  canSplitCell,
  getCellSizeKm,
  getDistanceToCellKm,
  listHashRanges,
  splitCell,
  WORLD_CELL,
} from './discover/geohashCells.js';

const FIRST_RING_KM = 0.5;
const GYMS_PER_RING = 20;
const MIN_RING_GROWTH = 1.1;
const MAX_RING_GROWTH = 4;
// Smaller cells read fewer gyms outside the ring but need more queries.
const PREFERRED_CELL_KM = 1.1;
const MIN_CELL_TO_RING_RATIO = 0.8;
const MAX_CELL_TO_RING_RATIO = 1.4;
// Cells become slivers near the poles, where following the ring closely would take thousands of them.
const MAX_CELLS_PER_RING = 48;
const ROUNDING_MARGIN_KM = 1e-6;

function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** Divides `cells` into those that touch the ring and those outside it, splitting the largest first. */
function partitionCells(cells, centre, ringKm) {
  const maxCellKm = clampValue(
    PREFERRED_CELL_KM,
    ringKm * MIN_CELL_TO_RING_RATIO,
    ringKm * MAX_CELL_TO_RING_RATIO,
  );
  const isTouching = (cell) => getDistanceToCellKm(centre, cell) <= ringKm + ROUNDING_MARGIN_KM;
  const isTooLarge = (cell) => canSplitCell(cell) && getCellSizeKm(cell, centre.lat) > maxCellKm;

  const outsideCells = [];
  let candidates = cells;
  for (;;) {
    const ringCells = [];
    for (const cell of candidates) (isTouching(cell) ? ringCells : outsideCells).push(cell);
    const minBitCount = Math.min(...ringCells.map((cell) => cell.bitCount));
    const shouldSplit = (cell) => cell.bitCount === minBitCount && isTooLarge(cell);
    if (ringCells.length >= MAX_CELLS_PER_RING || !ringCells.some(shouldSplit)) {
      return { ringCells, outsideCells };
    }
    candidates = ringCells.flatMap((cell) => (shouldSplit(cell) ? splitCell(cell) : [cell]));
  }
}

/** Sizes the next ring to add about GYMS_PER_RING gyms at the density found so far. */
function getNextRingKm(coveredKm, foundCount) {
  const growth = Math.sqrt((foundCount + GYMS_PER_RING) / foundCount);
  return coveredKm * clampValue(growth, MIN_RING_GROWTH, MAX_RING_GROWTH);
}

function compareCandidates(first, second) {
  return first.distanceKm - second.distanceKm || (first.gym.id < second.gym.id ? -1 : 1);
}

/**
 * Yields the gyms within `radiusKm` of `centre`, nearest first and by id at equal distances.
 * `readRange(start, end)` resolves to the gyms with `start <= geohash < end`.
 */
export async function* nearestFirst({ centre, radiusKm, readRange }) {
  if (!Number.isFinite(radiusKm)) throw new RangeError(`radiusKm must be finite, got ${radiusKm}`);
  let unreadCells = [WORLD_CELL];
  let candidates = [];
  let foundCount = 0;
  let ringKm = Math.min(FIRST_RING_KM, radiusKm);

  for (;;) {
    const { ringCells, outsideCells } = partitionCells(unreadCells, centre, ringKm);
    unreadCells = outsideCells;
    const results = await Promise.all(listHashRanges(ringCells).map(([start, end]) => readRange(start, end)));
    const newCandidates = results
      .flat()
      .map((gym) => ({ gym, distanceKm: getDistanceKm(centre, gym) }))
      .filter(({ distanceKm }) => distanceKm <= radiusKm);
    candidates = [...candidates, ...newCandidates].sort(compareCandidates);

    // A candidate beyond the ring waits, because an unread cell may still hold a nearer gym.
    while (candidates.length > 0 && candidates[0].distanceKm <= ringKm) {
      foundCount += 1;
      yield candidates.shift().gym;
    }
    if (ringKm >= radiusKm) return;
    ringKm = Math.min(getNextRingKm(ringKm, foundCount), radiusKm);
  }
}
