import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, Portrait, SPACE} from '@/shared/design-system';
import type {User} from '@contract';

import {useCardLayout} from '../hooks/useCardLayout';

/** A longer name is set smaller, so that it does not push the code off screen. */
const LONG_NAME_LENGTH = 28;
const COMPACT_PORTRAIT_WIDTH = 72;

interface CardHolderProps {
  user: User;
  isCompact: boolean;
  children: ReactNode;
}

export const CardHolder = ({user, isCompact, children}: CardHolderProps) => {
  const {portraitWidth, nameVariant} = useCardLayout();
  const hasLongName = user.fullName.length > LONG_NAME_LENGTH;

  return (
    <View style={styles.holder}>
      <Portrait
        person={user}
        shape="card"
        width={isCompact ? COMPACT_PORTRAIT_WIDTH : portraitWidth}
      />
      <View style={styles.details}>
        <View>
          <AppText
            variant={hasLongName ? 'bodySmall' : nameVariant}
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
  holder: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  details: {flex: 1, gap: SPACE.sm},
});
