export {IdCard} from './components/IdCard';
export {RotatingCode} from './components/RotatingCode';
export {IdCardScreen} from './screens/IdCardScreen';
