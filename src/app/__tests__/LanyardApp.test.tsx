import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {createFakeServices} from '../../../test/support/app/createFakeServices';
import {LanyardApp} from '../LanyardApp';

const renderApp = async services => {
  render(<LanyardApp services={services} />);
  await screen.findByRole('button', {name: 'Sign in'});
};

afterEach(() => jest.restoreAllMocks());

test('a screen that throws is replaced by a recovery screen that leads back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  // Guest Home throws a TypeError when it reads this.
  services.campus.publicLinks = undefined;
  await renderApp(services);

  fireEvent.press(screen.getByText('Continue as guest'));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByLabelText('University email')).toBeOnTheScreen();
});

test('Sign-in collapses its hero while the keyboard is open', async () => {
  await renderApp(createFakeServices());
  expect(screen.getByText('Test University')).toBeOnTheScreen();

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 300}}),
  );

  expect(screen.queryByText('Test University')).toBeNull();
});
