export const filledCampusConfig = {
  ...jest.requireActual('@campus').campusConfig,
  name: 'Example University',
  timeZone: 'Europe/Berlin',
  publicLinks: {
    website: 'https://www.campus.example',
    portal: 'https://portal.campus.example',
    support: 'https://support.campus.example',
  },
  firebase: {
    apiKey: 'api-key',
    projectId: 'demo-campus',
    region: 'europe-west1',
  },
};
