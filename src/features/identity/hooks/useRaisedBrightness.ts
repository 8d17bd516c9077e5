import {useEffect} from 'react';

import {useServices} from '@/di';
import {useIsScreenVisible} from '@/shared/hooks';
import {ignoreError} from '@/shared/lib/ignoreError';

export const useRaisedBrightness = (isEnabled: boolean) => {
  const {brightness} = useServices();
  const isRaised = useIsScreenVisible() && isEnabled;

  useEffect(() => {
    if (!isRaised) {
      return;
    }
    brightness.raiseBrightness().catch(ignoreError);
    return () => {
      brightness.restoreBrightness().catch(ignoreError);
    };
  }, [brightness, isRaised]);
};
