import { accountEndpoints } from './accountEndpoints.js';
import { extendForClosure, resumeClosures } from './closures.js';
import { saleEndpoints } from './saleEndpoints.js';
import { updateMemberships } from './updateMemberships.js';

export const endpoints = { ...saleEndpoints, ...accountEndpoints, extendForClosure };

export const jobs = {
  updateMemberships: { intervalMinutes: 15, run: updateMemberships },
  resumeClosures: { intervalMinutes: 15, run: resumeClosures },
};
