import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';
import { DATA_DIRECTORY } from '../../functions/places/tables.js';

const ROWS_PER_SHARD = 5000;

/** Rounds to three decimals, which is about 100 m. */
export function roundCoordinate(degrees) {
  return Number(degrees.toFixed(3));
}

/** Replaces the table `tableName` with `rows`, in the format that functions/places/tables.js reads. */
export function writeTable(tableName, rows) {
  const directory = new URL(`${tableName}/`, DATA_DIRECTORY);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });

  const lines = rows.map((row) => row.join('\t')).sort();
  const firstKeys = [];
  let byteCount = 0;
  for (let start = 0; start < lines.length; start += ROWS_PER_SHARD) {
    const bytes = brotliCompressSync(lines.slice(start, start + ROWS_PER_SHARD).join('\n'));
    writeFileSync(new URL(`${firstKeys.length}.tsv.br`, directory), bytes);
    firstKeys.push(lines[start].split('\t')[0]);
    byteCount += bytes.length;
  }
  writeFileSync(new URL('index.txt', directory), firstKeys.join('\n'));
  console.log(
    `${tableName}: ${lines.length} rows, ${firstKeys.length} shards, ${Math.round(byteCount / 1024)} KB`,
  );
}
