import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {createFakeServices} from '../../../test/support/app/createFakeServices';
import {LanyardApp} from '../LanyardApp';

const renderApp = async services => {
  render(<LanyardApp services={services} />);
  await screen.findByRole('button', {name: 'Sign in'});
};

const renderThrowingScreen = async services => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  // Guest Home throws a TypeError when it reads this.
  services.campus.publicLinks = undefined;
  await renderApp(services);
  fireEvent.press(screen.getByText('Continue as guest'));
};

const pressSubmitKey = label =>
  act(async () => {
    fireEvent(screen.getByLabelText(label), 'submitEditing');
  });

afterEach(() => jest.restoreAllMocks());

test('a screen that throws is replaced by a recovery screen with a retry', async () => {
  await renderThrowingScreen(createFakeServices());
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

test('a repeated deep link sends a guest to Sign-in again', async () => {
  const services = createFakeServices();
  await renderApp(services);
  const [openDeepLink] = services.linking.subscribeToUrls.mock.lastCall;
  act(() => openDeepLink('lanyard://id'));
  fireEvent.press(screen.getByText('Continue as guest'));

  act(() => openDeepLink('lanyard://id'));

  expect(screen.queryByText('Campus links')).toBeNull();
});

test('recovery does not reopen the launch link, whose screen may be the one that throws', async () => {
  const services = createFakeServices();
  await renderThrowingScreen(services);

  fireEvent.press(screen.getByText('Try again'));
  await screen.findByLabelText('University email');

  expect(services.linking.getInitialUrl).toHaveBeenCalledTimes(1);
});

test("the keyboard's submit key does not repeat a pending sign-in", async () => {
  const services = createFakeServices();
  services.auth.signIn.mockReturnValue(new Promise(() => {}));
  await renderApp(services);
  fireEvent.changeText(
    screen.getByLabelText('University email'),
    'maya@example.edu',
  );
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');

  await pressSubmitKey('Password');
  await pressSubmitKey('Password');

  expect(services.auth.signIn).toHaveBeenCalledTimes(1);
});

test("the keyboard's submit key does not repeat a pending password reset", async () => {
  const services = createFakeServices();
  services.auth.sendPasswordReset.mockReturnValue(new Promise(() => {}));
  await renderApp(services);
  fireEvent.changeText(
    screen.getByLabelText('University email'),
    'maya@example.edu',
  );
  fireEvent.press(screen.getByText('Set or reset password'));

  await pressSubmitKey('University email');
  await pressSubmitKey('University email');

  expect(services.auth.sendPasswordReset).toHaveBeenCalledTimes(1);
});
