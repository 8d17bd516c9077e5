import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useTheme} from '../theme';
import {CORNERS, SPACE, type Tone} from '../tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export const Badge = ({label, tone = 'brand', icon, style}: BadgeProps) => {
  const {tones} = useTheme();

  return (
    <View style={[styles.badge, {backgroundColor: tones[tone].tint}, style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText
        variant="caption"
        weight="semiBold"
        color={tone}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: CORNERS.pill,
    flexDirection: 'row',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  label: {flexShrink: 1},
});
