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
import {splashModule} from '../../../test/native/support/nativeModules';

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
  jest.useFakeTimers();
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
