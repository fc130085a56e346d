import { Platform } from 'react-native';

const IOS_DISMISSAL_MS = 100;

/**
 * Calls `callback` once a modal that is closing has gone, and returns a function that cancels the call.
 * iOS drops a modal, picker or share sheet that is presented while another is being dismissed.
 */
export function runAfterModalDismissal(callback) {
  if (Platform.OS !== 'ios') {
    callback();
    return undefined;
  }
  const timer = setTimeout(callback, IOS_DISMISSAL_MS);
  return () => clearTimeout(timer);
}
