import {findTourFaults} from './findTourFaults';
import {DEVICES} from '../../screenshots/devices';
import {TOURS} from '../../screenshots/tours';

const DEVICE = {...DEVICES['320x568'], colorScheme: 'light'} as const;

test.each(Object.entries(TOURS))(
  'the %s tour has no fault at 320×568 in the light theme',
  async (_tourName, tour) => {
    expect(await findTourFaults(tour, DEVICE)).toEqual([]);
  },
);
