export {SemesterCard} from './components/SemesterCard';
export {StandingFigures} from './components/StandingFigures';
export {UpcomingClasses} from './components/UpcomingClasses';
export {AcademicScreen} from './screens/AcademicScreen';
export {RecordsScreen} from './screens/RecordsScreen';
export {ScheduleScreen} from './screens/ScheduleScreen';
