import {StyleSheet, View} from 'react-native';

import {AppText, Icon, SPACE, type IconName} from '@/shared/design-system';
import {isLongHeading} from '@/shared/lib/isLongHeading';

import type {OutcomeText} from '../../model/describeOutcome';

interface ResultHeadingProps {
  icon: IconName;
  text: OutcomeText;
  /** Puts the icon beside the title, to leave room for a card. */
  isCompact: boolean;
}

export const ResultHeading = ({icon, text, isCompact}: ResultHeadingProps) => (
  <View style={!isCompact && styles.spacious}>
    <View style={[styles.verdict, isCompact && styles.compactVerdict]}>
      <Icon name={icon} size={isCompact ? 52 : 120} color="white" />
      <AppText
        role="heading"
        variant="display"
        weight="extraBold"
        color="white">
        {text.title}
      </AppText>
    </View>
    <AppText variant="title" color="white" isCentered>
      {text.headline}
    </AppText>
    {text.detail ? (
      <AppText
        variant={isCompact && isLongHeading(text.detail) ? 'body' : 'heading2'}
        weight={isCompact ? 'semiBold' : 'regular'}
        color="white"
        isCentered
        maxFontSizeMultiplier={1.3}>
        {text.detail}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  spacious: {
    alignSelf: 'center',
    gap: SPACE.md,
    maxWidth: 320,
    paddingBottom: SPACE.md,
  },
  verdict: {alignItems: 'center', justifyContent: 'center'},
  compactVerdict: {flexDirection: 'row', gap: SPACE.sm},
});
