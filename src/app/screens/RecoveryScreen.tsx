import type {FallbackProps} from 'react-error-boundary';

import {Button, MessageCard} from '@/shared/design-system';
import {useObservable} from '@/shared/hooks';
import {useSessionManager} from '@/shared/session';

import {CenteredPage} from './CenteredPage';

export const RecoveryScreen = ({resetErrorBoundary}: FallbackProps) => {
  const sessionManager = useSessionManager();
  const isSignedIn = useObservable(sessionManager).status === 'signedIn';

  const signOutAndReset = () => {
    sessionManager.signOut();
    resetErrorBoundary();
  };

  return (
    <CenteredPage>
      <MessageCard
        icon="bandage-outline"
        tone="amber"
        title="Something went wrong"
        message="Lanyard could not show this screen. Your card, tickets and bookings are safe."
        action={{label: 'Try again', onPress: resetErrorBoundary}}
      />
      {isSignedIn && (
        <Button
          label="Sign out and start over"
          variant="plain"
          tone="gray"
          onPress={signOutAndReset}
        />
      )}
    </CenteredPage>
  );
};
