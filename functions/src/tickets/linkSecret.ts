import {randomBytes} from 'node:crypto';

import * as z from 'zod';

const LINK_SECRET_BYTES = 16;

/** Hexadecimal, because chat apps cut a trailing `-` or `_` off a link. */
export const generateLinkSecret = (): string =>
  randomBytes(LINK_SECRET_BYTES).toString('hex');

export const linkSecretSchema = z.hex().length(LINK_SECRET_BYTES * 2);
