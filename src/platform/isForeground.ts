import {AppState} from 'react-native';

import type {Observable} from '@/di';

/**
 * iOS's `inactive` counts as not in the foreground, because it is the last
 * state in which an app may restore the screen brightness.
 */
export const isForeground: Observable<boolean> = {
  getValue: () =>
    AppState.currentState !== 'background' &&
    AppState.currentState !== 'inactive',
  subscribe: onChange => {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};
