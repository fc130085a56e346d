import { doc, updateDoc } from 'firebase/firestore';

export function getProfileQuery(userId) {
  return { key: ['profile'], build: (db) => doc(db, 'users', userId) };
}

export function getOwnerGymQuery(gymId) {
  return { key: ['ownerGym', gymId], build: (db) => doc(db, 'gyms', gymId) };
}

/** Writes the profile fields that the rules let a user change. Keys may be dotted paths. */
export function updateProfile(backend, { userId, changes }) {
  return updateDoc(doc(backend.db, 'users', userId), changes);
}

export async function renameProfile(backend, { userId, displayName }) {
  await updateProfile(backend, { userId, changes: { displayName } });
  await backend.callEndpoint('syncProfile');
}

export async function linkEmail(backend, credentials) {
  await backend.auth.linkEmail(credentials);
  await backend.callEndpoint('syncProfile');
}

export async function signInWithPhoneCode(backend, { phone, code }) {
  const { token } = await backend.callEndpoint('verifyPhoneCode', { phone, code });
  await backend.auth.signInWithToken(token);
}

export async function deleteAccount(backend) {
  try {
    await backend.callEndpoint('deleteAccount');
  } catch (error) {
    // An earlier attempt succeeded but its reply was lost. The device must still be cleared.
    if (error.reason !== 'account_deleted') throw error;
  }
  await backend.auth.signOut();
}

export const DELETION_PREVIEW_QUERY = {
  key: ['deletionPreview'],
  fetch: (backend) => backend.callEndpoint('previewAccountDeletion'),
};

export function getGymTransferQuery(gymId) {
  return {
    key: ['gymTransfer', gymId],
    fetch: (backend) => backend.callEndpoint('getGymTransfer', { gymId }),
  };
}

export function getTransferPreviewQuery(code) {
  return {
    key: ['transferPreview', code],
    fetch: (backend) => backend.callEndpoint('previewGymTransfer', { code }),
  };
}
