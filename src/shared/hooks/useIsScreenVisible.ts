import {useIsFocused} from '@react-navigation/native';

import {useServices} from '@/di';

import {useObservable} from './useObservable';

export const useIsScreenVisible = (): boolean => {
  const isFocused = useIsFocused();
  const isForeground = useObservable(useServices().isForeground);
  return isFocused && isForeground;
};
