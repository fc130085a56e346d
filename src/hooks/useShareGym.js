import { useServices } from '../services/ServicesContext';
import { useShareLink } from './useShareLink';

/** Returns `shareGym(gym)`, which shares the link to the gym's public page. */
export function useShareGym() {
  const { settings } = useServices();
  const shareLink = useShareLink();
  return ({ id, name }) => shareLink({ title: name, message: name, url: `${settings.appUrl}/gyms/${id}` });
}
