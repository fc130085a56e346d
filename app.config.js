// The store identity of the app. Keys come from .env: see .env.example.
import englishLocale from './assets/locales/en.json' with { type: 'json' };

const APP_ID = 'app.gymnook';
const LANGUAGE_CODES = ['en', 'es', 'de', 'hi', 'ar'];
const BACKGROUND_COLOR = '#000000';
const ACCENT_COLOR = '#7C3AED';
const PERMISSION_TEXTS = englishLocale.ios;
// The routes that are shared or sent by email. The host's other pages stay in the browser.
const APP_LINK_PATHS = ['claim', 'customers', 'gyms', 'pass', 'threads', 'transactions', 'transfers'];

/** Returns the `ios` and `android` settings that open the links of an https `appUrl` in the app. */
function createAppLinks(appUrl) {
  if (!appUrl?.startsWith('https://')) return {};
  const { hostname, pathname } = new URL(appUrl);
  const basePath = pathname.replace(/\/$/, '');
  const data = APP_LINK_PATHS.map((path) => ({
    scheme: 'https',
    host: hostname,
    pathPrefix: `${basePath}/${path}/`,
  }));
  return {
    ios: { associatedDomains: [`applinks:${hostname}`] },
    android: {
      intentFilters: [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }],
    },
  };
}

const appLinks = createAppLinks(process.env.EXPO_PUBLIC_APP_URL);

export default {
  name: 'Gymnook',
  slug: 'gymnook',
  description: 'Find a gym nearby, or list and run your own.',
  version: '1.0.0',
  scheme: 'gymnook',
  icon: './assets/icon.png',
  // A phone in landscape has no room for a form above the keyboard. iPads and Android 16 tablets still rotate.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    ...appLinks.ios,
  },
  android: {
    package: APP_ID,
    // A backup would copy the signed-in account's stored data off the device.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    ...appLinks.android,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      backgroundColor: ACCENT_COLOR,
      foregroundImage: './assets/android-icon-foreground.png',
      monochromeImage: './assets/android-icon-monochrome.png',
    },
  },
  // The texts of the iOS permission prompts.
  locales: Object.fromEntries(LANGUAGE_CODES.map((code) => [code, `./assets/locales/${code}.json`])),
  web: { favicon: './assets/favicon.png', themeColor: BACKGROUND_COLOR },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.NSPhotoLibraryUsageDescription,
        cameraPermission: PERMISSION_TEXTS.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'default' },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_MAPS_ANDROID_KEY,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGE_CODES }],
    'expo-font',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};
