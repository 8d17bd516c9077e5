import {useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import {SPACE} from '@/shared/design-system';
import type {Court} from '@contract';

import {CourtCard} from './CourtCard';

/** On common phones, this width leaves the third card partly visible as a scroll cue. */
const CARD_WIDTH = 136;
const CARD_GAP = SPACE.sm;
const MAX_CARD_SCALE = 1.8;

interface CourtPickerProps {
  courts: Court[];
  value: string;
  onChange: (courtId: string) => void;
}

export const CourtPicker = ({courts, value, onChange}: CourtPickerProps) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const cardWidth = CARD_WIDTH * Math.min(fontScale, MAX_CARD_SCALE);

  const centerCard = (index: number) => {
    const cardCenter =
      SPACE.lg + index * (cardWidth + CARD_GAP) + cardWidth / 2;
    scrollViewRef.current?.scrollTo({x: cardCenter - windowWidth / 2});
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label="Court"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
      contentContainerStyle={styles.cards}>
      {courts.map((court, index) => (
        <CourtCard
          key={court.id}
          court={court}
          width={cardWidth}
          isSelected={court.id === value}
          onPress={() => {
            onChange(court.id);
            centerCard(index);
          }}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  picker: {flexGrow: 0, marginHorizontal: -SPACE.lg},
  cards: {gap: CARD_GAP, paddingHorizontal: SPACE.lg},
});
