import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { runSeed } from '../../dev/seed/runSeed.js';
import { SERVER_SOURCES } from '../../dev/stack/acquireStack.js';
import { clearProject } from '../../dev/stack/emulatorApi.js';
import { hashFiles } from '../../dev/stack/files.js';
import { resolveFromRoot } from '../../dev/stack/paths.js';
import { hasSnapshot, restoreSnapshot, saveSnapshot } from '../../dev/stack/snapshots.js';
import { getCurrentStack, PROJECT_ID } from '../../dev/stack/stackConfig.js';

// A Thursday afternoon in Austin, so that every run shows the same open gyms and the same day at the desk.
const DEMO_INSTANT = Date.parse('2027-03-11T19:30:00Z');
const SEED_SOURCES = ['dev/seed', ...SERVER_SOURCES];
const CACHE_DIRECTORY = resolveFromRoot('.cache/seed');

/** Fills the project with the seed, from a snapshot if no source changed. Returns the seed's `demo` ids. */
export async function loadDemoData(server) {
  const directory = join(CACHE_DIRECTORY, hashFiles(SEED_SOURCES));
  let demo;
  if (hasSnapshot(directory)) {
    demo = await restoreSnapshot(directory, server.db);
  } else {
    rmSync(CACHE_DIRECTORY, { recursive: true, force: true });
    await clearProject(PROJECT_ID);
    demo = await runSeed(getCurrentStack(), DEMO_INSTANT);
    await saveSnapshot(directory, demo);
  }
  server.clock.set(DEMO_INSTANT);
  return demo;
}
