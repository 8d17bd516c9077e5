export {CourtsScreen} from './screens/CourtsScreen';
