import {resolveGateSelection} from '../gateSelection';

const ACTIVE_GATE = {id: 'gate-1', name: 'Gate 1', active: true};
const INACTIVE_GATE = {id: 'gate-2', name: 'Gate 2', active: false};

test.each([
  [undefined, {gate: undefined, warning: null}],
  ['gate-1', {gate: ACTIVE_GATE, warning: null}],
  [
    'gate-2',
    {gate: INACTIVE_GATE, warning: expect.stringContaining('not active')},
  ],
  [
    'gate-3',
    {gate: undefined, warning: expect.stringContaining('no longer listed')},
  ],
])('resolves the saved gate id %s', (savedGateId, expected) => {
  expect(
    resolveGateSelection([ACTIVE_GATE, INACTIVE_GATE], savedGateId),
  ).toEqual(expected);
});
