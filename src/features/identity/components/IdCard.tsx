import {StyleSheet, View} from 'react-native';

import {Card, CORNERS, SPACE} from '@/shared/design-system';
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
  const layout = useCardLayout(isCompact);
  const {codePosition, padding} = layout;
  const code = (
    <RotatingCode
      subjectType="user"
      subjectId={user.id}
      isCompact={isCompact}
    />
  );
  const numbers = <CardNumbers user={user} />;

  return (
    <Card hasPadding={false} onPress={onPress} style={styles.card}>
      <CardBand user={user} layout={layout} />
      <View style={[styles.body, {gap: padding, paddingVertical: padding}]}>
        {codePosition === 'first' && code}
        <CardHolder user={user} layout={layout}>
          {codePosition === 'last' && numbers}
        </CardHolder>
        {codePosition !== 'first' && code}
        {codePosition !== 'last' && numbers}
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
