export {AcademicScreen} from './screens/AcademicScreen';
export {RecordsScreen} from './screens/RecordsScreen';
export {ScheduleScreen} from './screens/ScheduleScreen';
