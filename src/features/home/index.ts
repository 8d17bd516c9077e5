export {ServicesScreen} from './screens/ServicesScreen';
export {StudentHomeScreen} from './screens/StudentHomeScreen';
