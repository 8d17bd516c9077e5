import {StyleSheet, useWindowDimensions} from 'react-native';

import {
  AppText,
  IconTile,
  SPACE,
  Touchable,
  type IconName,
  type Tone,
} from '@/shared/design-system';
import {useIsTextLarge} from '@/shared/hooks';

/** On a narrower screen, five full-size tiles would touch. */
const MIN_WIDTH_FOR_FULL_TILES = 360;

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
  const {width} = useWindowDimensions();
  const tileSize = width >= MIN_WIDTH_FOR_FULL_TILES ? 56 : 48;

  return (
    <Touchable
      role={role}
      onPress={onPress}
      style={[styles.shortcut, isTextLarge && styles.wide]}>
      <IconTile icon={icon} tone={tone} size={tileSize} />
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
  shortcut: {alignItems: 'center', gap: SPACE.sm, minWidth: 56},
  wide: {flexBasis: '33%', flexGrow: 1},
});
