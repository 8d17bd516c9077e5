import {ScrollView, StyleSheet, View} from 'react-native';

import {SPACE} from '@/shared/design-system';

import {CameraMessage} from './CameraMessage';
import {ScanFrame} from './ScanFrame';
import {ScannerActions} from './ScannerActions';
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
export const ScannerControls = ({camera, scanner}: ScannerControlsProps) => (
  <FullScreenLayer>
    <ScannerHeader camera={camera} onChangeGate={scanner.openGateSheet} />
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}>
      <ScannerNotices />
      {camera.status === 'granted' ? (
        <>
          <ScanFrame />
          <ScannerHint isRepeatInView={scanner.isRepeatInView} />
        </>
      ) : (
        <View style={styles.message}>
          <CameraMessage camera={camera} />
        </View>
      )}
      <ScannerActions scanner={scanner} />
    </ScrollView>
    {scanner.isChoosingGate && <GateSheet onClose={scanner.closeGateSheet} />}
  </FullScreenLayer>
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg},
  message: {flexGrow: 1, justifyContent: 'center'},
});
