import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText, CORNERS, FIXED_COLORS, SPACE} from '@/shared/design-system';

import {FullScreenLayer} from '../FullScreenLayer';

interface PendingResultProps {
  backgroundColor: string;
}

export const PendingResult = ({backgroundColor}: PendingResultProps) => (
  <FullScreenLayer backgroundColor={backgroundColor}>
    <View
      accessible
      role="progressbar"
      aria-label="Checking"
      style={styles.panel}>
      <ActivityIndicator aria-hidden size="large" color={FIXED_COLORS.white} />
      <AppText variant="heading1" color="white">
        Checking…
      </AppText>
    </View>
  </FullScreenLayer>
);

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    backgroundColor: FIXED_COLORS.slate,
    borderRadius: CORNERS.sheet,
    gap: SPACE.lg,
    margin: 'auto',
    padding: SPACE.xxl,
  },
});
