export {GateProvider} from './components/GateProvider';
export {ManualEntryScreen} from './screens/ManualEntryScreen';
export {ScanHistoryScreen} from './screens/ScanHistoryScreen';
export {ScannerScreen} from './screens/ScannerScreen';
export {StaffHomeScreen} from './screens/StaffHomeScreen';
