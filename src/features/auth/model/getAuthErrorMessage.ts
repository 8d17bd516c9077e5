import {AuthError, type AuthErrorCode} from '@/di';
import {CONNECTION_MESSAGE} from '@/shared/api';

const MESSAGES: Record<AuthErrorCode, string> = {
  'invalid-credentials': 'Wrong email or password',
  'account-disabled': 'This account is disabled. Contact the university.',
  'too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  network: CONNECTION_MESSAGE,
  unknown: 'Something went wrong, try again',
};

export const getAuthErrorMessage = (error: unknown): string =>
  MESSAGES[error instanceof AuthError ? error.code : 'unknown'];
