import { findExecutable } from '../../../dev/stack/processes.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  reducedMotion: 'reduce',
};

export function findChromium() {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  return findExecutable(names, 'Chromium was not found. Put it on PATH or set CHROMIUM_PATH.');
}

export function getLaunchOptions(cameraFilePath) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      // A request to any outside host fails at once, and the console error fails the test.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--use-fake-device-for-media-stream',
      ...(cameraFilePath ? [`--use-file-for-fake-video-capture=${cameraFilePath}`] : []),
    ],
  };
}
