import {FieldPath} from 'firebase-admin/firestore';

import {getCampusToday, type CallContext} from '../callable';

/** The caller's scans of the campus day, newest first. The id breaks ties. */
export const queryTodaysScans = (context: CallContext) =>
  context.store.scans
    .where('staffId', '==', context.callerId)
    .where('date', '==', getCampusToday(context))
    .orderBy('scannedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
