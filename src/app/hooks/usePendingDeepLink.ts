import {useCallback, useEffect, useState} from 'react';

import type {LinkingService} from '@/di';
import {ignoreError} from '@/shared/lib/ignoreError';

import {parseDeepLink, type DeepLink} from '../navigation/parseDeepLink';

/** Holds the latest deep link, across a sign-in, until `clearDeepLink` is called. */
export const usePendingDeepLink = (linking: LinkingService) => {
  const [deepLink, setDeepLink] = useState<DeepLink | null>(null);
  // A newer link can arrive while `handledLink` is being opened.
  const clearDeepLink = useCallback(
    (handledLink: DeepLink) =>
      setDeepLink(current => (current === handledLink ? null : current)),
    [],
  );

  useEffect(() => {
    const handleUrl = (url: string | null) => {
      if (url) {
        setDeepLink(parseDeepLink(url));
      }
    };
    linking.getInitialUrl().then(handleUrl).catch(ignoreError);
    return linking.subscribeToUrls(handleUrl);
  }, [linking]);

  return {deepLink, clearDeepLink};
};

export type PendingDeepLink = ReturnType<typeof usePendingDeepLink>;
