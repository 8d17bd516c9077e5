import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {SIZES} from '../tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum target size and press feedback. */
export const Touchable = ({
  style,
  disabled,
  ...pressableProps
}: TouchableProps) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.5},
});
