import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText, Card, CORNERS, Portrait, SPACE} from '@/shared/design-system';
import {getPersonNumber} from '@/shared/lib/getPersonNumber';
import {isLongHeading} from '@/shared/lib/isLongHeading';
import type {PersonCard} from '@contract';

import {LargeWarning} from './LargeWarning';

/** In points at the default text size. A shorter screen has the photo beside the name. */
const STACKED_MIN_HEIGHT = 780;
/** The portrait's width, as a fraction of the screen's height or width. */
const STACKED_HEIGHT_FRACTION = 0.25;
const INLINE_WIDTH_FRACTION = 0.38;

interface HolderCardProps {
  card: PersonCard;
  isCompact?: boolean;
}

/** The card that an officer compares with a face. */
export const HolderCard = ({card, isCompact = false}: HolderCardProps) => {
  const {width, height, fontScale} = useWindowDimensions();
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);
  const isStacked = !isCompact && height / fontScale >= STACKED_MIN_HEIGHT;
  const portraitWidth = isStacked
    ? height * STACKED_HEIGHT_FRACTION
    : width * INLINE_WIDTH_FRACTION;
  const nameVariant = isStacked ? 'heading1' : 'heading2';
  const personNumber = getPersonNumber(card).value;
  const textProps = {isCentered: isStacked, maxFontSizeMultiplier: 1.3};
  const isLongName = isLongHeading(card.fullName);
  // Beside the photo, a long or enlarged name would break mid-word.
  const isNameBelow = !isStacked && (isLongName || fontScale > 1);
  const name = (
    <AppText {...textProps} variant={isLongName ? 'heading3' : nameVariant}>
      {card.fullName}
    </AppText>
  );

  return (
    <Card style={styles.card}>
      {(card.photoUrl === '' || hasPhotoFailed) && (
        <LargeWarning
          icon="warning"
          message={
            hasPhotoFailed ? "Couldn't load the photo" : 'No photo on file'
          }
        />
      )}
      <View style={[styles.holder, !isStacked && styles.inlineHolder]}>
        <Portrait
          person={card}
          shape="card"
          width={portraitWidth}
          onLoadError={() => setHasPhotoFailed(true)}
        />
        <View style={isStacked ? styles.stackedDetails : styles.inlineDetails}>
          {!isNameBelow && name}
          {personNumber !== null && (
            <AppText {...textProps} weight="semiBold" isTabular>
              {personNumber}
            </AppText>
          )}
          {card.program !== null && (
            <AppText {...textProps} variant="bodySmall" color="secondary">
              {card.program}
            </AppText>
          )}
        </View>
      </View>
      {isNameBelow && name}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: CORNERS.sheet, gap: SPACE.sm, padding: SPACE.md},
  holder: {alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm},
  inlineHolder: {flexDirection: 'row', paddingVertical: 0},
  stackedDetails: {alignSelf: 'stretch', gap: 2},
  inlineDetails: {flex: 1, gap: SPACE.xs},
});
