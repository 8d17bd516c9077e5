import {Notice} from '@/shared/design-system';
import {useIsOnline, useProfile} from '@/shared/hooks';

import {useSelectedGate} from '../../hooks/useSelectedGate';
import {OFFICER_SUSPENDED_MESSAGE} from '../../model/describeOutcome';
import {LogFailureBanner} from '../LogFailureBanner';

/** Warns before a scan of whatever would make it fail. */
export const ScannerNotices = () => {
  const {user} = useProfile();
  const {warning} = useSelectedGate();
  const isOnline = useIsOnline();

  return (
    <>
      {!user.isCardActive && (
        <Notice kind="error" message={OFFICER_SUSPENDED_MESSAGE} />
      )}
      {!isOnline && (
        <Notice
          kind="warning"
          icon="cloud-offline"
          message="Offline. Scanning needs a connection."
        />
      )}
      {warning !== null && <Notice kind="warning" message={warning} />}
      <LogFailureBanner />
    </>
  );
};
