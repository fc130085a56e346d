/** The server's counterpart of canManageGym() in firestore.rules. */
export function canManageGym(gym, userId) {
  return Boolean(userId) && gym?.ownerId === userId;
}
