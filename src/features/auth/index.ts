export {ResetPasswordScreen} from './screens/ResetPasswordScreen';
export {SignInScreen} from './screens/SignInScreen';
