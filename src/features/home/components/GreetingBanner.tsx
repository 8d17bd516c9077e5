import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText, CORNERS, SPACE, useTheme} from '@/shared/design-system';
import {
  useCampusCalendar,
  useClockValue,
  useProfile,
  useToday,
} from '@/shared/hooks';
import {isLongHeading} from '@/shared/lib/isLongHeading';
import {formatDate} from '@/shared/time';

import {CampusSkyline, SKYLINE_ASPECT_RATIO} from './CampusSkyline';
import {getDayPeriod} from '../model/getDayPeriod';

/** In points at the default text size. A narrower screen has no skyline. */
const MIN_WIDTH_FOR_SKYLINE = 320;

/** The card that follows the banner overlaps its bottom edge. */
export const GreetingBanner = () => {
  const {colors} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const {fullName} = useProfile().user;
  const calendar = useCampusCalendar();
  const today = useToday();
  const dayPeriod = useClockValue(nowMs =>
    getDayPeriod(calendar.getTime(nowMs)),
  );

  const isLongName = isLongHeading(fullName);
  const hasSkyline = !isLongName && width / fontScale >= MIN_WIDTH_FOR_SKYLINE;

  return (
    <View style={[styles.banner, {backgroundColor: colors.brandSurface}]}>
      <View style={[styles.text, hasSkyline && styles.besideSkyline]}>
        <View accessible role="heading">
          <AppText color="white" maxFontSizeMultiplier={1.5}>
            Good {dayPeriod},
          </AppText>
          <AppText
            variant={isLongName ? 'heading3' : 'heading1'}
            color="white"
            maxFontSizeMultiplier={1.4}>
            {fullName}
          </AppText>
        </View>
        <AppText variant="caption" weight="semiBold" color="white">
          {formatDate(today, 'EEEE d MMMM')}
        </AppText>
      </View>
      {hasSkyline && (
        <View aria-hidden style={styles.skyline}>
          <CampusSkyline dayPeriod={dayPeriod} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    borderTopLeftRadius: CORNERS.sheet,
    borderTopRightRadius: CORNERS.sheet,
    flexDirection: 'row',
    marginBottom: -CORNERS.card,
    paddingBottom: CORNERS.card,
  },
  text: {flex: 1, gap: SPACE.sm, justifyContent: 'center', padding: SPACE.lg},
  besideSkyline: {paddingRight: 0},
  skyline: {
    alignSelf: 'flex-end',
    aspectRatio: SKYLINE_ASPECT_RATIO,
    maxWidth: 170,
    width: '42%',
  },
});
