import {RefusalError, type Services} from '@/di';
import {
  CALLABLES,
  LIMITS,
  type CallableName,
  type ReplyOf,
  type RequestOf,
} from '@contract';

import {ConnectionError} from './errors';
import {createRequestIdRegistry} from './requestIds';

const TIMEOUT_MS = LIMITS.replyTimeoutSeconds * 1000;

interface ApiClientOptions extends Pick<Services, 'functions' | 'isOnline'> {
  getNowMs: () => number;
  onRefusal: (reason: string) => void;
}

const rejectAfterTimeout = (promise: Promise<unknown>) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`timed out after ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });

export const createApiClient = ({
  functions,
  isOnline,
  getNowMs,
  onRefusal,
}: ApiClientOptions) => {
  const {acquireRequestId, releaseRequestId} =
    createRequestIdRegistry(getNowMs);

  /** Rejects with a `RefusalError` or a `ConnectionError`. Never queues. */
  const callFunction = async <Name extends CallableName>(
    name: Name,
    request: RequestOf<Name>,
  ): Promise<ReplyOf<Name>> => {
    const requestId = acquireRequestId(name, request);
    if (!isOnline.getValue()) {
      throw new ConnectionError(`${name} was not sent: offline`, requestId);
    }
    try {
      const payload = await rejectAfterTimeout(
        functions.callFunction(
          name,
          requestId ? {...request, requestId} : request,
        ),
      );
      const reply = CALLABLES[name].reply.parse(payload) as ReplyOf<Name>;
      releaseRequestId(requestId);
      return reply;
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        throw new ConnectionError(`${name} failed: ${error}`, requestId);
      }
      releaseRequestId(requestId);
      onRefusal(error.message);
      throw error;
    }
  };

  return {callFunction};
};

export type ApiClient = ReturnType<typeof createApiClient>;
