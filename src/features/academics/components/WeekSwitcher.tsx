import {StyleSheet, View} from 'react-native';

import {AppText, IconButton} from '@/shared/design-system';

interface WeekSwitcherProps {
  title: string;
  subtitle: string;
  onShift: (weekCount: number) => void;
}

export const WeekSwitcher = ({title, subtitle, onShift}: WeekSwitcherProps) => (
  <View style={styles.row}>
    <IconButton
      icon="chevron-back"
      label="Previous week"
      onPress={() => onShift(-1)}
    />
    <View accessible aria-live="polite" style={styles.text}>
      <AppText variant="heading3" isCentered maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <AppText variant="caption" color="secondary" isCentered>
        {subtitle}
      </AppText>
    </View>
    <IconButton
      icon="chevron-forward"
      label="Next week"
      onPress={() => onShift(1)}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row'},
  text: {flex: 1},
});
