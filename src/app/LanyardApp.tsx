import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {ServicesContext, type Services} from '@/di';
import {ThemeProvider} from '@/shared/design-system';
import {ignoreError} from '@/shared/lib/ignoreError';
import {createSessionManager, SessionManagerContext} from '@/shared/session';

import {usePendingDeepLink} from './hooks/usePendingDeepLink';
import {useQueryTriggers} from './hooks/useQueryTriggers';
import {SessionRouter} from './navigation/SessionRouter';
import {RecoveryScreen} from './screens/RecoveryScreen';

interface LanyardAppProps {
  services: Services;
}

export const LanyardApp = ({services}: LanyardAppProps) => {
  const [sessionManager] = useState(() => createSessionManager(services));
  // Outside the error boundary, so that a recovery does not reopen the launch link.
  const pendingDeepLink = usePendingDeepLink(services.linking);

  useQueryTriggers(services);
  useEffect(() => {
    sessionManager
      .restoreSession()
      .then(services.hideSplashScreen)
      .catch(ignoreError);
  }, [services, sessionManager]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider brandColors={services.campus.brandColors}>
            <SessionManagerContext value={sessionManager}>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <SessionRouter pendingDeepLink={pendingDeepLink} />
              </ErrorBoundary>
            </SessionManagerContext>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
