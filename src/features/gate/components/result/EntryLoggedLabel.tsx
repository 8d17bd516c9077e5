import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {AppText, Icon, SIZES, SPACE} from '@/shared/design-system';

const LABEL = 'Entry logged';

export const EntryLoggedLabel = () => {
  useEffect(() => AccessibilityInfo.announceForAccessibility(LABEL), []);

  return (
    <View style={styles.label}>
      <Icon name="checkmark-done" color="white" />
      <AppText
        variant="bodySmall"
        weight="semiBold"
        color="white"
        maxFontSizeMultiplier={1.5}>
        {LABEL}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  label: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACE.xs,
  },
});
