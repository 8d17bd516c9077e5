import type {CallableName, ReplyOf, RequestOf} from '@contract';

import {
  deriveOfficerDayId,
  deriveRequestDocumentId,
  type Store,
} from '../store';
import {toCampusDate} from '../time/campusTime';

/** What a handler knows of one call. */
export interface CallContext {
  store: Store;
  nowMs: number;
  timeZone: string;
  signingSecret: string;
  passPageUrl: string;
  /** The Firebase Auth uid. It is not authorized until `readAsCaller` returns. */
  callerId: string;
  signedInAtMs: number;
  /** Random, and the same on every retry within the call. */
  invocationId: string;
}

/** A handler commits at most once, so a write conflict can simply run it again. */
export type Handler<Name extends CallableName> = (
  context: CallContext,
  request: RequestOf<Name>,
) => Promise<ReplyOf<Name>>;

export const getCampusToday = ({nowMs, timeZone}: CallContext): string =>
  toCampusDate(nowMs, timeZone);

/** Returns the id of the caller's documents for the current campus day. */
export const getOfficerDayId = (context: CallContext): string =>
  deriveOfficerDayId(context.callerId, getCampusToday(context));

/** Returns the id of the document that this call, or a repeat of it, creates. */
export const getIdempotentId = (
  {callerId, invocationId}: CallContext,
  requestId: string | null | undefined,
): string => deriveRequestDocumentId(callerId, requestId ?? invocationId);
