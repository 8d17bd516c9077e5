import {PROJECT_ID} from '../../../dev/emulators/settings';

const getProjectUrl = (host: string | undefined, projectId: string) =>
  `http://${host}/emulator/v1/projects/${projectId}`;

export const deleteAllDocuments = (projectId: string) =>
  fetch(
    `${getProjectUrl(process.env.FIRESTORE_EMULATOR_HOST, projectId)}/databases/(default)/documents`,
    {method: 'DELETE'},
  );

export const deleteAllAccounts = (projectId: string) =>
  fetch(
    `${getProjectUrl(process.env.FIREBASE_AUTH_EMULATOR_HOST, projectId)}/accounts`,
    {method: 'DELETE', headers: {Authorization: 'Bearer owner'}},
  );

/** Returns the code in the reset mail that Auth would have sent to `email`, if any. */
export const findPasswordResetCode = async (email: string) => {
  const response = await fetch(
    `${getProjectUrl(process.env.FIREBASE_AUTH_EMULATOR_HOST, PROJECT_ID)}/oobCodes`,
  );
  const {oobCodes} = await response.json();
  return oobCodes.find(mail => mail.email === email)?.oobCode;
};
