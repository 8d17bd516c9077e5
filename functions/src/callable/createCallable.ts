import {randomUUID} from 'node:crypto';

import {onCall, type CallableRequest} from 'firebase-functions/https';

import {
  CALLABLES,
  REFUSALS,
  type CallableName,
  type RequestOf,
} from '@contract';

import type {Dependencies} from '../dependencies';
import type {CallContext, Handler} from './context';
import {Refusal} from './Refusal';
import {retryOnConflict} from './retryOnConflict';

const createContext = (
  dependencies: Dependencies,
  {auth, rawRequest}: CallableRequest,
): CallContext => {
  if (!auth) {
    throw new Refusal('unauthenticated', REFUSALS.signInRequired);
  }
  return {
    store: dependencies.store,
    nowMs: dependencies.getNowMs(),
    timeZone: dependencies.campus.timeZone,
    signingSecret: dependencies.getSigningSecret(),
    passPageUrl: dependencies.getPassPageUrl(rawRequest.headers.host ?? ''),
    callerId: auth.uid,
    signedInAtMs: auth.token.auth_time * 1000,
    invocationId: randomUUID(),
  };
};

const parseRequest = <Name extends CallableName>(
  name: Name,
  data: unknown,
): RequestOf<Name> => {
  // The client SDK sends null for a call with no argument.
  const request = CALLABLES[name].request.safeParse(data ?? {});
  if (!request.success) {
    const causes = request.error.issues.map(({path, message}) =>
      [...path, message].join(': '),
    );
    throw new Refusal(
      'invalid-argument',
      `${REFUSALS.invalidRequest} (${causes.join('; ')})`,
    );
  }
  return request.data as RequestOf<Name>;
};

/** Wraps `handler` with authentication, validation and conflict retries. */
export const createCallable = <Name extends CallableName>(
  dependencies: Dependencies,
  name: Name,
  handler: Handler<Name>,
) =>
  onCall(async call => {
    const context = createContext(dependencies, call);
    const request = parseRequest(name, call.data);
    const reply = await retryOnConflict(() => handler(context, request));
    // Parsing strips every stored field that the contract does not declare.
    return CALLABLES[name].reply.parse(reply);
  });
