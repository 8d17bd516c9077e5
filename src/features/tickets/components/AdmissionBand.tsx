import {StyleSheet, View} from 'react-native';

import {
  AppText,
  Badge,
  CORNERS,
  FIXED_COLORS,
  SPACE,
  useTheme,
} from '@/shared/design-system';
import {isLongHeading} from '@/shared/lib/isLongHeading';

import type {StatusBadge} from './statusBadges';

/** Keeps the code under the band on screen. */
const MAX_FONT_SCALE = 1.3;

interface AdmissionBandProps {
  caption: string;
  title: string;
  badge: StatusBadge;
  isMuted: boolean;
}

export const AdmissionBand = ({
  caption,
  title,
  badge,
  isMuted,
}: AdmissionBandProps) => {
  const {colors} = useTheme();
  const backgroundColor = isMuted ? FIXED_COLORS.slate : colors.brandSurface;

  return (
    <View style={[styles.band, {backgroundColor}]}>
      <View style={styles.header}>
        <AppText
          variant="bodySmall"
          weight="semiBold"
          color="white"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.caption}>
          {caption}
        </AppText>
        <Badge {...badge} />
      </View>
      <AppText
        role="heading"
        variant={isLongHeading(title) ? 'body' : 'heading2'}
        weight="bold"
        color="white"
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  band: {
    borderTopLeftRadius: CORNERS.sheet,
    borderTopRightRadius: CORNERS.sheet,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  header: {alignItems: 'center', flexDirection: 'row', gap: SPACE.sm},
  caption: {flex: 1},
});
