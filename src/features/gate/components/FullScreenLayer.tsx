import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACE} from '@/shared/design-system';

interface FullScreenLayerProps {
  backgroundColor?: string;
  testID?: string;
  children: ReactNode;
}

/** An edge-to-edge dark surface, with its content inside the safe area. */
export const FullScreenLayer = ({
  backgroundColor,
  testID,
  children,
}: FullScreenLayerProps) => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const padding = {
    paddingBottom: insets.bottom + SPACE.md,
    paddingTop: insets.top,
  };

  return (
    <View
      testID={testID}
      style={[StyleSheet.absoluteFill, padding, {backgroundColor}]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </View>
  );
};
