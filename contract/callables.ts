import type * as z from 'zod';

import {courtCallables} from './courts';
import {profileCallables} from './profile';
import {scanCallables} from './scans';
import {ticketCallables} from './tickets';
import {tokenCallables} from './tokens';

/** The request and reply schema of every callable function. */
export const CALLABLES = {
  ...profileCallables,
  ...tokenCallables,
  ...scanCallables,
  ...ticketCallables,
  ...courtCallables,
};

export type CallableName = keyof typeof CALLABLES;

export type RequestOf<Name extends CallableName> = z.infer<
  (typeof CALLABLES)[Name]['request']
>;

export type ReplyOf<Name extends CallableName> = z.infer<
  (typeof CALLABLES)[Name]['reply']
>;
