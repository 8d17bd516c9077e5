export {GuestHomeScreen} from './screens/GuestHomeScreen';
