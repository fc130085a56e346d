// React Native's Jest environment, with the Node build of the Firebase SDK loaded outside its sandbox.
// There the SDK has real sockets, so the screens read the emulators under the real rules.
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// Transpiling blocks the event loop, so fetch would reuse a connection that the emulator has closed meanwhile.
// This precedes the Auth SDK, which captures fetch when it loads.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options) =>
  nodeFetch(url, { ...options, headers: { ...options?.headers, connection: 'close' } });

const firestore = require('firebase/firestore');

// The SDK refuses an object literal from the sandbox, whose prototype differs from its own.
const setDoc = (reference, data, ...options) =>
  firestore.setDoc(reference, structuredClone(data), ...options);

const firebaseModules = {
  app: require('firebase/app'),
  auth: require('firebase/auth'),
  firestore: { ...firestore, setDoc },
  functions: require('firebase/functions'),
};

module.exports = class EmulatorEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.firebaseModules = firebaseModules;
  }
};
