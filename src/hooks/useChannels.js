import { CHANNEL_ICONS } from '../constants/reminders';
import { useCapabilities } from './useCapabilities';

/** Returns the channels that the server can send by, the one that reaches most customers first. */
export function useChannels() {
  const capabilities = useCapabilities();
  return Object.keys(CHANNEL_ICONS).filter((channel) => capabilities[channel]);
}
