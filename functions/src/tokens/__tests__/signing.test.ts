import {createHmac} from 'node:crypto';

import fc from 'fast-check';

import {signToken, verifySignature} from '../signing';

const SECRET = 'a signing secret for the unit tests';
const NOW_MS = 1_800_000_000_500;
const SUBJECT = {subjectType: 'guest_pass', subjectId: '0123456789abcdef0123'};

const {token, issuedAt, expiresAt} = signToken(SUBJECT, NOW_MS, SECRET);

test('a token is its payload and 132 bits of its HMAC-SHA-256', () => {
  const payload = 'v1.guest_pass.0123456789abcdef0123.1800000060';
  const digest = createHmac('sha256', SECRET)
    .update(payload)
    .digest('base64url');

  expect(token).toBe(`${payload}.${digest.slice(0, 22)}`);
});

test('a token lasts 60 seconds', () => {
  expect([issuedAt, expiresAt]).toEqual([1_800_000_000, 1_800_000_060]);
});

test('the longest token fits a version 5-M QR code', () => {
  expect(token.length).toBeLessThanOrEqual(84);
});

test('a signed token verifies', () => {
  expect(verifySignature(token, SECRET)).toMatchObject({...SUBJECT, expiresAt});
});

test('a token fails under another secret', () => {
  expect(verifySignature(token, `${SECRET}!`)).toBeNull();
});

test('a token fails with any one character replaced, inserted or removed', () => {
  const characters = Array.from({length: 256}, (_, code) =>
    String.fromCharCode(code),
  );
  const variants = new Set();
  for (let index = 0; index <= token.length; index += 1) {
    for (const character of ['', ...characters]) {
      variants.add(token.slice(0, index) + character + token.slice(index + 1));
      variants.add(token.slice(0, index) + character + token.slice(index));
    }
  }

  expect(
    [...variants].filter(variant => verifySignature(variant, SECRET)),
  ).toEqual([token]);
});

test('any other signature fails without throwing', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 30}), signature => {
      expect(
        verifySignature(token.slice(0, -22) + signature, SECRET),
      ).toBeNull();
    }),
    {seed: 1},
  );
});
