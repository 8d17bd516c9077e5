import {IdCardScreen} from '@/features/identity';
import {ProfileScreen} from '@/features/profile';

import {Stack, STACK_OPTIONS} from './Stack';

export const StaffNavigator = () => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="StaffId" component={IdCardScreen} />
    <Stack.Screen name="StaffProfile" component={ProfileScreen} />
  </Stack.Navigator>
);
