import {QueryClientProvider} from '@tanstack/react-query';

import {useObservable} from '@/shared/hooks';
import {SessionContext, useSessionManager} from '@/shared/session';

import {NavigationRoot} from './NavigationRoot';
import {PublicNavigator} from './PublicNavigator';
import {RoleGuard} from './RoleGuard';
import {usePendingDeepLink} from '../hooks/usePendingDeepLink';

/** Protected screens exist only inside a session, so no guest can reach one. */
export const SessionRouter = () => {
  const state = useObservable(useSessionManager());
  const pendingDeepLink = usePendingDeepLink();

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
