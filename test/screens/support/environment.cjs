// React Native's Jest environment, with working HTTP clients, so that the screens read the emulators.
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { JSDOM } = require('jsdom');

// Transpiling blocks the event loop, so fetch would reuse a connection that the emulator has closed meanwhile.
function fetchOnNewConnection(resource, options) {
  const request = new Request(resource, options);
  request.headers.set('connection', 'close');
  return fetch(request);
}

module.exports = class EmulatorEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { XMLHttpRequest } = new JSDOM('', { url: 'http://localhost' }).window;
    this.global.httpClients = { fetch: fetchOnNewConnection, XMLHttpRequest };
  }
};
