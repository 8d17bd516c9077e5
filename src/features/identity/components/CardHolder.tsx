import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, Portrait, SPACE} from '@/shared/design-system';
import {isLongHeading} from '@/shared/lib/isLongHeading';
import type {User} from '@contract';

import type {CardLayout} from '../hooks/useCardLayout';

interface CardHolderProps {
  user: User;
  layout: CardLayout;
  children: ReactNode;
}

export const CardHolder = ({user, layout, children}: CardHolderProps) => {
  const {codePosition, portraitWidth, nameVariant} = layout;
  // Below the code there is room to give the name the card's whole width.
  const isStacked = codePosition === 'first';

  return (
    <View style={[styles.holder, !isStacked && styles.inlineHolder]}>
      <Portrait person={user} shape="card" width={portraitWidth} />
      <View style={!isStacked && styles.inlineDetails}>
        <View>
          <AppText
            variant={isLongHeading(user.fullName) ? 'bodySmall' : nameVariant}
            weight="bold"
            maxFontSizeMultiplier={1.3}>
            {user.fullName}
          </AppText>
          {user.program !== null && (
            <AppText
              variant="bodySmall"
              color="secondary"
              maxFontSizeMultiplier={1.3}>
              {user.program}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  holder: {gap: SPACE.md},
  inlineHolder: {alignItems: 'center', flexDirection: 'row'},
  inlineDetails: {flex: 1, gap: SPACE.sm},
});
