import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import {useTheme} from '@/shared/design-system';
import {useIsScreenVisible} from '@/shared/hooks';
import {useSession} from '@/shared/session';

import type {Countdown} from '../hooks/useRotatingToken';

const SIZE = 24;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: 10,
  strokeWidth: 4,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  countdown: Countdown;
}

/** Animates on the UI thread, with no React render. */
export const CountdownRing = ({
  countdown: {durationMs, endsAtMs},
}: CountdownRingProps) => {
  const {colors, tones} = useTheme();
  const {serverClock} = useSession();
  const isVisible = useIsScreenVisible();
  const elapsedFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: elapsedFraction.get() * CIRCUMFERENCE,
  }));

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const remainingMs = Math.max(endsAtMs - serverClock.getNowMs(), 0);
    elapsedFraction.set(1 - remainingMs / durationMs);
    elapsedFraction.set(
      withTiming(1, {
        duration: remainingMs,
        easing: Easing.linear,
        // The ring is information: skipping to the end would misreport the time.
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(elapsedFraction);
  }, [durationMs, elapsedFraction, endsAtMs, isVisible, serverClock]);

  return (
    <View aria-hidden testID="countdown-ring" style={styles.ring}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE} stroke={colors.line} />
        <AnimatedCircle
          {...CIRCLE}
          animatedProps={animatedProps}
          stroke={tones.brand.color}
          strokeDasharray={CIRCUMFERENCE}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {transform: [{rotate: '-90deg'}]},
});
