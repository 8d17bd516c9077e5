import {StyleSheet, View} from 'react-native';

import {AppText, Card, CORNERS, IconTile, SPACE} from '@/shared/design-system';

interface GuestCardProps {
  guestLabel: string | null;
  hostName: string;
}

export const GuestCard = ({guestLabel, hostName}: GuestCardProps) => (
  <Card style={styles.card}>
    <IconTile icon="people" tone="purple" size={64} />
    <View style={styles.names}>
      {guestLabel !== null && (
        <AppText variant="heading1" isCentered>
          {guestLabel}
        </AppText>
      )}
      <AppText
        variant="heading3"
        weight="semiBold"
        color="secondary"
        isCentered
        maxFontSizeMultiplier={1.4}>
        Guest of {hostName}
      </AppText>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: CORNERS.sheet,
    paddingVertical: SPACE.xl,
  },
  names: {alignSelf: 'stretch', gap: SPACE.xs},
});
