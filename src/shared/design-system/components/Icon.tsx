import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';

import {useTheme} from '../theme';
import {resolveForegroundColor, type ForegroundColor} from '../tokens';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

export const Icon = ({name, size = 20, color = 'primary'}: IconProps) => {
  const theme = useTheme();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={resolveForegroundColor(theme, color)}
    />
  );
};
