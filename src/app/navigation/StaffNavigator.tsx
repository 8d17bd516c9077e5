import {
  GateProvider,
  ManualEntryScreen,
  ScanHistoryScreen,
  ScannerScreen,
  StaffHomeScreen,
} from '@/features/gate';
import {IdCardScreen} from '@/features/identity';
import {ProfileScreen} from '@/features/profile';

import {Stack, STACK_OPTIONS} from './Stack';

export const StaffNavigator = () => (
  <GateProvider>
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="StaffHome" component={StaffHomeScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
      <Stack.Screen name="ScanHistory" component={ScanHistoryScreen} />
      <Stack.Screen name="StaffId" component={IdCardScreen} />
      <Stack.Screen name="StaffProfile" component={ProfileScreen} />
    </Stack.Navigator>
  </GateProvider>
);
