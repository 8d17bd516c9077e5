import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {FadeIn, SPACE} from '../design-system';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';

interface ScreenProps extends Omit<ScreenFrameProps, 'children'> {
  children: ReactNode;
}

/** A screen of scrolling sections. A long list uses `ScreenFrame` directly. */
export const Screen = ({children, ...frameProps}: ScreenProps) => (
  <ScreenFrame {...frameProps}>
    {scrollProps => (
      <ScrollView {...scrollProps}>
        <FadeIn style={styles.sections}>{children}</FadeIn>
      </ScrollView>
    )}
  </ScreenFrame>
);

const styles = StyleSheet.create({
  sections: {flexGrow: 1, gap: SPACE.xl},
});
