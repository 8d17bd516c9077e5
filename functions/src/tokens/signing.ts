import {createHmac, timingSafeEqual} from 'node:crypto';

import {
  LIMITS,
  parseToken,
  type IssuedToken,
  type ParsedToken,
  type Subject,
} from '@contract';

/** In base64url characters, which is 132 bits. A shorter token scans faster. */
const SIGNATURE_LENGTH = 22;

const encodeToken = (
  {subjectType, subjectId}: Subject,
  expiresAt: number,
  signingSecret: string,
): string => {
  const payload = `v1.${subjectType}.${subjectId}.${expiresAt}`;
  const signature = createHmac('sha256', signingSecret)
    .update(payload)
    .digest('base64url')
    .slice(0, SIGNATURE_LENGTH);
  return `${payload}.${signature}`;
};

export const signToken = (
  subject: Subject,
  nowMs: number,
  signingSecret: string,
): IssuedToken => {
  const issuedAt = Math.floor(nowMs / 1000);
  const expiresAt = issuedAt + LIMITS.tokenLifetimeSeconds;
  const token = encodeToken(subject, expiresAt, signingSecret);
  return {token, issuedAt, expiresAt};
};

/** Returns the token in `text` if its signature is valid. Ignores expiry. */
export const verifySignature = (
  text: string,
  signingSecret: string,
): ParsedToken | null => {
  const token = parseToken(text);
  if (!token) {
    return null;
  }
  const actual = Buffer.from(text);
  const expected = Buffer.from(
    encodeToken(token, token.expiresAt, signingSecret),
  );
  const isAuthentic =
    actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic ? token : null;
};
