import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runSeed } from '../../dev/seed/runSeed.js';
import { clearProject } from '../../dev/stack/emulatorApi.js';
import { hashFiles } from '../../dev/stack/files.js';
import { hasSnapshot, restoreSnapshot, saveSnapshot } from '../../dev/stack/snapshots.js';
import { getCurrentStack, PROJECT_ID } from '../../dev/stack/stackConfig.js';

// A Thursday afternoon in Austin, so that every run shows the same open gyms and the same day at the desk.
const DEMO_INSTANT = Date.parse('2027-03-11T19:30:00Z');
const SEED_SOURCES = ['dev/seed'];

/** Fills the project with the seed, from a cached snapshot unless `reseed`. Returns the seed's `demo` ids. */
export async function loadDemoData(server, { reseed = false } = {}) {
  const directory = join(tmpdir(), 'gymnook-seeds', hashFiles(SEED_SOURCES));
  let demo;
  if (hasSnapshot(directory) && !reseed) {
    demo = await restoreSnapshot(directory, server.db);
  } else {
    await clearProject(PROJECT_ID);
    demo = await runSeed(getCurrentStack(), DEMO_INSTANT);
    await saveSnapshot(directory, demo);
  }
  server.clock.set(DEMO_INSTANT);
  return demo;
}
