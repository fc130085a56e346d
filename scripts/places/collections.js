import { readFileSync } from 'node:fs';

export function readTsvRows(path) {
  const lines = readFileSync(path, 'utf8').split(/\r?\n/).filter(Boolean);
  return lines.map((line) => line.split('\t'));
}

export function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Map.groupBy, which Node 20 lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export function findMostFrequent(values) {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0];
}
