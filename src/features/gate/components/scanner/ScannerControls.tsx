import {ScrollView, StyleSheet, View} from 'react-native';

import {Button, SPACE} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

import {CameraMessage} from './CameraMessage';
import {CAMERA_SCRIM} from './cameraScrim';
import {ScanFrame} from './ScanFrame';
import {ScannerHeader} from './ScannerHeader';
import {ScannerHint} from './ScannerHint';
import {ScannerNotices} from './ScannerNotices';
import type {CameraState} from '../../hooks/useCamera';
import type {ScannerState} from '../../hooks/useScanner';
import {FullScreenLayer} from '../FullScreenLayer';
import {GateSheet} from '../GateSheet';

interface ScannerControlsProps {
  camera: CameraState;
  scanner: ScannerState;
}

/** Everything that lies over the camera image between two scans. */
export const ScannerControls = ({camera, scanner}: ScannerControlsProps) => {
  const navigation = useAppNavigation();

  return (
    <FullScreenLayer>
      <ScannerHeader camera={camera} onChangeGate={scanner.openGateSheet} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <ScannerNotices />
        {camera.status === 'granted' ? (
          <>
            <ScanFrame />
            <ScannerHint scanner={scanner} />
          </>
        ) : (
          <View style={styles.message}>
            <CameraMessage camera={camera} />
          </View>
        )}
        <Button
          label="Manual entry"
          icon="keypad"
          variant="inverseTinted"
          onPress={() => navigation.navigate('ManualEntry')}
          style={styles.manualEntry}
        />
      </ScrollView>
      {scanner.isChoosingGate && <GateSheet onClose={scanner.closeGateSheet} />}
    </FullScreenLayer>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg},
  message: {flexGrow: 1, justifyContent: 'center'},
  manualEntry: {backgroundColor: CAMERA_SCRIM},
});
