import {tourAcademics} from './academics';
import {tourCourts} from './courts';
import {tourManualEntry} from './manualEntry';
import {tourNewStudent} from './newStudent';
import {tourNoConnection} from './noConnection';
import {tourPassPage} from './passPage';
import {tourScanner} from './scanner';
import {tourSignIn} from './signIn';
import {tourStaff} from './staff';
import {tourStudent} from './student';
import {tourTickets} from './tickets';

/** Every screen in each of its states, for the screenshots and the browser tests. */
export const TOURS = {
  'sign-in': tourSignIn,
  student: tourStudent,
  'new-student': tourNewStudent,
  'no-connection': tourNoConnection,
  academics: tourAcademics,
  tickets: tourTickets,
  courts: tourCourts,
  staff: tourStaff,
  scanner: tourScanner,
  'manual-entry': tourManualEntry,
  'pass-page': tourPassPage,
};
