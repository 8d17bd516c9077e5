import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Circle, Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useServices} from '@/di';
import {
  AppText,
  BrandMark,
  CORNERS,
  FIXED_COLORS,
  SPACE,
  useTheme,
} from '@/shared/design-system';

const RING_RADII = [70, 120, 170];

export const SignInHero = () => {
  const {campus} = useServices();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.hero, {paddingTop: insets.top + SPACE.xl}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="heroFade" x1="0" y1="0" x2="0" y2="1">
              <Stop
                offset="0"
                stopColor={colors.brandSurface}
                stopOpacity={0.36}
              />
              <Stop
                offset="1"
                stopColor={colors.brandSurface}
                stopOpacity={0}
              />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#heroFade)" />
          {RING_RADII.map(radius => (
            <Circle
              key={radius}
              cx="100%"
              cy={0}
              r={radius}
              fill={colors.brandSurface}
              fillOpacity={0.07}
            />
          ))}
        </Svg>
      </View>
      <View style={[styles.mark, {backgroundColor: colors.brandSurface}]}>
        <BrandMark size={48} color={FIXED_COLORS.white} />
      </View>
      <AppText role="heading" variant="title" weight="extraBold" isCentered>
        Lanyard
      </AppText>
      <AppText weight="semiBold" color="secondary" isCentered>
        {campus.name}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {flexGrow: 1, justifyContent: 'center', padding: SPACE.lg},
  mark: {
    alignSelf: 'center',
    borderRadius: CORNERS.sheet,
    marginBottom: SPACE.sm,
    padding: SPACE.md,
  },
});
