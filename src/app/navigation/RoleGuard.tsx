import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {ProfileContext, useProfileQuery} from '@/shared/hooks';

import {StaffNavigator} from './StaffNavigator';
import {StudentNavigator} from './StudentNavigator';
import type {PendingDeepLink} from '../hooks/usePendingDeepLink';
import {ProfileLoadingScreen} from '../screens/ProfileLoadingScreen';

/** Mounts only the screens of the role in the server's profile. */
export const RoleGuard = ({deepLink, clearDeepLink}: PendingDeepLink) => {
  const navigation = useNavigation();
  const query = useProfileQuery();
  const role = query.data?.user.role;

  useEffect(() => {
    if (!deepLink || !role) {
      return;
    }
    const route = deepLink[role];
    if (route) {
      navigation.dispatch(
        CommonActions.navigate(route.name, route.params, {pop: true}),
      );
    }
    clearDeepLink(deepLink);
  }, [clearDeepLink, deepLink, navigation, role]);

  if (!query.data) {
    return <ProfileLoadingScreen query={query} />;
  }
  return (
    <ProfileContext value={query.data}>
      <BottomSheetModalProvider>
        {role === 'staff' ? <StaffNavigator /> : <StudentNavigator />}
      </BottomSheetModalProvider>
    </ProfileContext>
  );
};
