import {Screen} from '@/shared/components';
import {FIXED_COLORS} from '@/shared/design-system';

import {GateRow} from '../components/GateRow';
import {LogFailureBanner} from '../components/LogFailureBanner';
import {LookupForm} from '../components/manual/LookupForm';
import {PersonReview} from '../components/manual/PersonReview';
import {PendingResult} from '../components/result/PendingResult';
import {ScanResult} from '../components/result/ScanResult';
import {useManualEntry} from '../hooks/useManualEntry';

export const ManualEntryScreen = () => {
  const manualEntry = useManualEntry();
  const {person, hasGate, verification} = manualEntry;

  if (verification.isPending) {
    return <PendingResult backgroundColor={FIXED_COLORS.slate} />;
  }
  if (verification.outcome) {
    return (
      <ScanResult
        key={verification.attemptKey}
        outcome={verification.outcome}
        closeLabel="Done"
        onClose={manualEntry.closeResult}
        onRetry={verification.retryRequest}
      />
    );
  }
  return (
    <Screen title="Manual entry" hasBackButton>
      <LogFailureBanner />
      {(!person || !hasGate) && <GateRow />}
      {person ? (
        <PersonReview person={person} manualEntry={manualEntry} />
      ) : (
        <LookupForm manualEntry={manualEntry} />
      )}
    </Screen>
  );
};
