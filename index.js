// Production entry: builds the real services and passes them to the app.
import { registerRootComponent } from 'expo';
import App from './App';
import { readSettings } from './src/config/readSettings';
import MissingSettingsScreen from './src/screens/MissingSettingsScreen';
import { createBackend } from './src/services/backend/createBackend';
import { createFirebase } from './src/services/backend/createFirebase';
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
    settings,
  };
  registerRootComponent(() => <App services={services} />);
}
