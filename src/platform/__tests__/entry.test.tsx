/**
 * @jest-environment ./test/native/support/environment.js
 */
import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {getApps} from 'firebase/app';
import {AppRegistry, Linking} from 'react-native';

import {campusConfig} from '@campus';

import {filledCampusConfig} from '../../../test/native/support/campusConfig';
import {
  ACCOUNT,
  mockFirebaseServer,
} from '../../../test/native/support/firebaseServer';
import {
  brightnessLevels,
  splashModule,
} from '../../../test/native/support/nativeModules';
import '../../../test/native/support/phone';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

require('../../../index');

const renderEntry = (overrides = {}) => {
  Object.assign(campusConfig, filledCampusConfig, overrides);
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Lanyard',
  );
  const App = getComponent();
  render(<App />);
};

beforeEach(() => {
  splashModule.hide.mockClear();
});

test('names the unfilled campus settings', async () => {
  renderEntry({timeZone: 'UTC'});

  expect(await screen.findByText(/timeZone/)).toBeOnTheScreen();
});

test.each([
  ['filled', {}],
  ['unfilled', {name: ''}],
])('hides the splash screen when the settings are %s', async (_, overrides) => {
  renderEntry(overrides);

  await waitFor(() => expect(splashModule.hide).toHaveBeenCalled());
});

test('lets a guest open a public link without starting Firebase', async () => {
  Linking.openURL.mockResolvedValue(undefined);
  renderEntry();

  await userEvent.press(await screen.findByText('Continue as guest'));
  await userEvent.press(await screen.findByText('Support'));

  expect(Linking.openURL).toHaveBeenCalledWith(
    filledCampusConfig.publicLinks.support,
  );
  expect(getApps()).toEqual([]);
});

test('signs a student in and raises the brightness on the ID', async () => {
  mockFirebaseServer();
  renderEntry();

  await userEvent.paste(
    await screen.findByLabelText('University email'),
    ACCOUNT.email,
  );
  await userEvent.paste(screen.getByLabelText('Password'), ACCOUNT.password);
  await userEvent.press(screen.getByRole('button', {name: 'Sign in'}));
  await userEvent.press(await screen.findByText('ID'));

  await waitFor(() => expect(brightnessLevels.system).toBe(1));
});
