export type AuthErrorCode =
  | 'invalid-credentials'
  | 'account-disabled'
  | 'too-many-requests'
  | 'network'
  | 'unknown';

export class AuthError extends Error {
  readonly code: AuthErrorCode;

  constructor(code: AuthErrorCode) {
    super(`Authentication failed with code "${code}"`);
    this.code = code;
  }
}

/** The server refused a request. `message` is the reason to show, unchanged. */
export class RefusalError extends Error {}
