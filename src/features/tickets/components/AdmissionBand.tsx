import {StyleSheet, View} from 'react-native';

import {
  AppText,
  Badge,
  CORNERS,
  FIXED_COLORS,
  SPACE,
  useTheme,
} from '@/shared/design-system';

import type {StatusBadge} from './statusBadges';

/** These two limits keep the code under the band on screen. */
const LONG_TITLE_LENGTH = 32;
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
  const backgroundColor = isMuted
    ? FIXED_COLORS.noConnection
    : colors.brandSurface;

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
        variant={title.length > LONG_TITLE_LENGTH ? 'body' : 'heading2'}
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
