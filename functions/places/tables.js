// Reads the bundled tables. A table is a directory of Brotli-compressed TSV shards, sorted by their first
// column, and an index.txt that lists each shard's first key. scripts/places/writeTable.js writes them.
import { readFile } from 'node:fs/promises';
import { brotliDecompressSync } from 'node:zlib';
import QuickLRU from 'quick-lru';

export const DATA_DIRECTORY = new URL('./data/', import.meta.url);

const MAX_CACHED_FILE_COUNT = 48;

const fileCache = new QuickLRU({ maxSize: MAX_CACHED_FILE_COUNT });

function readCachedFile(path, parseBytes) {
  if (!fileCache.has(path)) fileCache.set(path, readFile(new URL(path, DATA_DIRECTORY)).then(parseBytes));
  return fileCache.get(path);
}

function splitLines(bytes) {
  return bytes.toString().split('\n');
}

function parseShard(bytes) {
  return splitLines(brotliDecompressSync(bytes));
}

/** Returns the index of the first of `sortedValues` that is not less than `value`. */
function findLowerBound(sortedValues, value) {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedValues[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the rows of `tableName`, as arrays of strings, whose key starts with `prefix`. */
export async function readRowsByPrefix(tableName, prefix) {
  const upperBound = `${prefix}\uffff`;
  const firstKeys = await readCachedFile(`${tableName}/index.txt`, splitLines);
  const startIndex = Math.max(findLowerBound(firstKeys, prefix) - 1, 0);
  const endIndex = findLowerBound(firstKeys, upperBound);
  const lineRanges = [];
  for (let index = startIndex; index < endIndex; index += 1) {
    const lines = await readCachedFile(`${tableName}/${index}.tsv.br`, parseShard);
    lineRanges.push(lines.slice(findLowerBound(lines, prefix), findLowerBound(lines, upperBound)));
  }
  return lineRanges.flat().map((line) => line.split('\t'));
}

export function readRowsByKey(tableName, key) {
  return readRowsByPrefix(tableName, `${key}\t`);
}
