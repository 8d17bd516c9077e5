export const HOST = '127.0.0.1';

export const PROJECT_ID = 'demo-lanyard';

export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  preview: 5173,
};
