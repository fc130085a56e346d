// test/fixtures/releases/<version>/ holds the data that a release stored. Every later release must open it.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { resolveFromRoot } from '../../../dev/stack/paths.js';
import { readRawDocuments, writeRawDocuments } from '../rawDocuments.js';

const RELEASES_DIRECTORY = resolveFromRoot('test/fixtures/releases');
// Stored photo URLs hold the port of the stack that wrote them.
const API_URL_PLACEHOLDER = '{{apiUrl}}';

export function listDumpedVersions() {
  return readdirSync(RELEASES_DIRECTORY).filter((name) => !name.startsWith('.'));
}

/** Saves the documents of `projectId`. `manifest` holds `savedAt`, the Auth `users` and the ids that tests use. */
export async function saveReleaseDump({ projectId, settings }, version, { manifest, deviceStorage }) {
  const directory = join(RELEASES_DIRECTORY, version);
  function writeEntries(fileName, values) {
    const lines = Object.entries(values).map((entry) => `${JSON.stringify(entry)}\n`);
    writeFileSync(
      join(directory, fileName),
      lines.sort().join('').replaceAll(settings.apiUrl, API_URL_PLACEHOLDER),
    );
  }
  mkdirSync(directory, { recursive: true });
  writeEntries('firestore.jsonl', await readRawDocuments(projectId));
  writeEntries('device.jsonl', deviceStorage);
  writeFileSync(join(directory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}

/** Loads the dump into an empty project and sets the clock. Returns its manifest with `deviceStorage`. */
export async function loadReleaseDump({ projectId, settings, auth, clock }, version) {
  const readText = (fileName) => readFileSync(join(RELEASES_DIRECTORY, version, fileName), 'utf8');
  function readEntries(fileName) {
    const lines = readText(fileName).replaceAll(API_URL_PLACEHOLDER, settings.apiUrl).trim().split('\n');
    return Object.fromEntries(lines.map((line) => JSON.parse(line)));
  }
  const manifest = JSON.parse(readText('manifest.json'));
  await writeRawDocuments(projectId, readEntries('firestore.jsonl'));
  await auth.importUsers(manifest.users);
  clock.set(manifest.savedAt);
  return { ...manifest, deviceStorage: readEntries('device.jsonl') };
}
