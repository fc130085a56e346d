import { getCapabilities } from './getCapabilities.js';
import { becomeOwner, createProfile } from './profiles.js';

export const endpoints = { becomeOwner, createProfile, getCapabilities };
