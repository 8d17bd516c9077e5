import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';

import {CORNERS, FIXED_COLORS} from '@/shared/design-system';

/** Four modules on each side of a version 5 symbol, which has 37. */
const QUIET_ZONE_FRACTION = 4 / 45;

interface QrCodeProps {
  token: string;
  label: string;
  /** Includes the quiet zone. */
  size: number;
}

export const QrCode = memo(({token, label, size}: QrCodeProps) => {
  const padding = Math.ceil(size * QUIET_ZONE_FRACTION);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="qr-code"
      style={[styles.quietZone, {padding}]}>
      <QRCodeSvg value={token} size={size - 2 * padding} />
    </View>
  );
});

const styles = StyleSheet.create({
  quietZone: {backgroundColor: FIXED_COLORS.white, borderRadius: CORNERS.inner},
});
