import {StyleSheet, View} from 'react-native';

import {AppText, Button, CORNERS, SPACE} from '@/shared/design-system';

import {CAMERA_SCRIM} from './cameraScrim';
import type {ScannerState} from '../../hooks/useScanner';
import {useSelectedGate} from '../../hooks/useSelectedGate';

const getHint = (scanner: ScannerState, hasGate: boolean) => {
  if (!hasGate) {
    return {
      message: 'Scanning starts once you have a gate',
      action: {label: 'Choose a gate', onPress: scanner.openGateSheet},
    };
  }
  if (scanner.isRepeatInView) {
    return {
      message: 'You just scanned this code',
      action: {label: 'Scan it again', onPress: scanner.allowRepeat},
    };
  }
  return {message: 'Point at an ID, ticket or guest pass'};
};

interface ScannerHintProps {
  scanner: ScannerState;
}

export const ScannerHint = ({scanner}: ScannerHintProps) => {
  const {gate} = useSelectedGate();
  const {message, action} = getHint(scanner, gate !== undefined);

  return (
    <View style={styles.hint}>
      <AppText
        aria-live="polite"
        variant="bodySmall"
        weight="semiBold"
        color="white"
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} variant="inverse" isCompact />}
    </View>
  );
};

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    backgroundColor: CAMERA_SCRIM,
    borderRadius: CORNERS.sheet,
    gap: SPACE.sm,
    maxWidth: '100%',
    padding: SPACE.sm,
  },
  message: {paddingHorizontal: SPACE.sm},
});
