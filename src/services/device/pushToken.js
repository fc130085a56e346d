// Attaches this device's push token to an account and detaches it again.
import AsyncStorage from '@react-native-async-storage/async-storage';

// Not an account key: after an offline sign-out, the token is still needed to detach it.
const ATTACHED_TOKEN_KEY = 'gymnook.attachedPushToken';

export async function attachPushToken({ backend, push }) {
  const token = await push.register();
  if (!token) return;
  await AsyncStorage.setItem(ATTACHED_TOKEN_KEY, token);
  await backend.callEndpoint('setPushToken', { token });
}

export async function detachPushToken({ backend }) {
  const token = await AsyncStorage.getItem(ATTACHED_TOKEN_KEY);
  if (!token) return;
  await backend.callEndpoint('detachPushToken', { token });
  await AsyncStorage.removeItem(ATTACHED_TOKEN_KEY);
}
