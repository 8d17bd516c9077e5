import {StyleSheet} from 'react-native';

import {
  AppText,
  IconTile,
  SPACE,
  Touchable,
  type IconName,
  type Tone,
} from '@/shared/design-system';

interface ShortcutProps {
  label: string;
  icon: IconName;
  tone: Tone;
  role?: 'button' | 'link';
  onPress: () => void;
}

export const Shortcut = ({
  label,
  icon,
  tone,
  role = 'button',
  onPress,
}: ShortcutProps) => (
  <Touchable role={role} onPress={onPress} style={styles.shortcut}>
    <IconTile icon={icon} tone={tone} size={56} />
    <AppText variant="micro" weight="semiBold" color="secondary">
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  shortcut: {alignItems: 'center', gap: SPACE.sm},
});
