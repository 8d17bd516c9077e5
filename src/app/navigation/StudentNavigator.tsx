import {
  AcademicScreen,
  RecordsScreen,
  ScheduleScreen,
} from '@/features/academics';
import {CourtsScreen} from '@/features/courts';
import {GuestPassCodeScreen, TicketDetailScreen} from '@/features/tickets';

import {Stack, STACK_OPTIONS} from './Stack';
import {StudentTabs} from './StudentTabs';

export const StudentNavigator = () => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="StudentTabs" component={StudentTabs} />
    <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
    <Stack.Screen name="GuestPassCode" component={GuestPassCodeScreen} />
    <Stack.Screen name="Academic" component={AcademicScreen} />
    <Stack.Screen name="Schedule" component={ScheduleScreen} />
    <Stack.Screen name="Records" component={RecordsScreen} />
    <Stack.Screen name="Courts" component={CourtsScreen} />
  </Stack.Navigator>
);
