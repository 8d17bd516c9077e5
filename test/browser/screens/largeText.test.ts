import {findFlowFaults} from './findFlowFaults';
import {DEVICES} from '../../screenshots/devices';
import {FLOWS} from '../../screenshots/flows';

const DEVICE = {...DEVICES['320x568-text200'], colorScheme: 'dark'} as const;

test.each(Object.entries(FLOWS))(
  'the %s flow has no fault with 200% text in the dark theme',
  async (_flowName, flow) => {
    expect(await findFlowFaults(flow, DEVICE)).toEqual([]);
  },
);
