import type {CallableName, ReplyOf, RequestOf} from '@contract';

export type Call = <Name extends CallableName>(
  name: Name,
  request?: RequestOf<Name>,
) => Promise<ReplyOf<Name>>;

/**
 * Returns a client for the callable protocol, signed out without `idToken`. A
 * failed call rejects with `{code, message, details}`, such as code `not-found`.
 */
export const createCall =
  (functionsUrl: string, idToken?: string): Call =>
  async (name, request) => {
    const response = await fetch(`${functionsUrl}/${name}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(idToken && {Authorization: `Bearer ${idToken}`}),
      },
      body: JSON.stringify({data: request ?? null}),
    });
    const {result, error} = JSON.parse(await response.text());
    if (error) {
      throw Object.assign(new Error(error.message), {
        code: error.status.toLowerCase().replaceAll('_', '-'),
        details: error.details,
      });
    }
    return result;
  };

/** Signs in to the Auth emulator and returns the ID token. */
export const fetchIdToken = async (
  email: string,
  password: string,
): Promise<string> => {
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({email, password, returnSecureToken: true}),
    },
  );
  const {idToken, error} = JSON.parse(await response.text());
  if (error) {
    throw new Error(`Signing in as ${email} failed with ${error.message}`);
  }
  return idToken;
};

/** Makes the request that the pass page makes when `link` is opened. */
export const fetchPassView = async (link: string) => {
  const [pageUrl = '', linkSecret] = link.split('#');
  const response = await fetch(pageUrl, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({linkSecret}),
  });
  return response.json();
};
