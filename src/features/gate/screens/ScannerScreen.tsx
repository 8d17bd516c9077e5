import {StyleSheet, View} from 'react-native';

import {useServices} from '@/di';
import {FIXED_COLORS} from '@/shared/design-system';
import {useIsScreenVisible} from '@/shared/hooks';

import {PendingResult} from '../components/result/PendingResult';
import {ScanResult} from '../components/result/ScanResult';
import {CAMERA_SCRIM} from '../components/scanner/overlayStyles';
import {ScannerControls} from '../components/scanner/ScannerControls';
import {useCamera} from '../hooks/useCamera';
import {useScanner} from '../hooks/useScanner';

export const ScannerScreen = () => {
  const {Viewfinder} = useServices().camera;
  const isVisible = useIsScreenVisible();
  const camera = useCamera();
  const scanner = useScanner();
  const {outcome, isPending, attemptKey, retryRequest} = scanner.verification;

  return (
    <View style={styles.screen}>
      {/* Stays active under a result, so the next scan needs no camera start. */}
      {camera.status === 'granted' && (
        <Viewfinder
          isActive={isVisible}
          isTorchOn={camera.isTorchOn}
          onDecode={scanner.handleDecode}
          onError={camera.handleError}
        />
      )}
      {!isPending && !outcome && (
        <ScannerControls camera={camera} scanner={scanner} />
      )}
      {isPending && <PendingResult backgroundColor={CAMERA_SCRIM} />}
      {outcome && (
        <ScanResult
          key={attemptKey}
          outcome={outcome}
          closeLabel="Scan next"
          onClose={scanner.closeResult}
          onRetry={retryRequest}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {backgroundColor: FIXED_COLORS.black, flex: 1},
});
