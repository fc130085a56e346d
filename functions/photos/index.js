import { getPrivatePhoto } from './getPrivatePhoto.js';
import { sweepPhotos } from './photoStore.js';
import { servePublicPhoto } from './publicPhotos.js';

export const endpoints = { getPrivatePhoto };

export const routes = {
  // The route is unauthenticated, so maxInstances bounds what a flood of requests can cost.
  photo: { options: { maxInstances: 5, memory: '512MiB' }, handle: servePublicPhoto },
};

export const jobs = { sweepPhotos: { intervalMinutes: 60, run: sweepPhotos } };
