import {createNativeStackNavigator} from '@react-navigation/native-stack';

import type {StackParams} from '@/shared/navigation';

export const Stack = createNativeStackNavigator<StackParams>();

/** Each screen draws its own header. */
export const STACK_OPTIONS = {headerShown: false};
