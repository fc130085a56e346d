// Exports the production entry for iOS, Android and web, and fails if a bundle holds development code.
import { runExpoExport } from '../dev/stack/expo.js';
import { listFiles, readJsonFile } from '../dev/stack/files.js';
import { runCommand, SetupError } from '../dev/stack/processes.js';

const PLATFORMS = ['ios', 'android', 'web'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|bench|scripts|functions(?!\/domain\/))\//;

/** Returns the path, from the repository root, of every module in the platform's source maps. */
function listBundledSources(platform) {
  return listFiles(`dist/_expo/static/js/${platform}`)
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => readJsonFile(path).sources);
}

runCommand(async () => {
  const platforms = process.argv.length > 2 ? process.argv.slice(2) : PLATFORMS;
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  // The browser tests run minified code, so minifying here would check nothing more.
  const exitCode = await runExpoExport(['--source-maps', '--no-minify', ...platformFlags, ...bytecodeFlags]);
  if (exitCode !== 0) return exitCode;

  for (const platform of platforms) {
    const sources = listBundledSources(platform);
    if (!sources.includes('/App.js'))
      throw new SetupError(`The ${platform} source maps do not list /App.js.`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    if (forbiddenSources.length > 0) {
      throw new SetupError(`The ${platform} bundle must not hold: ${forbiddenSources.join(', ')}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
  }
});
