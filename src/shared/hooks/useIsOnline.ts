import {useServices} from '@/di';

import {useObservable} from './useObservable';

export const useIsOnline = (): boolean => useObservable(useServices().isOnline);
