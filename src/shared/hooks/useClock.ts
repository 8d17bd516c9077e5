import {millisecondsInMinute} from 'date-fns/constants';
import {useCallback, useSyncExternalStore} from 'react';

import {useSession} from '../session';
import {useIsScreenVisible} from './useIsScreenVisible';

const SAMPLE_INTERVAL_MS = 250;

/**
 * Derives a value from the server clock. The component renders again only when
 * that value changes, and no timer runs while its screen is hidden.
 */
export const useClockValue = <Value extends string | number | boolean | null>(
  selectValue: (nowMs: number) => Value,
): Value => {
  const {serverClock} = useSession();
  const isVisible = useIsScreenVisible();

  const subscribe = useCallback(
    (onChange: () => void) => {
      if (!isVisible) {
        return () => {};
      }
      const timer = setInterval(onChange, SAMPLE_INTERVAL_MS);
      const unsubscribeFromJumps = serverClock.subscribeToJumps(onChange);
      return () => {
        clearInterval(timer);
        unsubscribeFromJumps();
      };
    },
    [isVisible, serverClock],
  );

  return useSyncExternalStore(subscribe, () =>
    selectValue(serverClock.getNowMs()),
  );
};

/** The server's Unix time in milliseconds, rounded down to the minute. */
export const useCurrentMinuteMs = (): number =>
  useClockValue(
    nowMs => Math.floor(nowMs / millisecondsInMinute) * millisecondsInMinute,
  );
