import { checkIn, undoCheckIn } from './checkIns.js';
import { createClaimCode } from './createClaimCode.js';
import { reissuePass, unlinkCustomer } from './passes.js';
import { previewClaimCode, redeemClaimCode } from './redeemClaimCode.js';

export const endpoints = {
  checkIn,
  createClaimCode,
  previewClaimCode,
  redeemClaimCode,
  reissuePass,
  undoCheckIn,
  unlinkCustomer,
};
