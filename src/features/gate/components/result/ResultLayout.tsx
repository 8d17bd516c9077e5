import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, ScrollView, StyleSheet, View} from 'react-native';

import {useServices} from '@/di';
import {FIXED_COLORS, SPACE} from '@/shared/design-system';
import {useCampusCalendar} from '@/shared/hooks';

import {ResultHeading} from './ResultHeading';
import {describeOutcome, getAnnouncement} from '../../model/describeOutcome';
import type {ScanOutcome} from '../../model/scanOutcome';
import {FullScreenLayer} from '../FullScreenLayer';
import {LargeWarning} from '../LargeWarning';

const {granted, denied, slate} = FIXED_COLORS;

const APPEARANCES = {
  granted: {color: granted, icon: 'checkmark-circle', haptic: 'success'},
  denied: {color: denied, icon: 'close-circle', haptic: 'error'},
  noConnection: {color: slate, icon: 'cloud-offline', haptic: 'warning'},
  refused: {color: slate, icon: 'alert-circle', haptic: 'warning'},
  undone: {color: slate, icon: 'arrow-undo-circle', haptic: 'warning'},
} as const;

interface ResultLayoutProps {
  outcome: ScanOutcome;
  card?: ReactNode;
  /** The buttons, which stay in reach while the rest scrolls. */
  children: ReactNode;
}

/** Shows an outcome, plays its haptic and announces it to screen readers. */
export const ResultLayout = ({outcome, card, children}: ResultLayoutProps) => {
  const {haptics} = useServices();
  const {color, icon, haptic} = APPEARANCES[outcome.result];
  const text = describeOutcome(outcome, useCampusCalendar());
  const announcement = getAnnouncement(outcome, text);

  useEffect(() => {
    haptics.playFeedback(haptic);
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement, haptic, haptics]);

  return (
    <FullScreenLayer backgroundColor={color} testID="scan-result">
      <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
        <ResultHeading icon={icon} text={text} isCompact={card !== undefined} />
        {text.warning ? (
          <LargeWarning icon="time" message={text.warning} />
        ) : null}
        {card}
      </ScrollView>
      <View style={styles.buttons}>{children}</View>
    </FullScreenLayer>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACE.md,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  buttons: {gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm},
});
