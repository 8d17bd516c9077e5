import {useEffect, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 200;
const RISE_DISTANCE = 10;

interface FadeInProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** `withTiming` skips the motion when the system asks for reduced motion. */
export const FadeIn = ({children, style}: FadeInProps) => {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * RISE_DISTANCE}],
  }));

  useEffect(
    () => progress.set(withTiming(1, {duration: DURATION_MS})),
    [progress],
  );

  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
};
