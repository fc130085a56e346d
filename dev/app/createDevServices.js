import { createBackend } from '../../src/services/backend/createBackend';
import { createFirebase } from '../../src/services/backend/createFirebase';
import deviceLocation from '../../src/services/device/location';
import { useActiveLanguage } from '../../src/stores/activeLanguage';
import { usePreferences } from '../../src/stores/preferences';
import { useSession } from '../../src/stores/session';
import austinLocation from '../standIns/austinLocation';
import { createLocalPush } from '../standIns/createLocalPush';
import DrawnMapView from '../standIns/DrawnMapView';
import { connectEmulators } from './connectEmulators';
import { createDevClock } from './createDevClock';
import { createDisconnect } from './createDisconnect';

// `npm run dev` sets the variable. The web export is served by the dev server itself, on any port.
const devServerUrl = process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? globalThis.location.origin;

function connectBackend({ projectId, host, ports }) {
  const firebase = createFirebase({ projectId, apiKey: 'emulator' });
  connectEmulators(firebase, { host, ports });
  return createBackend(firebase);
}

export async function createDevServices() {
  const config = await (await fetch(`${devServerUrl}/dev/config`)).json();
  const backend = connectBackend(config);
  const clock = createDevClock(devServerUrl, config.clockOffsetMs);

  // Defined by test/support/browser/openApp.js, which drives the app through it.
  const automation = globalThis.gymnookAutomation;
  const stores = { activeLanguage: useActiveLanguage, preferences: usePreferences, session: useSession };
  if (automation) Object.assign(automation, { clock, disconnect: createDisconnect(backend), ...stores });
  if (automation?.credentials) await backend.auth.signInWithPassword(automation.credentials);

  return {
    backend,
    clock,
    location: automation?.usesDeviceLocation ? deviceLocation : austinLocation,
    MapView: DrawnMapView,
    push: createLocalPush({ devServerUrl }),
    settings: {
      appUrl: config.appUrl,
      privacyUrl: 'https://gymnook.example/privacy',
      supportUrl: 'https://gymnook.example/support',
    },
  };
}
