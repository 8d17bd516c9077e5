import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';

import type {Services} from '@/di';
import {useObservable} from '@/shared/hooks';

/** Makes queries refetch when the app resumes and when the network returns. */
export const useQueryTriggers = (services: Services) => {
  const isForeground = useObservable(services.isForeground);
  const isOnline = useObservable(services.isOnline);

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
};
