import { render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { Linking } from 'react-native';
import App from '../../../App';
import { connectEmulators } from '../../../dev/app/connectEmulators';
import austinLocation from '../../../dev/standIns/austinLocation';
import { createBackend } from '../../../src/services/backend/createBackend';
import { createFirebase } from '../../../src/services/backend/createFirebase';
import { createPushService } from '../../../src/services/device/createPushService';
import MapView from '../../../src/services/device/MapView';
import { queryClient } from '../../../src/stores/queryCache';
import { useSession } from '../../../src/stores/session';

// Written by test/support/runScreenTests.js.
export const fixture = JSON.parse(process.env.GYMNOOK_SCREEN_FIXTURE);

const APP_URL = 'https://gymnook.example';

const { projectId, host, ports } = fixture;
const firebase = createFirebase({ projectId, apiKey: 'emulator' });
connectEmulators(firebase, { host, ports });

afterAll(() => {
  queryClient.clear();
  return deleteApp(firebase.db.app);
});

const services = {
  backend: createBackend(firebase),
  clock: { now: () => Date.now() + fixture.clockOffsetMs },
  location: austinLocation,
  MapView,
  push: createPushService(),
  settings: { appUrl: APP_URL },
};

/** Renders the whole app as if a link to `path` had launched it, signed in as `login`. */
export async function renderApp(path, login) {
  if (firebase.auth.currentUser?.uid !== login.uid) await services.backend.auth.signInWithPassword(login);
  // Otherwise the app would treat the change of account as a sign-out and leave `path`.
  useSession.getState().setUser(login.uid);
  Linking.getInitialURL.mockResolvedValue(`${APP_URL}/${path}`);
  render(<App services={services} />);
  // From here on, updates come from real listeners, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}
