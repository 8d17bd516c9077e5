import {findTourFaults} from './findTourFaults';
import {DEVICES} from '../../screenshots/devices';
import {TOURS} from '../../screenshots/tours';

const DEVICE = {...DEVICES['320x568-text200'], colorScheme: 'dark'} as const;

test.each(Object.entries(TOURS))(
  'the %s tour has no fault with 200% text in the dark theme',
  async (_tourName, tour) => {
    expect(await findTourFaults(tour, DEVICE)).toEqual([]);
  },
);
