import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useServices} from '@/di';
import {
  AppText,
  BrandMark,
  FIXED_COLORS,
  Icon,
  SPACE,
  useTheme,
} from '@/shared/design-system';
import type {User} from '@contract';

import type {CardLayout} from '../hooks/useCardLayout';

const RING_RADII = [44, 84, 124];
const CARD_NAMES = {student: 'Student card', staff: 'Staff card'};

interface CardBandProps {
  user: User;
  layout: CardLayout;
}

export const CardBand = ({user, layout: {padding}}: CardBandProps) => {
  const {campus} = useServices();
  const {colors} = useTheme();
  const backgroundColor = user.isCardActive
    ? colors.brandSurface
    : FIXED_COLORS.denied;

  return (
    <View style={[styles.band, {backgroundColor, paddingVertical: padding}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          {RING_RADII.map(radius => (
            <Circle
              key={radius}
              cx="100%"
              cy="100%"
              r={radius}
              fill={FIXED_COLORS.black}
              fillOpacity={0.1}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.text}>
        <AppText weight="bold" color="white" maxFontSizeMultiplier={1.3}>
          {campus.name}
        </AppText>
        <AppText
          variant="caption"
          weight="semiBold"
          color="white"
          maxFontSizeMultiplier={1.3}>
          {user.isCardActive
            ? CARD_NAMES[user.role]
            : 'Card suspended. Contact the university.'}
        </AppText>
      </View>
      <View>
        {user.isCardActive ? (
          <BrandMark size={32} color={FIXED_COLORS.white} />
        ) : (
          <Icon name="ban" size={28} color="white" />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  band: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  text: {flex: 1},
});
