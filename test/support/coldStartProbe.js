// Run in a new process by measureColdStart.js. Imports the production functions entry and prints what it loaded.
import { Session } from 'node:inspector';
import { syncBuiltinESMExports } from 'node:module';
import { mock } from 'node:test';
import zlib from 'node:zlib';

const HEAVY_PACKAGES = ['sharp', 'nodemailer'];

function listScriptUrls() {
  const urls = [];
  const session = new Session();
  session.connect();
  session.on('Debugger.scriptParsed', ({ params }) => urls.push(params.url));
  // Enabling the debugger reports every script loaded so far, synchronously.
  session.post('Debugger.enable');
  session.disconnect();
  return urls;
}

async function loadHeavyParts() {
  await Promise.all(HEAVY_PACKAGES.map((name) => import(name)));
  const { findPlaces } = await import('../../functions/places/findPlaces.js');
  await findPlaces('Austin', { countryCode: 'US' });
}

const decompressShard = mock.method(zlib, 'brotliDecompressSync');
syncBuiltinESMExports();

const startTime = performance.now();
await import('../../functions/index.js');
if (process.argv.includes('--eager')) await loadHeavyParts();
const ms = performance.now() - startTime;

const urls = listScriptUrls();
const heavyParts = HEAVY_PACKAGES.filter((name) =>
  urls.some((url) => url.includes(`/node_modules/${name}/`)),
);
if (decompressShard.mock.callCount() > 0) heavyParts.push('place table');
console.log(JSON.stringify({ ms, heavyParts }));
