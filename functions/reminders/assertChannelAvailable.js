import { assertReason } from '../domain/ReasonError.js';

export function assertChannelAvailable({ ports }, channel) {
  assertReason(ports[channel], 'channel_unavailable', { field: 'channel' });
}
