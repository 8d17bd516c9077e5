import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type StudentTabParams = {
  Home: undefined;
  StudentId: undefined;
  Tickets: undefined;
  Services: undefined;
  Profile: undefined;
};

export type StackParams = {
  // Signed out
  SignIn: undefined;
  ResetPassword: {email: string};
  GuestHome: undefined;
  // Students
  StudentTabs: NavigatorScreenParams<StudentTabParams> | undefined;
  TicketDetail: {ticketId: string};
  GuestPassCode: {ticketId: string; passId: string};
  Academic: undefined;
  Schedule: {date: string} | undefined;
  Records: undefined;
  Courts: undefined;
  // Staff
  StaffHome: undefined;
  StaffId: undefined;
  StaffProfile: undefined;
  Scanner: undefined;
  ManualEntry: undefined;
  ScanHistory: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<StackParams>>();
