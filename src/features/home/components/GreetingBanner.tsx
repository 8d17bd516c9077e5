import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText, CORNERS, SPACE, useTheme} from '@/shared/design-system';
import {
  useCampusCalendar,
  useClockValue,
  useProfile,
  useToday,
} from '@/shared/hooks';
import {formatDate} from '@/shared/time';

import {CampusSkyline, SKYLINE_ASPECT_RATIO} from './CampusSkyline';
import {getDayPeriod} from '../model/getDayPeriod';

/** A longer name is set smaller, across the whole banner. */
const LONG_NAME_LENGTH = 28;
/** With less room for the text, the skyline moves below it. */
const MIN_TEXT_WIDTH = 150;

/** The card that follows the banner overlaps its bottom edge. */
export const GreetingBanner = () => {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const {fullName} = useProfile().user;
  const calendar = useCampusCalendar();
  const today = useToday();
  const dayPeriod = useClockValue(nowMs =>
    getDayPeriod(calendar.getTime(nowMs)),
  );

  const isLongName = fullName.length > LONG_NAME_LENGTH;
  const flexBasis = isLongName ? '100%' : MIN_TEXT_WIDTH * fontScale;

  return (
    <View style={[styles.banner, {backgroundColor: colors.brandSurface}]}>
      <View style={[styles.text, {flexBasis}]}>
        <View accessible role="heading">
          <AppText color="white" maxFontSizeMultiplier={1.5}>
            Good {dayPeriod},
          </AppText>
          <AppText
            variant={isLongName ? 'heading3' : 'heading1'}
            color="white"
            maxFontSizeMultiplier={1.4}
            style={styles.name}>
            {fullName}
          </AppText>
        </View>
        <AppText variant="caption" weight="semiBold" color="white">
          {formatDate(today, 'EEEE d MMMM')}
        </AppText>
      </View>
      <View aria-hidden style={styles.skyline}>
        <CampusSkyline dayPeriod={dayPeriod} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    borderTopLeftRadius: CORNERS.sheet,
    borderTopRightRadius: CORNERS.sheet,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -CORNERS.card,
    paddingBottom: CORNERS.card,
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACE.sm,
    justifyContent: 'center',
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.lg,
  },
  // A right-to-left name also starts under the greeting.
  name: {textAlign: 'left'},
  skyline: {
    alignSelf: 'flex-end',
    aspectRatio: SKYLINE_ASPECT_RATIO,
    maxWidth: 170,
    width: '42%',
  },
});
