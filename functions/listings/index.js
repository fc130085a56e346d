import * as currencyEndpoints from './currencyEndpoints.js';
import * as listingEndpoints from './listingEndpoints.js';
import * as photoEndpoints from './photoEndpoints.js';
import { refreshPhotoUrls } from './photoFields.js';
import * as planEndpoints from './planEndpoints.js';

export const endpoints = { ...listingEndpoints, ...photoEndpoints, ...planEndpoints, ...currencyEndpoints };

export const jobs = { refreshPhotoUrls: { intervalMinutes: 60, run: refreshPhotoUrls } };
