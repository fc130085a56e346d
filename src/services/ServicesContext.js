// The services that the entry point passes to <App>: { backend, clock, location, MapView, push, settings }.
import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
