import {StyleSheet} from 'react-native';

import {AppText} from '@/shared/design-system';
import {useClockValue} from '@/shared/hooks';

import type {Countdown} from '../hooks/useRotatingToken';

const PREFIXES = {refresh: 'New code in', expiry: 'Valid for'};

interface CountdownLabelProps {
  countdown: Countdown;
}

/** A leaf component, so each second renders this text and nothing else. */
export const CountdownLabel = ({
  countdown: {target, endsAtMs},
}: CountdownLabelProps) => {
  const remainingSeconds = useClockValue(nowMs =>
    Math.max(Math.ceil((endsAtMs - nowMs) / 1000), 0),
  );

  return (
    <AppText
      role="timer"
      variant="bodySmall"
      color="secondary"
      isTabular
      maxFontSizeMultiplier={1.7}
      style={styles.label}>
      {remainingSeconds > 0
        ? `${PREFIXES[target]} ${remainingSeconds} s`
        : 'Renewing…'}
    </AppText>
  );
};

const styles = StyleSheet.create({
  label: {flexShrink: 1},
});
