import { HOUR_MS } from '../../functions/domain/calendar';
import { useFetch } from './useFetch';

const NO_CAPABILITIES = { payments: false, sms: false, push: false, email: false, phoneCountries: [] };

const CAPABILITIES_QUERY = {
  key: ['capabilities'],
  fetch: (backend) => backend.callEndpoint('getCapabilities'),
  persist: true,
  staleTime: HOUR_MS,
};

/** Returns which ports the server has. A feature whose port is missing is not offered. */
export function useCapabilities() {
  const { data } = useFetch(CAPABILITIES_QUERY);
  return { ...NO_CAPABILITIES, ...data, isKnown: data !== null };
}
