import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  linkWithCredential,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';

export function createAuthService(auth) {
  return {
    /** Calls `listener(userId | null)` now and after each change. Returns the unsubscribe function. */
    subscribeToUser: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    createAccount: ({ email, password }) => createUserWithEmailAndPassword(auth, email, password),
    signInWithPassword: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),
    signInWithToken: (token) => signInWithCustomToken(auth, token),
    confirmPassword: ({ password }) =>
      reauthenticateWithCredential(
        auth.currentUser,
        EmailAuthProvider.credential(auth.currentUser.email, password),
      ),
    changePassword: ({ password }) => updatePassword(auth.currentUser, password),
    async linkEmail({ email, password }) {
      // A retry after a lost reply finds the email linked already.
      if (!auth.currentUser.email)
        await linkWithCredential(auth.currentUser, EmailAuthProvider.credential(email, password));
    },
    signOut: () => signOut(auth),
    async sendPasswordReset({ email, language }) {
      auth.languageCode = language;
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        // Known and unknown addresses get the same answer.
        if (error.code !== 'auth/user-not-found') throw error;
      }
    },
  };
}
