import {StyleSheet} from 'react-native';

import {AppText} from '@/shared/design-system';
import {useClockValue} from '@/shared/hooks';

interface CountdownLabelProps {
  /** On the server clock. */
  endsAtMs: number;
}

/** A leaf component, so each second renders this text and nothing else. */
export const CountdownLabel = ({endsAtMs}: CountdownLabelProps) => {
  const remainingSeconds = useClockValue(nowMs =>
    Math.max(Math.ceil((endsAtMs - nowMs) / 1000), 0),
  );

  return (
    <AppText
      role="timer"
      variant="bodySmall"
      color="secondary"
      isTabular
      style={styles.label}>
      {remainingSeconds > 0
        ? `New code in ${remainingSeconds} s`
        : 'Getting a new code…'}
    </AppText>
  );
};

const styles = StyleSheet.create({
  label: {flexShrink: 1},
});
