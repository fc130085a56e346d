// Dev entry: the production App, on the emulators and with stand-in services.
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import App from '../App';
import { createDevServices } from './app/createDevServices';

const servicesPromise = createDevServices();

function ConnectedApp() {
  return <App services={use(servicesPromise)} />;
}

function DevRoot() {
  return (
    <Suspense>
      <ConnectedApp />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
