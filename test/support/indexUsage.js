// Records which indexes the suite's queries needed. A missing index passes on the emulator but fails in production.
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fetchIndexUsage } from '../../dev/stack/emulatorApi.js';
import { resolveFromRoot } from '../../dev/stack/paths.js';

export const INDEX_USAGE_DIRECTORY = resolveFromRoot('.cache/index-usage');

export async function recordIndexUsage(projectId) {
  const usage = await fetchIndexUsage(projectId);
  mkdirSync(INDEX_USAGE_DIRECTORY, { recursive: true });
  writeFileSync(join(INDEX_USAGE_DIRECTORY, `${randomUUID()}.json`), JSON.stringify(usage));
}
