import {findFlowFaults} from './findFlowFaults';
import {DEVICES} from '../../screenshots/devices';
import {FLOWS} from '../../screenshots/flows';

const DEVICE = {...DEVICES['320x568'], colorScheme: 'light'} as const;

test.each(Object.entries(FLOWS))(
  'the %s flow has no fault at 320×568 in the light theme',
  async (_flowName, flow) => {
    expect(await findFlowFaults(flow, DEVICE)).toEqual([]);
  },
);
