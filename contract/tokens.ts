import * as z from 'zod';

import {idSchema} from './fields';

export const subjectTypeSchema = z.enum(['user', 'ticket', 'guest_pass']);

const subjectSchema = z.object({
  subjectType: subjectTypeSchema,
  subjectId: idSchema,
});

/** `issuedAt` and `expiresAt` are Unix times in seconds. */
export const issuedTokenSchema = z.object({
  token: z.string(),
  issuedAt: z.int(),
  expiresAt: z.int(),
});

export const tokenCallables = {
  issueToken: {request: subjectSchema, reply: issuedTokenSchema},
};

export type SubjectType = z.infer<typeof subjectTypeSchema>;
export type Subject = z.infer<typeof subjectSchema>;
export type IssuedToken = z.infer<typeof issuedTokenSchema>;

export interface ParsedToken extends Subject {
  expiresAt: number;
  signature: string;
}

const tokenSegmentsSchema = z.tuple([
  z.literal('v1'),
  subjectTypeSchema,
  idSchema,
  z.string().regex(/^[1-9]\d{0,11}$/),
  z.string(),
]);

/**
 * Parses `v1.<subjectType>.<subjectId>.<expiresAt>.<signature>`, or returns
 * null. Does not verify the signature: only the server holds the secret.
 */
export const parseToken = (text: string): ParsedToken | null => {
  const segments = tokenSegmentsSchema.safeParse(text.split('.'));
  if (!segments.success) {
    return null;
  }
  const [, subjectType, subjectId, expiresAt, signature] = segments.data;
  return {subjectType, subjectId, expiresAt: Number(expiresAt), signature};
};
