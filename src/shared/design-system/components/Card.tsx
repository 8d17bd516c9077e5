import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useTheme} from '../theme';
import {CORNERS, SPACE} from '../tokens';
import {Touchable} from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  hasPadding?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Card = ({
  children,
  onPress,
  hasPadding = true,
  style,
}: CardProps) => {
  const {colors} = useTheme();
  const cardStyle = [
    styles.card,
    hasPadding && styles.padded,
    {backgroundColor: colors.card, borderColor: colors.line},
    style,
  ];

  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: CORNERS.card,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.05)',
  },
  padded: {gap: SPACE.md, padding: SPACE.lg},
});
