import {useSyncExternalStore} from 'react';

import type {Observable} from '@/di';

export const useObservable = <Value>(observable: Observable<Value>): Value =>
  useSyncExternalStore(observable.subscribe, observable.getValue);
