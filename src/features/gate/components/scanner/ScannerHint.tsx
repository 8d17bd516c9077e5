import {StyleSheet, View} from 'react-native';

import {AppText, CORNERS, SPACE} from '@/shared/design-system';

import {CAMERA_SCRIM} from './overlayStyles';
import {useSelectedGate} from '../../hooks/useSelectedGate';

interface ScannerHintProps {
  isRepeatInView: boolean;
}

export const ScannerHint = ({isRepeatInView}: ScannerHintProps) => {
  const {gate} = useSelectedGate();
  const scanningHint = isRepeatInView
    ? 'You just scanned this code'
    : 'Point at an ID, ticket or pass';

  return (
    <View style={styles.hint}>
      <AppText
        aria-live="polite"
        weight="semiBold"
        color="white"
        isCentered
        maxFontSizeMultiplier={1.5}>
        {gate ? scanningHint : 'Choose a gate above to start'}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    backgroundColor: CAMERA_SCRIM,
    borderRadius: CORNERS.small,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
});
