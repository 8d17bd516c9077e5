import {StyleSheet, Text, type TextProps} from 'react-native';

import {useTheme} from '../theme';
import {
  FONT_FAMILIES,
  resolveForegroundColor,
  TYPE_SCALE,
  type FontWeight,
  type ForegroundColor,
  type TextVariant,
} from '../tokens';

/** Body text scales past 200%; headings, which start large, scale less. */
const MAX_SCALED_FONT_SIZE = 36;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ForegroundColor;
  isCentered?: boolean;
  /** Gives all digits one width, for numbers and times. */
  isTabular?: boolean;
}

export const AppText = ({
  variant = 'body',
  weight,
  color = 'primary',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) => {
  const theme = useTheme();
  const typeStyle = TYPE_SCALE[variant];

  return (
    <Text
      maxFontSizeMultiplier={Math.max(
        MAX_SCALED_FONT_SIZE / typeStyle.fontSize,
        1,
      )}
      style={[
        typeStyle,
        {color: resolveForegroundColor(theme, color)},
        weight && {fontFamily: FONT_FAMILIES[weight]},
        isCentered ? styles.centered : styles.leading,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  // Without this, a right-to-left name aligns right among left-aligned lines.
  leading: {textAlign: 'left'},
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
