import type {CallableName} from '@contract';

import type {Handler} from './callable';
import {bookSlot} from './courts/bookSlot';
import {cancelBooking} from './courts/cancelBooking';
import {getSlots} from './courts/getSlots';
import {listCourts} from './courts/listCourts';
import {admitManually} from './manualEntry/admitManually';
import {lookUpPerson} from './manualEntry/lookUpPerson';
import {getProfile} from './profile/getProfile';
import {getScanStats} from './scans/getScanStats';
import {listScans} from './scans/listScans';
import {logEntry} from './scans/logEntry';
import {undoScan} from './scans/undoScan';
import {verifyScan} from './scans/verifyScan';
import {createGuestPass} from './tickets/createGuestPass';
import {getTickets} from './tickets/getTickets';
import {revokeGuestPass} from './tickets/revokeGuestPass';
import {issueToken} from './tokens/issueToken';

/** The handler of every callable in the contract. */
export const HANDLERS: {[Name in CallableName]: Handler<Name>} = {
  getProfile,
  issueToken,
  verifyScan,
  logEntry,
  undoScan,
  getScanStats,
  listScans,
  lookUpPerson,
  admitManually,
  getTickets,
  createGuestPass,
  revokeGuestPass,
  listCourts,
  getSlots,
  bookSlot,
  cancelBooking,
};
