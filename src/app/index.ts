export {LanyardApp} from './LanyardApp';
export {SetupRequiredScreen} from './screens/SetupRequiredScreen';
