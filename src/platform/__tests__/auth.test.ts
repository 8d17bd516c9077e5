/**
 * @jest-environment ./test/native/support/environment.js
 */
import {
  ACCOUNT,
  createAuthErrorResponse,
  mockFirebaseServer,
} from '../../../test/native/support/firebaseServer';
import {launchApp} from '../../../test/native/support/phone';

let server;
let auth;

beforeEach(async () => {
  server = mockFirebaseServer();
  ({auth} = await launchApp());
});

describe('signIn', () => {
  test('resolves with the account id', async () => {
    expect(await auth.signIn(ACCOUNT.email, ACCOUNT.password)).toBe(ACCOUNT.id);
  });

  test.each([
    ['INVALID_LOGIN_CREDENTIALS', 'invalid-credentials'],
    ['INVALID_PASSWORD', 'invalid-credentials'],
    ['INVALID_EMAIL', 'invalid-credentials'],
    ['EMAIL_NOT_FOUND', 'invalid-credentials'],
    ['USER_DISABLED', 'account-disabled'],
    ['TOO_MANY_ATTEMPTS_TRY_LATER', 'too-many-requests'],
    ['PASSWORD_LOGIN_DISABLED', 'unknown'],
  ])('maps the server error %s to %s', async (serverError, code) => {
    server.signInWithPassword.mockResolvedValue(
      createAuthErrorResponse(serverError),
    );

    await expect(auth.signIn(ACCOUNT.email, 'x')).rejects.toMatchObject({code});
  });

  test('maps a failed request to network', async () => {
    server.signInWithPassword.mockRejectedValue(
      new TypeError('Network request failed'),
    );

    await expect(auth.signIn(ACCOUNT.email, 'x')).rejects.toMatchObject({
      code: 'network',
    });
  });

  test("maps a captive portal's page to network", async () => {
    server.signInWithPassword.mockResolvedValue(new Response('<html>'));

    await expect(auth.signIn(ACCOUNT.email, 'x')).rejects.toMatchObject({
      code: 'network',
    });
  });
});

describe('sendPasswordReset', () => {
  test.each(['EMAIL_NOT_FOUND', 'USER_DISABLED'])(
    'hides the server error %s',
    async serverError => {
      server.sendOobCode.mockResolvedValue(
        createAuthErrorResponse(serverError),
      );

      await expect(
        auth.sendPasswordReset(ACCOUNT.email),
      ).resolves.toBeUndefined();
    },
  );

  test('reports a failed request', async () => {
    server.sendOobCode.mockRejectedValue(
      new TypeError('Network request failed'),
    );

    await expect(auth.sendPasswordReset(ACCOUNT.email)).rejects.toMatchObject({
      code: 'network',
    });
  });
});
