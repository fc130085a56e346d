import { deleteAccount, finishAccountDeletions, previewAccountDeletion } from './deleteAccount.js';
import { exportMyData } from './exportMyData.js';
import { getCapabilities } from './getCapabilities.js';
import * as transferEndpoints from './gymTransfers.js';
import * as phoneEndpoints from './phoneEndpoints.js';
import { becomeOwner, createProfile, setProfilePhoto, syncProfile } from './profiles.js';

export const endpoints = {
  becomeOwner,
  createProfile,
  deleteAccount,
  exportMyData,
  getCapabilities,
  previewAccountDeletion,
  setProfilePhoto,
  syncProfile,
  ...phoneEndpoints,
  ...transferEndpoints,
};
export const jobs = { finishAccountDeletions };
