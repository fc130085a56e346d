import seedrandom from 'seedrandom';

/** A repeatable source of choices, so that every checkout of the project seeds the same people. */
export function createRandom(seed) {
  const nextFraction = seedrandom(seed);
  const nextInteger = (min, max) => min + Math.floor(nextFraction() * (max - min + 1));
  return {
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    selectItem: (items) => items[nextInteger(0, items.length - 1)],
    createId: () => Array.from({ length: 24 }, () => nextInteger(0, 35).toString(36)).join(''),
  };
}
