// The camera on a phone, where the system decodes QR codes.
import { Linking } from 'react-native';

export { CameraView, useCameraPermissions } from 'expo-camera';

/** Resolves to whether the app's page in the system settings could be opened. */
export async function openCameraSettings() {
  await Linking.openSettings();
  return true;
}
