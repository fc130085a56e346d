// Saves and restores the Firestore documents and Auth accounts of a running stack's project.
import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { clearProject, getDatabaseName, requestJson } from './emulatorApi.js';
import { readJsonFile } from './files.js';
import { getCurrentStack, PROJECT_ID } from './stackConfig.js';

const ACCOUNTS_PATH = `/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
const EXPORT_NAME = 'firestore';
const MANIFEST_NAME = 'manifest.json';
const COLLECTIONS_WITH_PHOTO_URLS = ['gyms', 'gymDrafts', 'threads', 'users'];

export function hasSnapshot(directory) {
  return existsSync(join(directory, MANIFEST_NAME));
}

/** Replaces `directory` only once the new snapshot is complete. `metadata` is any JSON value. */
export async function saveSnapshot(directory, metadata) {
  const pendingDirectory = `${directory}-${process.pid}`;
  mkdirSync(pendingDirectory, { recursive: true });
  await requestJson('firestore', 'POST', `/emulator/v1/projects/${PROJECT_ID}:export`, {
    database: getDatabaseName(PROJECT_ID),
    export_directory: pendingDirectory,
    export_name: EXPORT_NAME,
  });
  const { users = [] } = await requestJson('auth', 'GET', `${ACCOUNTS_PATH}:batchGet?maxResults=-1`);
  const manifest = { apiUrl: getCurrentStack().apiUrl, users, metadata };
  writeFileSync(join(pendingDirectory, MANIFEST_NAME), JSON.stringify(manifest));
  rmSync(directory, { recursive: true, force: true });
  renameSync(pendingDirectory, directory);
}

// Stored photo URLs hold the host and port of the stack that wrote them.
async function replaceUrls(db, oldUrl, newUrl) {
  const writer = db.bulkWriter();
  for (const collectionName of COLLECTIONS_WITH_PHOTO_URLS) {
    for (const document of (await db.collection(collectionName).get()).docs) {
      const changes = Object.entries(document.data())
        .filter(([, value]) => JSON.stringify(value).includes(oldUrl))
        .map(([field, value]) => [field, JSON.parse(JSON.stringify(value).replaceAll(oldUrl, newUrl))]);
      if (changes.length > 0) writer.update(document.ref, Object.fromEntries(changes));
    }
  }
  await writer.close();
}

/** Replaces the project's data with the snapshot in `directory`, and returns its `metadata`. */
export async function restoreSnapshot(directory, db) {
  const { apiUrl, users, metadata } = readJsonFile(join(directory, MANIFEST_NAME));
  await clearProject(PROJECT_ID);
  await requestJson('firestore', 'POST', `/emulator/v1/projects/${PROJECT_ID}:import`, {
    database: getDatabaseName(PROJECT_ID),
    export_directory: join(directory, EXPORT_NAME, `${EXPORT_NAME}.overall_export_metadata`),
  });
  if (users.length > 0) await requestJson('auth', 'POST', `${ACCOUNTS_PATH}:batchCreate`, { users });
  await replaceUrls(db, apiUrl, getCurrentStack().apiUrl);
  return metadata;
}
