import '../../../test/native/support/nativeModules';

import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import {observeIsOnline} from '../observeIsOnline';

const emitNetworkState = state =>
  NetInfo.addEventListener.mock.lastCall[0](state);

test.each([
  [null, true],
  [true, true],
  [false, false],
])('maps isConnected %s to %s', (isConnected, expected) => {
  const isOnline = observeIsOnline();

  emitNetworkState({isConnected, isInternetReachable: false});

  expect(isOnline.getValue()).toBe(expected);
});

test('notifies only when the value changes', () => {
  const onChange = jest.fn();
  observeIsOnline().subscribe(onChange);

  emitNetworkState({isConnected: true});
  emitNetworkState({isConnected: false});
  emitNetworkState({isConnected: false});

  expect(onChange).toHaveBeenCalledTimes(1);
});

test("turns off NetInfo's reachability requests", () => {
  observeIsOnline();

  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test('reads the connection again when the app returns to the foreground', () => {
  observeIsOnline();
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  onAppStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
