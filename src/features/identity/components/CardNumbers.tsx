import {StyleSheet, View} from 'react-native';

import {AppText, SPACE} from '@/shared/design-system';
import {getPersonNumber} from '@/shared/lib/getPersonNumber';
import type {User} from '@contract';

interface CardNumbersProps {
  user: User;
}

export const CardNumbers = ({user}: CardNumbersProps) => (
  <View style={styles.fields}>
    {[getPersonNumber(user), {label: 'Card code', value: user.cardCode}]
      .filter(field => field.value !== null)
      .map(({label, value}) => (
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
);

const styles = StyleSheet.create({
  fields: {
    columnGap: SPACE.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.xs,
  },
  field: {maxWidth: '100%'},
});
