import {StyleSheet, View} from 'react-native';

import {AppText} from '@/shared/design-system';

import {listHours, type TimeAxis} from '../model/timeAxis';

interface WeekGridAxisProps {
  axis: TimeAxis;
  width: number;
}

export const WeekGridAxis = ({axis, width}: WeekGridAxisProps) => (
  <View aria-hidden style={[styles.axis, {width}]}>
    {listHours(axis).map(hour => (
      <View key={hour} style={{height: axis.hourHeight}}>
        <AppText
          variant="micro"
          color="secondary"
          isCentered
          isTabular
          style={styles.label}>
          {String(hour).padStart(2, '0')}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  axis: {justifyContent: 'flex-end'},
  // Centres the label on its hour line.
  label: {transform: [{translateY: '-50%'}]},
});
