/** Covers the phone behaviour that the browser tests cannot observe. */
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler, Platform} from 'react-native';

import {CALLABLES} from '@contract';

import {renderScanner} from './renderScanner';
import {
  buildDenial,
  buildGrant,
  buildToken,
} from '../../model/__tests__/builders';
import {REPEAT_TIMEOUT_MS} from '../../model/decodeFilter';

const TOKEN = buildToken('ticket1');

const getViewfinder = () => screen.getByTestId('viewfinder');

const advanceTimers = (durationMs = 0) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const decodeFrame = async text => {
  fireEvent(getViewfinder(), 'decode', text);
  await advanceTimers();
};

/** Calls the listeners newest first until one handles the press, as Android does. */
const mockAndroidBackButton = () => {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  return async () => {
    await act(async () =>
      [...listeners].reverse().some(listener => listener()),
    );
    await advanceTimers();
  };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['success', /^Granted\. Student ID\. Maya Okafor/, async () => buildGrant()],
  ['error', /^Denied\. Invalid code/, async () => buildDenial()],
  [
    'warning',
    /No connection – cannot verify/,
    () => Promise.reject(new Error('reset')),
  ],
])(
  'plays the %s haptic once and announces %s',
  async (haptic, announcement, verifyScan) => {
    const {haptics} = await renderScanner(verifyScan);

    await decodeFrame(TOKEN);
    await decodeFrame(TOKEN);

    expect(haptics.playFeedback.mock.calls).toEqual([[haptic]]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(announcement),
    );
  },
);

test('sends over-long text as a request that the server accepts', async () => {
  await renderScanner(async request => {
    CALLABLES.verifyScan.request.parse(request);
    return buildDenial();
  });

  await decodeFrame('x'.repeat(20_000));

  expect(screen.getByText('Invalid code')).toBeOnTheScreen();
});

test('keeps the same camera active under a result', async () => {
  await renderScanner(async () => buildGrant());
  const viewfinder = getViewfinder();

  await decodeFrame(TOKEN);

  expect(screen.getByText('Granted')).toBeOnTheScreen();
  expect(viewfinder).toBeOnTheScreen();
  expect(viewfinder).toHaveProp('isActive', true);
});

test('stops the camera while the app is in the background', async () => {
  const {isForeground} = await renderScanner();

  act(() => isForeground.setValue(false));

  expect(getViewfinder()).toHaveProp('isActive', false);
});

test('explains a camera error', async () => {
  await renderScanner();

  fireEvent(getViewfinder(), 'error', new Error('camera is in use'));

  expect(screen.getByText('The camera stopped')).toBeOnTheScreen();
});

test('restarts a failed camera on Try again', async () => {
  await renderScanner();
  fireEvent(getViewfinder(), 'error', new Error('camera is in use'));

  fireEvent.press(screen.getByText('Try again'));

  expect(getViewfinder()).toBeOnTheScreen();
});

test('stops offering a repeat once the code has left the view', async () => {
  await renderScanner(async () => buildGrant());
  await decodeFrame(TOKEN);
  fireEvent.press(screen.getByText('Scan next'));
  await advanceTimers();
  await decodeFrame(TOKEN);
  expect(screen.getByText('Scan it again')).toBeOnTheScreen();

  await advanceTimers(REPEAT_TIMEOUT_MS);

  expect(screen.queryByText('Scan it again')).toBeNull();
});

test('a double tap on Scan next does not discard the next verdict', async () => {
  await renderScanner(async ({token}) =>
    token === TOKEN ? buildGrant() : buildDenial(),
  );
  await decodeFrame('not a token');

  fireEvent.press(screen.getByText('Scan next'));
  fireEvent(getViewfinder(), 'decode', TOKEN);
  fireEvent.press(screen.getByText('Scan next'));
  await advanceTimers();
  await decodeFrame(TOKEN);

  expect(screen.getByText('Granted')).toBeOnTheScreen();
});

test("Android's back button closes the result, and then the scanner", async () => {
  const pressBack = mockAndroidBackButton();
  await renderScanner(async () => buildGrant());
  await decodeFrame(TOKEN);

  await pressBack();
  expect(screen.getByText('Manual entry')).toBeOnTheScreen();

  await pressBack();
  expect(screen.getByText("Today's scans")).toBeOnTheScreen();
});

test("Android's back button does not discard a scan that awaits its verdict", async () => {
  const pressBack = mockAndroidBackButton();
  await renderScanner(() => new Promise(() => {}));
  await decodeFrame(TOKEN);

  await pressBack();

  expect(screen.getByText('Checking…')).toBeOnTheScreen();
});
