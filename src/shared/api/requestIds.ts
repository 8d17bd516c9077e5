import {parseToken, type CallableName, type RequestOf} from '@contract';

const REUSE_WINDOW_MS = 2 * 60_000;

/** For each idempotent callable, the values that make two requests the same. */
const CONTENT_SELECTORS: {
  [Name in CallableName]?: (request: RequestOf<Name>) => unknown[];
} = {
  // A rotated token has the same subject, so it repeats the unanswered scan.
  verifyScan: ({token, gateId}) => [
    parseToken(token)?.subjectId ?? token,
    gateId,
  ],
  admitManually: ({subjectId, gateId}) => [subjectId, gateId],
  createGuestPass: ({ticketId, label}) => [ticketId, label],
  bookSlot: ({courtId, date, startHour}) => [courtId, date, startHour],
};

/** Ids are scoped to the caller and are not secret, so `Math.random` suffices. */
const generateRequestId = () =>
  [Math.random(), Math.random()]
    .map(part => part.toString(36).slice(2))
    .join('');

/** Gives a retry the `requestId` of the same request that got no answer. */
export const createRequestIdRegistry = (getNowMs: () => number) => {
  let unanswered: {contents: string; requestId: string; sentAtMs: number}[] =
    [];

  const releaseRequestId = (requestId: string | undefined) => {
    unanswered = unanswered.filter(entry => entry.requestId !== requestId);
  };

  /** Returns undefined for a callable that takes no `requestId`. */
  const acquireRequestId = <Name extends CallableName>(
    name: Name,
    request: RequestOf<Name>,
  ) => {
    const selectContents = CONTENT_SELECTORS[name];
    if (!selectContents) {
      return undefined;
    }
    const contents = JSON.stringify([name, selectContents(request)]);
    const sentAtMs = getNowMs();
    const recent = unanswered.filter(
      entry => sentAtMs - entry.sentAtMs <= REUSE_WINDOW_MS,
    );
    const requestId =
      ('requestId' in request ? request.requestId : undefined) ??
      recent.find(entry => entry.contents === contents)?.requestId ??
      generateRequestId();
    unanswered = [...recent, {contents, requestId, sentAtMs}];
    return requestId;
  };

  return {acquireRequestId, releaseRequestId};
};
