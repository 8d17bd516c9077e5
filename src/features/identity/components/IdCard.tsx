import {StyleSheet, View} from 'react-native';

import {Card, CORNERS, Divider, SPACE} from '@/shared/design-system';
import {useProfile} from '@/shared/hooks';

import {CardBand} from './CardBand';
import {CardHolder} from './CardHolder';
import {CardNumbers} from './CardNumbers';
import {RotatingCode} from './RotatingCode';
import {useCardLayout} from '../hooks/useCardLayout';

interface IdCardProps {
  isCompact?: boolean;
  onPress?: () => void;
}

/** The signed-in student's or staff member's card. */
export const IdCard = ({isCompact = false, onPress}: IdCardProps) => {
  const {user} = useProfile();
  const {padding, hasNumbersBelowCode} = useCardLayout();

  return (
    <Card hasPadding={false} onPress={onPress} style={styles.card}>
      <CardBand user={user} />
      <View style={[styles.body, {gap: padding, paddingVertical: padding}]}>
        <CardHolder user={user} isCompact={isCompact}>
          {!hasNumbersBelowCode && <CardNumbers user={user} />}
        </CardHolder>
        <Divider />
        <RotatingCode
          subjectType="user"
          subjectId={user.id}
          isCompact={isCompact}
        />
        {hasNumbersBelowCode && <CardNumbers user={user} />}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: CORNERS.sheet,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.08)',
    overflow: 'hidden',
  },
  body: {paddingHorizontal: SPACE.lg},
});
