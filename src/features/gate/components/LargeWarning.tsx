import {StyleSheet, View} from 'react-native';

import {
  AppText,
  CORNERS,
  Icon,
  SPACE,
  useTheme,
  type IconName,
} from '@/shared/design-system';

interface LargeWarningProps {
  icon: IconName;
  message: string;
}

/** Unlike `Notice`, this reads at arm's length and makes no announcement of its own. */
export const LargeWarning = ({icon, message}: LargeWarningProps) => {
  const {tones} = useTheme();

  return (
    <View style={[styles.warning, {backgroundColor: tones.amber.tint}]}>
      <Icon name={icon} size={28} color="amber" />
      <AppText
        variant="heading3"
        color="amber"
        maxFontSizeMultiplier={1.3}
        style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  warning: {
    alignItems: 'center',
    borderRadius: CORNERS.card,
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    padding: SPACE.md,
  },
  message: {flexShrink: 1},
});
