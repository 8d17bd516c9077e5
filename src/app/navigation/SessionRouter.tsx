import {QueryClientProvider} from '@tanstack/react-query';

import {useObservable} from '@/shared/hooks';
import {SessionContext, useSessionManager} from '@/shared/session';

import {NavigationRoot} from './NavigationRoot';
import {PublicNavigator} from './PublicNavigator';
import {RoleGuard} from './RoleGuard';
import type {PendingDeepLink} from '../hooks/usePendingDeepLink';

interface SessionRouterProps {
  pendingDeepLink: PendingDeepLink;
}

/** Protected screens exist only inside a session, so no guest can reach one. */
export const SessionRouter = ({pendingDeepLink}: SessionRouterProps) => {
  const state = useObservable(useSessionManager());

  switch (state.status) {
    case 'restoring':
      // The splash screen is still showing.
      return null;
    case 'signedOut':
      return (
        <NavigationRoot>
          <PublicNavigator deepLink={pendingDeepLink.deepLink} />
        </NavigationRoot>
      );
    case 'signedIn':
      return (
        <SessionContext value={state.session}>
          <QueryClientProvider client={state.session.queryClient}>
            <NavigationRoot>
              <RoleGuard {...pendingDeepLink} />
            </NavigationRoot>
          </QueryClientProvider>
        </SessionContext>
      );
  }
};
