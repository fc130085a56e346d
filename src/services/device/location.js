// The device's position. `getPosition()` asks for permission if needed and resolves to
// `{ status: 'granted', position: { lat, lng } }` or `{ status: 'denied' | 'unavailable', position: null }`.
import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 60_000;

async function getPosition() {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (permission.status !== Location.PermissionStatus.GRANTED) return { status: 'denied', position: null };

    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      // Without `maximumAge`, expo-location lets a browser return a position of any age.
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced, maximumAge: 0 }));
    return { status: 'granted', position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    // Location services are switched off, or the device has no fix.
    return { status: 'unavailable', position: null };
  }
}

export default { getPosition };
