import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {useTheme} from '../theme';
import {resolveForegroundColor, type ForegroundColor} from '../tokens';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color = 'primary',
  isDisabled = false,
  isLoading = false,
  style,
}: IconButtonProps) => {
  const theme = useTheme();

  return (
    <Touchable
      aria-busy={isLoading}
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      {isLoading ? (
        <ActivityIndicator
          aria-hidden
          color={resolveForegroundColor(theme, color)}
        />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
