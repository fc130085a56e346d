// Production entry: builds the real services and passes them to the app.
import { registerRootComponent } from 'expo';
import App from './App';
import { readSettings } from './src/config/readSettings';
import MissingSettingsScreen from './src/screens/MissingSettingsScreen';
import { createBackend } from './src/services/backend/createBackend';
import { createFirebase } from './src/services/backend/createFirebase';
import { createPushService } from './src/services/device/createPushService';
import location from './src/services/device/location';
import MapView from './src/services/device/MapView';

const { missingNames, firebaseConfig, settings } = readSettings();

if (missingNames.length > 0) {
  registerRootComponent(() => <MissingSettingsScreen names={missingNames} />);
} else {
  const services = {
    backend: createBackend(createFirebase(firebaseConfig)),
    clock: { now: Date.now },
    location,
    MapView,
    push: createPushService(settings),
    settings,
  };
  registerRootComponent(() => <App services={services} />);
}
