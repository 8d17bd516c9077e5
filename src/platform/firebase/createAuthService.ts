import {FirebaseError} from 'firebase/app';
import {
  type Auth,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import {AuthError, type AuthErrorCode, type AuthService} from '@/di';

const ERROR_CODES: Record<string, AuthErrorCode> = {
  'auth/invalid-credential': 'invalid-credentials',
  'auth/invalid-email': 'invalid-credentials',
  'auth/user-not-found': 'invalid-credentials',
  'auth/wrong-password': 'invalid-credentials',
  'auth/user-disabled': 'account-disabled',
  'auth/too-many-requests': 'too-many-requests',
  'auth/network-request-failed': 'network',
};

const toAuthError = (error: unknown): AuthError => {
  const code = error instanceof FirebaseError ? ERROR_CODES[error.code] : null;
  return new AuthError(code ?? 'unknown');
};

const revealsAccountState = ({code}: AuthError): boolean =>
  code === 'invalid-credentials' || code === 'account-disabled';

export const createAuthService = (getAuth: () => Auth): AuthService => ({
  signIn: async (email, password) => {
    try {
      const {user} = await signInWithEmailAndPassword(
        getAuth(),
        email,
        password,
      );
      return user.uid;
    } catch (error) {
      throw toAuthError(error);
    }
  },

  signOut: async () => {
    try {
      await signOut(getAuth());
    } catch (error) {
      throw toAuthError(error);
    }
  },

  sendPasswordReset: async email => {
    try {
      await sendPasswordResetEmail(getAuth(), email);
    } catch (error) {
      const authError = toAuthError(error);
      if (!revealsAccountState(authError)) {
        throw authError;
      }
    }
  },

  subscribeToAccount: onChange =>
    onAuthStateChanged(getAuth(), user => onChange(user?.uid ?? null)),
});
