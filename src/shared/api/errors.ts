import {RefusalError} from '@/di';

export const CONNECTION_MESSAGE = "Can't reach the server, try again";

/** No valid reply arrived, so the request may or may not have taken effect. */
export class ConnectionError extends Error {
  /** Send this again to repeat an idempotent request. */
  readonly requestId: string | undefined;

  constructor(message: string, requestId?: string) {
    super(message);
    this.requestId = requestId;
  }
}

/** Returns text that is safe to show: only a refusal's message is for users. */
export const getErrorMessage = (error: unknown): string =>
  error instanceof RefusalError ? error.message : CONNECTION_MESSAGE;
