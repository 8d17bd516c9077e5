import {demoCampusConfig} from '../config';

const {website, portal, support} = demoCampusConfig.publicLinks;

export const FACILITY_TABLES = {
  gates: [
    {id: 'dormitory', name: 'Dormitory', active: 'yes'},
    {id: 'gate-1', name: 'Gate 1', active: 'yes'},
    {id: 'gate-2', name: 'Gate 2', active: 'yes'},
    {id: 'gate-3', name: 'Gate 3', active: 'yes'},
    {id: 'gate-4', name: 'Gate 4', active: 'yes'},
    {id: 'library', name: 'Library', active: 'yes'},
    {id: 'sports-hall', name: 'Sports Hall', active: 'yes'},
    {id: 'west-service', name: 'West Service Gate', active: 'no'},
  ],
  courts: [
    {
      id: 'badminton',
      name: 'Sports Hall B',
      sport: 'Badminton',
      openHour: 8,
      closeHour: 21,
    },
    {
      id: 'basketball',
      name: 'Sports Hall A',
      sport: 'Basketball',
      openHour: 8,
      closeHour: 22,
    },
    {
      id: 'squash',
      name: 'Glass Court',
      sport: 'Squash',
      openHour: 6,
      closeHour: 24,
    },
    {
      id: 'tennis',
      name: 'Riverside Court',
      sport: 'Tennis',
      openHour: 7,
      closeHour: 21,
    },
  ],
  links: [
    {
      id: 'self-service',
      label: 'Self service',
      url: 'https://selfservice.alderbrook.example',
      audience: 'staff',
    },
    {id: 'website', label: 'Website', url: website, audience: 'all'},
    {id: 'portal', label: 'Portal', url: portal, audience: 'all'},
    {
      id: 'learning',
      label: 'Learning system',
      url: 'https://learn.alderbrook.example',
      audience: 'all',
    },
    {id: 'support', label: 'Support', url: support, audience: 'all'},
  ],
};
