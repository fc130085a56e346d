// Adds the indexes that the recorded test queries need to firestore.indexes.json.
// With --prune, it also drops the unused ones, which is right only after a full `npm test`.
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { format, resolveConfig } from 'prettier';
import { readJsonFile } from '../dev/stack/files.js';
import { INDEXES_PATH, normalizeIndexes, readUsedIndexes } from '../test/support/indexUsage.js';

const { values: flags } = parseArgs({ options: { prune: { type: 'boolean', default: false } } });
const config = readJsonFile(INDEXES_PATH);
const indexes = normalizeIndexes([...(flags.prune ? [] : config.indexes), ...readUsedIndexes()]);
const formatOptions = { ...(await resolveConfig(INDEXES_PATH)), filepath: INDEXES_PATH };
writeFileSync(INDEXES_PATH, await format(JSON.stringify({ ...config, indexes }), formatOptions));
console.log(`firestore.indexes.json has ${indexes.length} indexes; it had ${config.indexes.length}.`);
