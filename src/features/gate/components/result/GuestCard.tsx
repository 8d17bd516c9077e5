import {StyleSheet, View} from 'react-native';

import {AppText, Card, CORNERS, IconTile, SPACE} from '@/shared/design-system';
import {isLongHeading} from '@/shared/lib/isLongHeading';

interface GuestCardProps {
  guestLabel: string | null;
  hostName: string;
}

export const GuestCard = ({guestLabel, hostName}: GuestCardProps) => (
  <Card style={styles.card}>
    <IconTile icon="people" tone="purple" size={56} />
    <View style={styles.names}>
      {guestLabel !== null && (
        <AppText variant="heading1" isCentered>
          {guestLabel}
        </AppText>
      )}
      <AppText
        variant={isLongHeading(hostName) ? 'body' : 'heading3'}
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
  card: {alignItems: 'center', borderRadius: CORNERS.sheet},
  names: {alignSelf: 'stretch', gap: SPACE.xs},
});
