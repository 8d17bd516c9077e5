import {captureAcademicsStates} from './academics';
import {captureCameraStates} from './camera';
import {captureCourtsStates} from './courts';
import {captureManualEntryStates} from './manualEntry';
import {captureNewStudentStates} from './newStudent';
import {captureNoConnectionStates} from './noConnection';
import {capturePassPageStates} from './passPage';
import {captureScannerStates} from './scanner';
import {captureSignInStates} from './signIn';
import {captureStaffStates} from './staff';
import {captureStudentStates} from './student';
import {captureTicketsStates} from './tickets';

/** Every screen in each of its states, for the screenshots and the browser tests. */
export const FLOWS = {
  'sign-in': captureSignInStates,
  student: captureStudentStates,
  'new-student': captureNewStudentStates,
  'no-connection': captureNoConnectionStates,
  academics: captureAcademicsStates,
  tickets: captureTicketsStates,
  courts: captureCourtsStates,
  staff: captureStaffStates,
  scanner: captureScannerStates,
  camera: captureCameraStates,
  'manual-entry': captureManualEntryStates,
  'pass-page': capturePassPageStates,
};
