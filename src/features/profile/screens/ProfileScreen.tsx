import {StyleSheet, View} from 'react-native';

import {Screen} from '@/shared/components';
import {AppText, Badge, Card, Portrait, SPACE} from '@/shared/design-system';
import {useProfile, useProfileQuery} from '@/shared/hooks';
import {DENIALS} from '@contract';

import {ProfileDetails} from '../components/ProfileDetails';
import {SignOutButton} from '../components/SignOutButton';

export const ProfileScreen = () => {
  const query = useProfileQuery();
  const {user} = useProfile();
  const isStaff = user.role === 'staff';

  return (
    <Screen title="Profile" hasBackButton={isStaff} query={query}>
      <Card style={styles.summary}>
        <Portrait person={user} width={80} />
        <AppText
          variant="heading2"
          isCentered
          maxFontSizeMultiplier={1.2}
          style={styles.name}>
          {user.fullName}
        </AppText>
        <View style={styles.badges}>
          <Badge label={isStaff ? 'Staff' : 'Student'} />
          {!user.isCardActive && (
            <Badge label={DENIALS.cardSuspended} tone="red" icon="ban" />
          )}
        </View>
      </Card>
      <ProfileDetails user={user} />
      <SignOutButton />
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: SPACE.sm},
  name: {alignSelf: 'stretch'},
  badges: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    justifyContent: 'center',
  },
});
