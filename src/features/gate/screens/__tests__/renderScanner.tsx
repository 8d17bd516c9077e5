import {fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';

import {LanyardApp} from '@/app';

import {buildProfile} from '../../../../../test/support/app/buildProfile';
import {createFakeServices} from '../../../../../test/support/app/createFakeServices';
import {SCANNED_AT, UTC_OFFSETS} from '../../model/__tests__/builders';

const PROFILE = buildProfile({
  user: {id: 'officer', role: 'staff', fullName: 'Daniel Reyes'},
  gates: [{id: 'gate-1', name: 'Gate 1', active: true}],
  serverTime: SCANNED_AT,
  utcOffsets: UTC_OFFSETS,
});

/** Opens the scanner as an officer at Gate 1. `verifyScan` answers each scan. */
export const renderScanner = async verifyScan => {
  const handlers = {getProfile: async () => PROFILE, verifyScan};
  const services = {
    ...createFakeServices(),
    functions: {
      // The other callables never answer.
      callFunction: (name, request) =>
        handlers[name]?.(request) ?? new Promise(() => {}),
    },
    camera: {
      useCameraAccess: () => ({status: 'granted', hasTorch: false}),
      Viewfinder: props => <View testID="viewfinder" {...props} />,
    },
    haptics: {playFeedback: jest.fn()},
  };
  services.storage.items.set('lanyard/accountId', 'officer');
  services.storage.items.set('lanyard/accounts/officer/gateId', '"gate-1"');

  render(<LanyardApp services={services} />);
  fireEvent.press(await screen.findByText('Scan'));
  await screen.findByTestId('viewfinder');
  return services;
};
