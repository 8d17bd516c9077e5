import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {ResetPasswordScreen, SignInScreen} from '@/features/auth';
import {GuestHomeScreen} from '@/features/guest';

import type {DeepLink} from './parseDeepLink';
import {Stack, STACK_OPTIONS} from './Stack';

interface PublicNavigatorProps {
  deepLink: DeepLink | null;
}

export const PublicNavigator = ({deepLink}: PublicNavigatorProps) => {
  const navigation = useNavigation();

  // Every deep link is protected, and Sign-in lies under each other screen here.
  useEffect(() => {
    if (deepLink && navigation.canGoBack()) {
      navigation.goBack();
    }
  }, [deepLink, navigation]);

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="GuestHome" component={GuestHomeScreen} />
    </Stack.Navigator>
  );
};
