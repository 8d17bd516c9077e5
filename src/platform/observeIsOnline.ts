import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import {createListeners, type Observable} from '@/di';

/** Follows the connection for the life of the app. Unknown counts as online. */
export const observeIsOnline = (): Observable<boolean> => {
  const listeners = createListeners();
  let isOnline = true;

  // The default reachability check polls a Google host, for guests too.
  NetInfo.configure({reachabilityShouldRun: () => false});

  NetInfo.addEventListener(({isConnected}) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      listeners.notifyAll();
    }
  });

  // iOS delivers no network events to an app in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });

  return {getValue: () => isOnline, subscribe: listeners.subscribe};
};
