/**
 * @jest-environment ./test/native/support/environment.js
 */
import {RefusalError} from '@/di';
import {REFUSALS} from '@contract';

import {
  ACCOUNT,
  createAuthErrorResponse,
  createTokenResponse,
  mockFirebaseServer,
} from '../../../test/native/support/firebaseServer';
import {
  getAccountId,
  launchApp,
  launchSignedIn,
  waitForMs,
} from '../../../test/native/support/phone';

const ID_TOKEN_LIFETIME_MS = 3_600_000;

let server;

beforeEach(() => {
  server = mockFirebaseServer();
});

const listCourts = ({functions}) => functions.callFunction('listCourts', {});

const getRejection = services =>
  listCourts(services).then(
    () => Promise.reject(new Error('Expected listCourts to reject')),
    error => error,
  );

const answerWithError = (httpStatus, error) =>
  server.listCourts.mockResolvedValueOnce(
    Response.json({error}, {status: httpStatus}),
  );

const expireIdToken = () => jest.advanceTimersByTime(ID_TOKEN_LIFETIME_MS);

test('resolves with the reply', async () => {
  expect(await listCourts(await launchSignedIn())).toEqual({courts: []});
});

test("calls the campus's region under React Native's URL class", async () => {
  const {URL: ReactNativeUrl} = jest.requireActual(
    'react-native/Libraries/Blob/URL',
  );
  const urlSpy = jest
    .spyOn(global, 'URL')
    .mockImplementation(url => new ReactNativeUrl(url));
  const services = await launchSignedIn();
  urlSpy.mockRestore();

  await listCourts(services);

  const [url] = server.listCourts.mock.lastCall;
  expect(url).toBe(
    'https://europe-west1-demo-campus.cloudfunctions.net/listCourts',
  );
});

test('uses a new ID token after the server rejects one', async () => {
  const services = await launchSignedIn();
  answerWithError(401, {status: 'UNAUTHENTICATED', message: 'Unauthenticated'});
  await getRejection(services);

  await listCourts(services);

  const [, {headers}] = server.listCourts.mock.lastCall;
  expect(headers.Authorization).toBe(`Bearer ${ACCOUNT.refreshedIdToken}`);
});

describe('is a refusal', () => {
  test('when the server gives a reason', async () => {
    const reason = REFUSALS.cardSuspended;
    answerWithError(403, {
      status: 'PERMISSION_DENIED',
      message: reason,
      details: {reason},
    });

    const error = await getRejection(await launchSignedIn());

    expect(error).toBeInstanceOf(RefusalError);
    expect(error.message).toBe(reason);
  });

  test('when nobody is signed in', async () => {
    const error = await getRejection(await launchApp());

    expect(error).toBeInstanceOf(RefusalError);
    expect(error.message).toBe(REFUSALS.signInRequired);
  });

  test.each([
    'USER_DISABLED',
    'USER_NOT_FOUND',
    'TOKEN_EXPIRED',
    'INVALID_REFRESH_TOKEN',
  ])('when the token refresh fails with %s', async serverError => {
    const services = await launchSignedIn();
    expireIdToken();
    server.token.mockResolvedValue(createAuthErrorResponse(serverError));

    const error = await getRejection(services);

    expect(error).toBeInstanceOf(RefusalError);
    expect(error.message).toBe(REFUSALS.sessionRevoked);
  });
});

describe('is not a refusal', () => {
  test('when the function crashes', async () => {
    answerWithError(500, {status: 'INTERNAL', message: 'INTERNAL'});

    expect(await getRejection(await launchSignedIn())).not.toBeInstanceOf(
      RefusalError,
    );
  });

  test('when the server is unreachable', async () => {
    server.listCourts.mockRejectedValue(
      new TypeError('Network request failed'),
    );

    expect(await getRejection(await launchSignedIn())).not.toBeInstanceOf(
      RefusalError,
    );
  });

  test('when the token refresh meets a network fault', async () => {
    const services = await launchSignedIn();
    expireIdToken();
    server.token.mockRejectedValue(new TypeError('Network request failed'));

    expect(await getRejection(services)).not.toBeInstanceOf(RefusalError);
    expect(server.listCourts).not.toHaveBeenCalled();
    expect(await getAccountId(services)).toBe(ACCOUNT.id);
  });

  test("when a signed-in user's request arrived without a token", async () => {
    const reason = REFUSALS.signInRequired;
    answerWithError(401, {
      status: 'UNAUTHENTICATED',
      message: reason,
      details: {reason},
    });

    expect(await getRejection(await launchSignedIn())).not.toBeInstanceOf(
      RefusalError,
    );
  });
});

describe('never sends a request that waited 8 s', () => {
  const expectRequestDropped = async services => {
    const rejection = getRejection(services);
    await jest.advanceTimersByTimeAsync(60_000);

    expect((await rejection).message).toMatch('listCourts was not sent');
    expect(server.listCourts).not.toHaveBeenCalled();
  };

  test('for a token refresh', async () => {
    const services = await launchSignedIn();
    expireIdToken();
    server.token.mockImplementation(() =>
      waitForMs(8000).then(createTokenResponse),
    );

    await expectRequestDropped(services);
  });

  test("for Auth's start-up", async () => {
    await launchSignedIn();
    server.lookup.mockImplementation(() => waitForMs(120_000));

    await expectRequestDropped(await launchApp());
  });
});
