import {StyleSheet} from 'react-native';

import {
  AppText,
  IconTile,
  SPACE,
  Touchable,
  type IconName,
  type Tone,
} from '@/shared/design-system';
import {useIsTextLarge} from '@/shared/hooks';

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
}: ShortcutProps) => {
  const isTextLarge = useIsTextLarge();

  return (
    <Touchable
      role={role}
      onPress={onPress}
      style={[styles.shortcut, isTextLarge && styles.wide]}>
      <IconTile icon={icon} tone={tone} size={56} />
      <AppText
        variant="micro"
        weight="semiBold"
        color="secondary"
        maxFontSizeMultiplier={1.7}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  shortcut: {alignItems: 'center', gap: SPACE.sm},
  wide: {flexBasis: '33%', flexGrow: 1},
});
