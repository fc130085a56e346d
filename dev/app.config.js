// The production config under its own id and scheme, so both builds can be installed on one phone.
import productionConfig from '../app.config.js';

// Asset paths are relative to the Expo root, which is dev/ here.
const config = JSON.parse(JSON.stringify(productionConfig).replaceAll('"./assets/', '"../assets/'));

export default {
  ...config,
  name: `${config.name} Dev`,
  scheme: `${config.scheme}-dev`,
  ios: {
    ...config.ios,
    bundleIdentifier: `${config.ios.bundleIdentifier}.dev`,
    associatedDomains: undefined,
  },
  android: { ...config.android, package: `${config.android.package}.dev`, intentFilters: undefined },
};
