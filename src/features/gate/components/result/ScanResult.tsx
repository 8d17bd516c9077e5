import {useIsFocused} from '@react-navigation/native';

import {Button} from '@/shared/design-system';
import {useHardwareBack} from '@/shared/hooks';

import {GrantedResult} from './GrantedResult';
import {ResultLayout} from './ResultLayout';
import {isRetryable, type ScanOutcome} from '../../model/scanOutcome';

interface ScanResultProps {
  outcome: ScanOutcome;
  closeLabel: string;
  onClose: () => void;
  onRetry: () => void;
}

export const ScanResult = ({
  outcome,
  closeLabel,
  onClose,
  onRetry,
}: ScanResultProps) => {
  useHardwareBack(useIsFocused(), onClose);
  const canRetry = isRetryable(outcome);
  const closeButton = (
    <Button
      label={closeLabel}
      variant={canRetry ? 'inverseTinted' : 'inverse'}
      onPress={onClose}
    />
  );

  if (outcome.result === 'granted') {
    return <GrantedResult grant={outcome} closeButton={closeButton} />;
  }
  return (
    <ResultLayout outcome={outcome}>
      {canRetry && (
        <Button
          label="Try again"
          icon="refresh"
          variant="inverse"
          onPress={onRetry}
        />
      )}
      {closeButton}
    </ResultLayout>
  );
};
