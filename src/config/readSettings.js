// The production app's settings. Expo inlines only variables that are written out as process.env.NAME.
import { Platform } from 'react-native';

function readVariables() {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_APP_URL: process.env.EXPO_PUBLIC_APP_URL,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
    EXPO_PUBLIC_SUPPORT_URL: process.env.EXPO_PUBLIC_SUPPORT_URL,
    ...Platform.select({
      ios: { EXPO_PUBLIC_MAPS_IOS_KEY: process.env.EXPO_PUBLIC_MAPS_IOS_KEY },
      android: { EXPO_PUBLIC_MAPS_ANDROID_KEY: process.env.EXPO_PUBLIC_MAPS_ANDROID_KEY },
      web: {
        EXPO_PUBLIC_MAPS_WEB_KEY: process.env.EXPO_PUBLIC_MAPS_WEB_KEY,
        EXPO_PUBLIC_MAPS_WEB_MAP_ID: process.env.EXPO_PUBLIC_MAPS_WEB_MAP_ID,
      },
    }),
  };
}

export function readSettings() {
  const variables = readVariables();
  return {
    missingNames: Object.keys(variables).filter((name) => !variables[name]),
    firebaseConfig: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    settings: {
      appUrl: variables.EXPO_PUBLIC_APP_URL?.replace(/\/$/, ''),
      privacyUrl: variables.EXPO_PUBLIC_PRIVACY_URL,
      supportUrl: variables.EXPO_PUBLIC_SUPPORT_URL,
      mapsWebKey: variables.EXPO_PUBLIC_MAPS_WEB_KEY,
      webPushKey: process.env.EXPO_PUBLIC_WEB_PUSH_KEY,
      mapsWebMapId: variables.EXPO_PUBLIC_MAPS_WEB_MAP_ID,
    },
  };
}
