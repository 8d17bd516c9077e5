import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {
  CORNERS,
  FIXED_COLORS,
  resolveForegroundColor,
  SIZES,
  SPACE,
  type Tone,
} from '../tokens';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** The `inverse` variants are for dark or saturated backgrounds. */
  variant?: 'filled' | 'tinted' | 'plain' | 'inverse' | 'inverseTinted';
  tone?: Tone;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where it needs more context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'filled',
  tone = 'brand',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) => {
  const theme = useTheme();
  const isTextLarge = useIsTextLarge();
  const palettes = {
    filled: {backgroundColor: theme.tones[tone].color, color: 'onTone'},
    tinted: {backgroundColor: theme.tones[tone].tint, color: tone},
    plain: {backgroundColor: 'transparent', color: tone},
    inverse: {backgroundColor: FIXED_COLORS.white, color: 'black'},
    inverseTinted: {backgroundColor: FIXED_COLORS.scrim, color: 'white'},
  } as const;
  const {backgroundColor, color} = palettes[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        {backgroundColor},
        style,
      ]}>
      {isLoading ? (
        <ActivityIndicator
          aria-hidden
          color={resolveForegroundColor(theme, color)}
        />
      ) : (
        icon && !isTextLarge && <Icon name={icon} color={color} />
      )}
      <AppText
        variant={isCompact ? 'bodySmall' : 'body'}
        weight="semiBold"
        color={color}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: CORNERS.card,
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    minHeight: SIZES.control,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  compact: {borderRadius: CORNERS.sheet, minHeight: SIZES.touchTarget},
  label: {flexShrink: 1},
});
