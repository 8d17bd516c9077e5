import {campusConfig} from '@campus';
import type {CampusConfig} from '@contract';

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
    projectId: 'demo-lanyard',
    region: campusConfig.firebase.region,
  },
};
