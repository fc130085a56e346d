import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join, relative, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT_DIRECTORY } from './paths.js';

/** Lists the files at or under `path` (relative to the repository), without dependencies or dotfiles. */
export function listFiles(path) {
  const absolutePath = resolve(ROOT_DIRECTORY, path);
  const stats = statSync(absolutePath, { throwIfNoEntry: false });
  if (!stats) return [];
  if (stats.isFile()) return [absolutePath];
  return readdirSync(absolutePath)
    .filter((name) => name !== 'node_modules' && !name.startsWith('.'))
    .sort()
    .flatMap((name) => listFiles(join(absolutePath, name)));
}

/** Returns a digest of the names and contents of every file under `paths`. */
export function hashFiles(paths) {
  const hash = createHash('sha1');
  for (const file of paths.flatMap(listFiles)) {
    hash.update(relative(ROOT_DIRECTORY, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Lists the files directly in `directory` that end in `suffix`, as `{ name, path }`. */
export function listModules(directory, suffix = '.js') {
  return listFiles(directory)
    .filter((path) => path.endsWith(suffix) && path === resolve(ROOT_DIRECTORY, directory, basename(path)))
    .map((path) => ({ name: basename(path, suffix), path }));
}

export async function importDefault(path) {
  return (await import(pathToFileURL(path))).default;
}

export function readJsonFile(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}
