import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

export function createAuthService(auth) {
  return {
    /** Calls `listener(userId | null)` now and after each change. Returns the unsubscribe function. */
    subscribeToUser: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    createAccount: ({ email, password }) => createUserWithEmailAndPassword(auth, email, password),
    signInWithPassword: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),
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
