import {StyleSheet, View} from 'react-native';

import {
  AppText,
  CORNERS,
  SPACE,
  Touchable,
  useTheme,
} from '@/shared/design-system';

import {describeClass, formatKind} from '../model/classLabels';
import type {ClassOccurrence} from '../model/timetable';
import type {GridBlock} from '../model/weekGrid';

/** Limits the grid's height. The class's sheet and the course list show the whole name. */
const MAX_ROOM_LINE_COUNT = 4;

interface WeekGridBlockProps {
  block: GridBlock;
  isInProgress: boolean;
  onLabelLayout: (sessionId: string, height: number) => void;
  onPress: (occurrence: ClassOccurrence) => void;
}

export const WeekGridBlock = ({
  block: {occurrence, frame},
  isInProgress,
  onLabelLayout,
  onPress,
}: WeekGridBlockProps) => {
  const {tones} = useTheme();
  const {id, course, startTime, room} = occurrence;
  const {color, tint} = tones[course.tone];
  const backgroundColor = isInProgress ? color : tint;
  const textProps = {
    variant: 'micro',
    color: isInProgress ? 'onTone' : course.tone,
    isCentered: true,
  } as const;

  return (
    <Touchable
      aria-label={
        describeClass(occurrence) + (isInProgress ? ', under way' : '')
      }
      onPress={() => onPress(occurrence)}
      style={[styles.block, frame]}>
      <View style={[styles.fill, {backgroundColor}]} />
      <View
        onLayout={event => onLabelLayout(id, event.nativeEvent.layout.height)}
        style={styles.label}>
        <AppText {...textProps} weight="bold">
          {course.code}
        </AppText>
        <AppText {...textProps}>{startTime}</AppText>
        <AppText {...textProps}>{formatKind(occurrence)}</AppText>
        {room !== null && (
          <AppText {...textProps} numberOfLines={MAX_ROOM_LINE_COUNT}>
            {room}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  block: {position: 'absolute'},
  fill: {borderRadius: CORNERS.small, flex: 1, margin: 1},
  // Absolute, so that the block's height does not limit the measured height.
  label: {
    left: 0,
    paddingHorizontal: 2,
    paddingVertical: SPACE.xs,
    position: 'absolute',
    right: 0,
    top: 0,
  },
});
