import {campusConfig} from '@campus';
import type {CampusConfig} from '@contract';

import {PROJECT_ID} from '../emulators/settings';

export const demoCampusConfig: CampusConfig = {
  ...campusConfig,
  name: 'Alderbrook University',
  publicLinks: {
    website: 'https://www.alderbrook.example',
    portal: 'https://portal.alderbrook.example',
    support: 'https://support.alderbrook.example',
  },
  firebase: {
    apiKey: 'demo-api-key',
    projectId: PROJECT_ID,
    region: campusConfig.firebase.region,
  },
};
