// Run through `npm run test:screens`, which starts the emulators and loads the demo data.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@?firebase',
];

// The Firebase SDK is large, and needs nothing from the Expo preset but CommonJS.
const MODULES_ONLY_OPTIONS = {
  configFile: false,
  compact: true,
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};

function createProject(platform) {
  const babelOptions = {
    caller: { name: 'metro', bundler: 'metro', platform },
    // The route table loads screens with import(), which Jest's CommonJS runtime cannot run.
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    testEnvironment: '<rootDir>/test/screens/support/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/mockNativeModules.js'],
    transform: {
      '/@?firebase/.+\\.m?js$': ['babel-jest', MODULES_ONLY_OPTIONS],
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/@react-native/babel-preset/',
      '/plugin/',
    ],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  testTimeout: 180_000,
  verbose: true,
  // The Firebase SDK runs outside the sandbox, where Jest cannot clear its idle timers.
  forceExit: true,
};
