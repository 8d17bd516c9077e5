import {QueryFallback} from '@/shared/components';
import {Button} from '@/shared/design-system';
import type {CallableQuery} from '@/shared/hooks';
import {useSessionManager} from '@/shared/session';

import {CenteredPage} from './CenteredPage';

interface ProfileLoadingScreenProps {
  query: CallableQuery<unknown>;
}

export const ProfileLoadingScreen = ({query}: ProfileLoadingScreenProps) => {
  const sessionManager = useSessionManager();

  return (
    <CenteredPage>
      <QueryFallback
        query={query}
        errorTitle="Couldn't load your profile"
        skeletonHeights={[120, 88, 88]}
      />
      {query.error && (
        <Button
          label="Sign out"
          variant="plain"
          tone="gray"
          onPress={() => sessionManager.signOut()}
        />
      )}
    </CenteredPage>
  );
};
