import type {CampusConfig} from '@contract';

/** All that a university changes. See docs/deployment.md. */
export const campusConfig: CampusConfig = {
  name: '',
  timeZone: 'UTC',
  brandColors: {
    light: {color: '#047857', tint: '#ECFDF5'},
    dark: {color: '#34D399', tint: '#0B2F26'},
  },
  publicLinks: {website: '', portal: '', support: ''},
  firebase: {apiKey: '', projectId: '', region: 'us-central1'},
};
