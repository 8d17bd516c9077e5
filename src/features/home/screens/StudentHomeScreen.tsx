import {StyleSheet, View} from 'react-native';

import {
  SemesterCard,
  StandingFigures,
  UpcomingClasses,
} from '@/features/academics';
import {NextTicketCard, useTicketsQuery} from '@/features/tickets';
import {ProfileButton, Screen} from '@/shared/components';
import {SPACE, Touchable, Wordmark} from '@/shared/design-system';
import {useProfileQuery} from '@/shared/hooks';
import {useAppNavigation} from '@/shared/navigation';

import {GreetingBanner} from '../components/GreetingBanner';
import {Shortcuts} from '../components/Shortcuts';

export const StudentHomeScreen = () => {
  const navigation = useAppNavigation();
  const profileQuery = useProfileQuery();
  const ticketsQuery = useTicketsQuery();

  const openAcademic = () => navigation.navigate('Academic');
  const openProfile = () =>
    navigation.navigate('StudentTabs', {screen: 'Profile'});
  const refreshQueries = () =>
    Promise.all([profileQuery.refetch(), ticketsQuery.refetch()]);

  return (
    <Screen
      title={<Wordmark />}
      headerAction={<ProfileButton onPress={openProfile} />}
      query={profileQuery}
      onRefresh={refreshQueries}>
      <View>
        <GreetingBanner />
        <SemesterCard onPress={openAcademic} />
        <Touchable onPress={openAcademic} style={styles.standing}>
          <StandingFigures />
        </Touchable>
      </View>
      <UpcomingClasses />
      <NextTicketCard />
      <Shortcuts />
    </Screen>
  );
};

const styles = StyleSheet.create({
  standing: {marginTop: SPACE.md},
});
