import {StyleSheet, View} from 'react-native';

import {AppText, Portrait, SPACE} from '@/shared/design-system';
import {getPersonNumber} from '@/shared/lib/getPersonNumber';
import type {User} from '@contract';

import {useCardLayout} from '../hooks/useCardLayout';

/** A longer name is set smaller, so that it does not push the code off screen. */
const LONG_NAME_LENGTH = 28;
const COMPACT_PORTRAIT_WIDTH = 72;

interface CardHolderProps {
  user: User;
  isCompact: boolean;
}

export const CardHolder = ({user, isCompact}: CardHolderProps) => {
  const {portraitWidth, nameVariant} = useCardLayout();
  const fields = [
    getPersonNumber(user),
    {label: 'Card code', value: user.cardCode},
  ].filter(field => field.value !== null);

  return (
    <View style={styles.holder}>
      <Portrait
        person={user}
        shape="card"
        width={isCompact ? COMPACT_PORTRAIT_WIDTH : portraitWidth}
      />
      <View style={styles.details}>
        <AppText
          variant={
            user.fullName.length > LONG_NAME_LENGTH ? 'bodySmall' : nameVariant
          }
          weight="bold"
          maxFontSizeMultiplier={1.4}>
          {user.fullName}
        </AppText>
        {user.program !== null && (
          <AppText
            variant="bodySmall"
            color="secondary"
            maxFontSizeMultiplier={1.4}>
            {user.program}
          </AppText>
        )}
        <View style={styles.fields}>
          {fields.map(({label, value}) => (
            <View key={label} accessible style={styles.field}>
              <AppText
                variant="micro"
                color="secondary"
                maxFontSizeMultiplier={1.6}>
                {label}
              </AppText>
              <AppText
                variant="bodySmall"
                weight="semiBold"
                isTabular
                maxFontSizeMultiplier={1.6}>
                {value}
              </AppText>
            </View>
          ))}
        </View>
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
  details: {flex: 1},
  fields: {
    columnGap: SPACE.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: SPACE.sm,
    rowGap: SPACE.xs,
  },
  field: {maxWidth: '100%'},
});
