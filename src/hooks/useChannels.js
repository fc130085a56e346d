import { CHANNEL_ICONS } from '../constants/reminders';
import { useCapabilities } from './useCapabilities';

/** Returns the server's channels, email first. Until they are known it returns all, as the server checks too. */
export function useChannels() {
  const capabilities = useCapabilities();
  return Object.keys(CHANNEL_ICONS).filter((channel) => !capabilities.isKnown || capabilities[channel]);
}
