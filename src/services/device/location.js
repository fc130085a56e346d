import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 60_000;

/**
 * Resolves to `{ status: 'granted', position: { lat, lng } }` or `{ status: 'denied' | 'unavailable',
 * position: null }`. It shows the system's permission and settings dialogs only if `canPrompt` is true.
 */
async function getPosition({ canPrompt = true } = {}) {
  try {
    const permission = await (canPrompt
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (permission.status !== Location.PermissionStatus.GRANTED) return { status: 'denied', position: null };

    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: canPrompt,
        // By default, expo-location lets a browser return a position of any age.
        maximumAge: 0,
      }));
    return { status: 'granted', position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    // Location services are switched off, or the device has no fix.
    return { status: 'unavailable', position: null };
  }
}

export default { getPosition };
