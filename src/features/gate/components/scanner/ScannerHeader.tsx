import {StyleSheet, View} from 'react-native';

import {
  AppText,
  FIXED_COLORS,
  Icon,
  IconButton,
  SIZES,
  SPACE,
  Touchable,
} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

import {overlayStyles} from './overlayStyles';
import type {CameraState} from '../../hooks/useCamera';
import {useSelectedGate} from '../../hooks/useSelectedGate';

interface ScannerHeaderProps {
  camera: CameraState;
  onChangeGate: () => void;
}

export const ScannerHeader = ({camera, onChangeGate}: ScannerHeaderProps) => {
  const navigation = useAppNavigation();
  const gateName = useSelectedGate().gate?.name ?? 'No gate';
  const {isTorchOn} = camera;

  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-back"
        label="Back"
        color="white"
        onPress={navigation.goBack}
        style={overlayStyles.control}
      />
      <Touchable
        aria-label={`${gateName}, change gate`}
        onPress={onChangeGate}
        style={[overlayStyles.control, styles.gate]}>
        <Icon name="location" size={18} color="white" />
        <AppText
          weight="bold"
          color="white"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.gateName}>
          {gateName}
        </AppText>
        <Icon name="chevron-down" size={16} color="white" />
      </Touchable>
      <View style={styles.torchSlot}>
        {camera.status === 'granted' && camera.hasTorch && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            color={isTorchOn ? 'black' : 'white'}
            onPress={camera.toggleTorch}
            style={[overlayStyles.control, isTorchOn && styles.activeControl]}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  activeControl: {backgroundColor: FIXED_COLORS.white},
  gate: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
  },
  gateName: {flexShrink: 1},
  torchSlot: {width: SIZES.touchTarget},
});
