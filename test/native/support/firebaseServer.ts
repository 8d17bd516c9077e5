import {buildProfile} from '../../support/app/buildProfile';

export const ACCOUNT = {
  id: 'account-1',
  email: 'student@campus.example',
  password: 'correct-password',
  idToken: 'id-token-1',
  refreshedIdToken: 'id-token-2',
  refreshToken: 'refresh-token-1',
};

export const createAuthErrorResponse = message =>
  Response.json({error: {code: 400, message}}, {status: 400});

const createSignInResponse = () =>
  Response.json({
    localId: ACCOUNT.id,
    idToken: ACCOUNT.idToken,
    refreshToken: ACCOUNT.refreshToken,
    expiresIn: '3600',
  });

export const createTokenResponse = () =>
  Response.json({
    access_token: ACCOUNT.refreshedIdToken,
    refresh_token: ACCOUNT.refreshToken,
    expires_in: '3600',
  });

const createProfileResponse = () =>
  Response.json({
    result: buildProfile({user: {id: ACCOUNT.id, email: ACCOUNT.email}}),
  });

/** Answers the real SDKs' requests. Each endpoint is a mock that a test can override. */
export const mockFirebaseServer = () => {
  const endpoints = {
    signInWithPassword: jest.fn(async () => createSignInResponse()),
    lookup: jest.fn(async () =>
      Response.json({users: [{localId: ACCOUNT.id, email: ACCOUNT.email}]}),
    ),
    sendOobCode: jest.fn(async () => Response.json({email: ACCOUNT.email})),
    token: jest.fn(async () => createTokenResponse()),
    getProfile: jest.fn(async () => createProfileResponse()),
    getTickets: jest.fn(async () => Response.json({result: {tickets: []}})),
    issueToken: jest.fn(async () =>
      Response.json({
        result: {token: 'access-token', issuedAt: 0, expiresAt: 60},
      }),
    ),
    listCourts: jest.fn(async () => Response.json({result: {courts: []}})),
  };

  jest.spyOn(global, 'fetch').mockImplementation((url, options) => {
    const [urlWithoutQuery] = url.split('?');
    const endpointName = urlWithoutQuery.split(/[/:]/).at(-1);
    return endpoints[endpointName](url, options);
  });

  return endpoints;
};
