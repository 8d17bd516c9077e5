import {StyleSheet, View} from 'react-native';

import {Button, SIZES, SPACE} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

import {overlayStyles} from './overlayStyles';
import type {ScannerState} from '../../hooks/useScanner';

interface ScannerActionsProps {
  scanner: ScannerState;
}

export const ScannerActions = ({scanner}: ScannerActionsProps) => {
  const navigation = useAppNavigation();

  return (
    <View style={styles.actions}>
      {scanner.isRepeatInView && (
        <Button
          label="Scan it again"
          variant="inverse"
          isCompact
          onPress={scanner.allowRepeat}
        />
      )}
      <Button
        label="Manual entry"
        icon="keypad"
        variant="inverseTinted"
        isCompact
        onPress={() => navigation.navigate('ManualEntry')}
        style={overlayStyles.control}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    justifyContent: 'center',
    // Leaves the area of "Scan next" empty, so that a double tap does nothing.
    marginBottom: SIZES.control,
  },
});
